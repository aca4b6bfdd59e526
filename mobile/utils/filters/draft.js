import { isOrdered } from '@expert-market/domain/fields';
import { CRITERIA, toQuery } from '@expert-market/domain/filterQuery';
import { CLEARED, hasPriceFilter } from '@expert-market/domain/filterRules';

const isSet = (filters, criterion) =>
    Object.keys(toQuery(filters)).some((key) => key in CLEARED[criterion]);

/** Which of a surface's criteria are not at "Any". */
export const activeCriteria = (filters, surface = 'map') =>
    CRITERIA[surface].filter((criterion) =>
        criterion === 'price' ? hasPriceFilter(filters) : isSet(filters, criterion),
    );

export const hasActiveFilters = (filters, surface) =>
    Boolean(filters.verified) || activeCriteria(filters, surface).length > 0;

export const toggled = (list, item) =>
    list?.includes(item) ? list.filter((other) => other !== item) : [...(list ?? []), item];

/** Problem codes by field, or null. An amount that cannot be read is NaN. */
export function priceProblems({ priceMin, priceMax }) {
    const unreadable = Object.entries({ priceMin, priceMax }).filter(([, value]) =>
        Number.isNaN(value),
    );
    if (unreadable.length > 0)
        return Object.fromEntries(unreadable.map(([key]) => [key, 'NOT_AN_AMOUNT']));
    return isOrdered(priceMin, priceMax) ? null : { priceMin: 'MIN_ABOVE_MAX' };
}

/** The filters that a draft stands for, without the keys that would have no effect. */
export function settleDraft(draft, localCurrency) {
    const idle = !hasPriceFilter(draft) && {
        unpriced: null,
        currency: draft.currency === localCurrency ? null : draft.currency,
    };
    const filters = { ...draft, ...idle };
    return Object.fromEntries(Object.keys(toQuery(filters)).map((key) => [key, filters[key]]));
}
