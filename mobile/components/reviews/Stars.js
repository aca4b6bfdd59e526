import { STARS } from '@expert-market/domain/reviews';
import { useTranslation } from 'react-i18next';
import { Icon, Row } from '../ui';

export const Star = ({ isLit, size }) => (
    <Icon name={isLit ? 'star' : 'star-outline'} size={size} color="star" />
);

/** One review's mark, out of five. */
export function Stars({ count }) {
    const { t } = useTranslation();
    return (
        <Row accessible role="img" aria-label={t('reviews.stars', { count })} gap="xs">
            {STARS.map((star) => (
                <Star key={star} isLit={star <= count} size={16} />
            ))}
        </Row>
    );
}
