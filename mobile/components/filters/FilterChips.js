import { CLEARED } from '@expert-market/domain/filterRules';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { listsExperts } from '../../api/filters';
import { useCategories } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { activeCriteria, settleDraft, toggled } from '../../utils/filters/draft';
import { Chip, ChipGroup } from '../ui';
import { styles } from './styles/FilterChips.styles';

const WRAPS_FROM = 860;

/** Each applied filter as `{ key, icon, label, patch }`, where `patch` takes it off. */
function useApplied(filters, surface) {
    const { t } = useTranslation();
    const format = useFormat();
    const { categoryOf } = useCategories();
    const { category, priceMin, priceMax, currency, unpriced, ratingMin, distance, years } =
        filters;
    const describe = {
        price() {
            const range = format.priceRange(priceMin, priceMax, currency);
            return { label: unpriced ? t('filters.orUnpriced', { range }) : range };
        },
        rating: () => ({
            icon: 'star',
            label: t('filters.ratingFrom', { rating: format.number(ratingMin) }),
        }),
        distance: () => ({ label: t('filters.within', { distance: format.distance(distance) }) }),
        years: () => ({ label: t('filters.yearsFrom', { count: years }) }),
    };
    return activeCriteria(filters, surface).flatMap((criterion) =>
        criterion === 'category'
            ? category.map((key) => ({
                  ...categoryOf(key),
                  key: `category:${key}`,
                  patch: { category: toggled(category, key) },
              }))
            : { ...describe[criterion](), key: criterion, patch: CLEARED[criterion] },
    );
}

/** One scrolling line on a phone. A mouse cannot swipe, so a wide window wraps instead. */
function Strip({ style, children }) {
    if (useWindowDimensions().width >= WRAPS_FROM)
        return <ChipGroup style={style}>{children}</ChipGroup>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={[styles.chips, style]}
        >
            {children}
        </ScrollView>
    );
}

/** The applied filters, each removed by a tap. `children` lead the row. */
export function FilterChips({ surface, filters, onChange, style, children }) {
    const { t } = useTranslation();
    const { localCurrency } = useUser();
    const applied = useApplied(filters, surface);
    const change = (patch) => onChange(settleDraft({ ...filters, ...patch }, localCurrency));
    if (applied.length === 0 && !listsExperts(surface) && !children) return null;
    return (
        <Strip style={style}>
            {children}
            {applied.map(({ key, icon, label, patch }) => (
                <Chip
                    key={key}
                    isSelected
                    icon={icon}
                    trailingIcon="close"
                    text={label}
                    label={t('actions.remove', { name: label })}
                    onPress={() => change(patch)}
                />
            ))}
            {listsExperts(surface) && (
                <Chip
                    role="checkbox"
                    icon="shield-checkmark"
                    label={t('filters.verified')}
                    isSelected={Boolean(filters.verified)}
                    onPress={() => change({ verified: !filters.verified })}
                />
            )}
        </Strip>
    );
}
