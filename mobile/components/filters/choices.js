import { RATING_STEPS, YEARS_STEPS } from '@expert-market/domain/facets';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { toggled } from '../../utils/filters/draft';
import { Chip, ChipGroup, ChoiceChips } from '../ui';
import { Criterion } from './Criterion';

export function CategoryFilter({ value, facets, onChange }) {
    const { t } = useTranslation();
    const { categories } = useCategories();
    const format = useFormat();
    return (
        <Criterion
            title={t('filters.category')}
            value={value?.length ? format.number(value.length) : t('filters.any')}
        >
            <ChipGroup role="group" aria-label={t('filters.category')}>
                {categories.map(({ key, ...chip }) => (
                    <Chip
                        key={key}
                        role="checkbox"
                        count={facets && format.number(facets.categories[key] ?? 0)}
                        isSelected={value?.includes(key)}
                        onPress={() => onChange({ category: toggled(value, key) })}
                        {...chip}
                    />
                ))}
            </ChipGroup>
        </Criterion>
    );
}

/** "Any", then each step. A link may carry a minimum between two steps, which joins them. */
function Minimum({ title, steps, value, counts, anyCount, describe, onChange }) {
    const { t } = useTranslation();
    const format = useFormat();
    const shown = (count) => (count === undefined ? undefined : format.number(count));
    const minimums = [...new Set([...steps, value || steps[0]])].sort((a, b) => a - b);
    const options = [
        { value: null, label: t('filters.any'), count: shown(anyCount) },
        ...minimums.map((min) => ({
            value: min,
            count: shown(counts?.find((step) => step.min === min)?.count),
            ...describe(min),
        })),
    ];
    return (
        <Criterion title={title}>
            <ChoiceChips
                label={title}
                options={options}
                value={value || null}
                onChange={onChange}
            />
        </Criterion>
    );
}

export function RatingFilter({ value, facets, onChange }) {
    const { t } = useTranslation();
    const format = useFormat();
    const describe = (min) => ({
        icon: 'star',
        label: t('filters.ratingFrom', { rating: format.number(min) }),
        text: `${format.number(min)}${min < 5 ? '+' : ''}`,
    });
    return (
        <Minimum
            title={t('filters.rating')}
            steps={RATING_STEPS}
            value={value}
            counts={facets?.ratings}
            anyCount={facets?.anyRating}
            describe={describe}
            onChange={(ratingMin) => onChange({ ratingMin })}
        />
    );
}

export function YearsFilter({ value, facets, onChange }) {
    const { t } = useTranslation();
    return (
        <Minimum
            title={t('filters.years')}
            steps={YEARS_STEPS}
            value={value}
            counts={facets?.years}
            anyCount={facets?.anyYears}
            describe={(years) => ({ label: t('filters.yearsFrom', { count: years }) })}
            onChange={(years) => onChange({ years })}
        />
    );
}
