import { toQuery } from '@expert-market/domain/filterQuery';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchWaysOut, listsExperts } from '../../api/filters';
import { useFormat } from '../../hooks/useFormat';
import { LIVE_KEY } from '../../stores/mapAnswer';
import { hasActiveFilters } from '../../utils/filters/draft';
import { Button, EmptyState, Icon, Text, Touchable } from '../ui';
import { styles } from './styles/WaysOut.styles';

const ICONS = {
    distance: 'radio-button-on',
    unpriced: 'pricetag',
    drop: 'remove-circle',
    reset: 'refresh',
    nearest: 'navigate',
};
const MOST_WHEN_COMPACT = 3;

export function WayOut({ icon, label, onPress }) {
    return (
        <Touchable label={label} style={styles.way} onPress={onPress}>
            <Icon name={icon} size={18} color="primaryInk" />
            <Text variant="label" color="primaryInk" style={styles.words}>
                {label}
            </Text>
            <Icon name="chevron-forward" size={16} color="primaryInk" />
        </Touchable>
    );
}

function useWording() {
    const { t } = useTranslation();
    const format = useFormat();
    return ({ kind, criterion, from, count, km, distanceKm }) =>
        t(['waysOut', kind, criterion ?? from].filter(Boolean).join('.'), {
            shown: format.number(count),
            distance: format.distance(km ?? distanceKm ?? 0),
        });
}

/** What an empty result shows: counted changes that would find someone. `children` are more of them. */
export function WaysOut({ surface, filters, bbox, isCompact, onTake, onReset, children }) {
    const { t } = useTranslation();
    const wordingOf = useWording();
    const query = toQuery({ ...filters, bbox });
    const { data } = useQuery({
        queryKey: [LIVE_KEY, 'ways-out', surface, query],
        queryFn: ({ signal }) => fetchWaysOut(surface, query, { signal }),
        enabled: listsExperts(surface),
        gcTime: 0,
        meta: { isTransient: true },
    });
    const ways = data?.items.slice(0, isCompact ? MOST_WHEN_COMPACT : undefined) ?? [];
    const isFiltered = Boolean(filters.q) || hasActiveFilters(filters, surface);
    const title = isFiltered || !bbox ? t('waysOut.title') : t('waysOut.emptyArea');

    const offers = (
        <View style={styles.ways}>
            {children}
            {ways.map((way) => (
                <WayOut
                    key={way.criterion ?? way.kind}
                    icon={ICONS[way.kind]}
                    label={wordingOf(way)}
                    onPress={() => onTake(way)}
                />
            ))}
            {isFiltered && (
                <Button variant="link" label={t('waysOut.resetFilters')} onPress={onReset} />
            )}
            {!isFiltered && data?.items.length === 0 && (
                <Text variant="caption" style={styles.title}>
                    {t('waysOut.nobodyYet')}
                </Text>
            )}
        </View>
    );
    if (!isCompact) return <EmptyState title={title}>{offers}</EmptyState>;
    return (
        <View style={styles.compact}>
            <Text variant="heading" role="status" style={styles.title}>
                {title}
            </Text>
            {offers}
        </View>
    );
}
