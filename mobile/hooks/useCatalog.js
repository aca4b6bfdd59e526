import { BUILT_IN_CATEGORIES, DEFAULT_CATEGORY_ICON } from '@expert-market/domain/categories';
import { convert, hasRate } from '@expert-market/domain/money';
import { useQuery } from '@tanstack/react-query';
import { fetchCatalog } from '../api/catalog';
import { useUser } from '../stores/session';
import { useFormat, useLanguage } from './useFormat';

const HOUR_MS = 60 * 60 * 1000;
const UNTIL_FETCHED = { categories: BUILT_IN_CATEGORIES, rates: { date: null, perUsd: {} } };

export function useCatalog() {
    const { data } = useQuery({ queryKey: ['catalog'], queryFn: fetchCatalog, staleTime: HOUR_MS });
    return data ?? UNTIL_FETCHED;
}

/** Every category as `{ key, icon, label }`, and `categoryOf(key)`. */
export function useCategories() {
    const language = useLanguage();
    const categories = useCatalog().categories.map(({ key, icon, labels }) => ({
        key,
        icon,
        label: labels[language] ?? labels.en,
    }));
    const categoryOf = (key) =>
        categories.find((category) => category.key === key) ?? {
            key,
            icon: DEFAULT_CATEGORY_ICON,
            label: key,
        };
    return { categories, categoryOf };
}

/** A price in its own currency, and roughly in the viewer's (or `shownIn`) when that differs. */
export function usePrice({ min, max, currency, shownIn }) {
    const { rates } = useCatalog();
    const format = useFormat();
    const { localCurrency } = useUser();
    const target = shownIn ?? localCurrency;
    const price = format.priceRange(min, max, currency);
    if (!price || currency === target || !hasRate(currency, rates) || !hasRate(target, rates)) {
        return { price, approximately: null };
    }
    const roughly = (value) =>
        value && Number(convert(value, currency, target, rates).toPrecision(2));
    return { price, approximately: `≈ ${format.priceRange(roughly(min), roughly(max), target)}` };
}
