import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { PersonLink } from '../listings/PersonLink';
import { ReportButton } from '../safety/ReportButton';
import { Card, Fill, Row, Tag, Text } from '../ui';

export function ReviewCard({ review }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { id, reviewerId, reviewerName } = review;
    return (
        <Card>
            <Row>
                <Fill>
                    <PersonLink
                        id={reviewerId}
                        name={reviewerName}
                        photoUrl={review.reviewerPhotoUrl}
                        caption={format.date(review.createdAt)}
                    />
                </Fill>
                <ReportButton
                    targetType="review"
                    targetId={id}
                    ownerId={reviewerId}
                    ownerName={reviewerName}
                />
            </Row>
            <Tag tone="waiting" icon="star" label={t('reviews.stars', { count: review.stars })} />
            {review.text ? <Text>{review.text}</Text> : null}
        </Card>
    );
}
