import { priceScale } from '@expert-market/domain/facets';
import { hasPriceFilter } from '@expert-market/domain/filterRules';
import { hasRate } from '@expert-market/domain/money';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { priceProblems } from '../../utils/filters/draft';
import { limitPosition, positionOf } from '../../utils/filters/scale';
import { AmountInput, Chip, ChipGroup, CurrencyPicker, Fill, Row } from '../ui';
import { Criterion } from './Criterion';
import { Histogram } from './Histogram';
import { Slider } from './Slider';
import { styles } from './styles/PriceFilter.styles';

function PriceSlider({ priceMin, priceMax, currency, bars, onChange }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { rates } = useCatalog();
    if (!hasRate(currency, rates)) return null;

    const stops = priceScale(currency, rates);
    const low = positionOf(priceMin || 0, stops);
    const high = Math.max(low, limitPosition(priceMax, stops));
    const words = (amount) =>
        Number.isFinite(amount) ? format.money(amount, currency) : t('filters.noLimit');
    const thumbs = [
        { label: t('filters.lowest'), text: words(priceMin), position: low },
        { label: t('filters.highest'), text: words(priceMax), position: high },
    ];
    const move = (thumb, stop) =>
        onChange(
            thumb === 0 ? { priceMin: stops[stop] || null } : { priceMax: stops[stop] ?? null },
        );
    return (
        <>
            {bars && (
                <Histogram label={t('filters.histogram')} counts={bars} low={low} high={high} />
            )}
            <Slider name="price-slider" thumbs={thumbs} end={stops.length} onMove={move} />
        </>
    );
}

/** `problems` are those to show now. `onAmountsLayout` tells the sheet where the typed fields are. */
export function PriceFilter({
    title,
    draft,
    facets,
    isCounted,
    problems,
    onChange,
    onAmountsBlur,
    onAmountsLayout,
}) {
    const { t } = useTranslation();
    const format = useFormat();
    const { priceMin, priceMax, currency, unpriced } = draft;
    const range = priceProblems(draft)
        ? null
        : (format.priceRange(priceMin, priceMax, currency) ?? t('filters.any'));
    // Room is kept for the bars, so that nothing moves under a finger when they arrive.
    const bars = isCounted && (facets?.price.currency === currency ? facets.price.counts : []);
    const amount = (key, label) => (
        <Fill>
            <AmountInput
                label={label}
                placeholder={t('filters.noLimit')}
                value={draft[key]}
                problem={problems?.[key]}
                onChange={(value) => onChange({ [key]: value })}
                onBlur={onAmountsBlur}
            />
        </Fill>
    );
    return (
        <>
            <Criterion title={title} value={range}>
                <PriceSlider
                    priceMin={priceMin}
                    priceMax={priceMax}
                    currency={currency}
                    bars={bars}
                    onChange={onChange}
                />
            </Criterion>
            <Row alignsTop gap="md" onLayout={onAmountsLayout}>
                {amount('priceMin', t('filters.minimum'))}
                {amount('priceMax', t('filters.maximum'))}
            </Row>
            <ChipGroup style={styles.options}>
                <CurrencyPicker
                    value={currency}
                    onChange={(code) => onChange({ currency: code })}
                />
                {isCounted && hasPriceFilter(draft) && (
                    <Chip
                        role="checkbox"
                        label={t('filters.unpriced')}
                        count={facets && format.number(facets.price.unpriced)}
                        isSelected={Boolean(unpriced)}
                        onPress={() => onChange({ unpriced: !unpriced })}
                    />
                )}
            </ChipGroup>
        </>
    );
}
