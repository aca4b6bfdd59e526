import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from './Icon';
import { styles } from './styles/Badges.styles';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function Tag({ label, icon, tone = 'info' }) {
    const { ink, ground } = tones[tone];
    return (
        <View style={[styles.tag, { backgroundColor: ground }]}>
            {icon && <Icon name={icon} size={14} color={ink} />}
            <Text variant="tag" style={[styles.tagText, { color: ink }]}>
                {label}
            </Text>
        </View>
    );
}

export function CountBadge({ count, isUrgent, style }) {
    if (!count) return null;
    return (
        <View style={[styles.count, isUrgent && styles.urgent, style]}>
            <Text variant="tag" color="white" allowFontScaling={false}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Text>
        </View>
    );
}

export function VerifiedBadge({ size = 18 }) {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('person.verified')}>
            <Icon name="shield-checkmark" size={size} color="success" />
        </View>
    );
}

export function Rating({ average, count }) {
    const { t } = useTranslation();
    const format = useFormat();
    if (!count) return <Tag label={t('person.unrated')} />;
    const rating = format.rating(average);
    return (
        <View
            accessible
            role="img"
            aria-label={t('person.rating', { rating, count })}
            style={styles.rating}
        >
            <Icon name="star" size={14} color="star" />
            <Text variant="figure" color="starInk">
                {rating}
            </Text>
            <Text variant="caption">({format.number(count)})</Text>
        </View>
    );
}
