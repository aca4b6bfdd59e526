import { useFormat } from '../../hooks/useFormat';
import { PersonLink } from '../listings/PersonLink';
import { ReportButton } from '../safety/ReportButton';
import { Card, ExpandableText, Fill, Row } from '../ui';
import { Stars } from './Stars';

export function ReviewCard({ review }) {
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
            <Stars count={review.stars} />
            <ExpandableText>{review.text}</ExpandableText>
        </Card>
    );
}
