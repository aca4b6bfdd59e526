// What each filter means. The server's index, the boards and the offline map all ask here.
import { shownDistanceKm } from './geo.js';
import { hasRate } from './money.js';
import { shownRating } from './profiles.js';

const isSet = (value) => value !== undefined && value !== null;

export const hasPriceFilter = ({ priceMin, priceMax }) => isSet(priceMin) || isSet(priceMax);

/**
 * A price range in US dollars, or null if there is none. Both sides of a comparison go through
 * the same division, so equal amounts in one currency stay equal.
 */
export function usdRange(priced, rates) {
    if (!hasPriceFilter(priced) || !hasRate(priced.currency, rates)) return null;
    const rate = rates.perUsd[priced.currency];
    return { low: (priced.priceMin ?? 0) / rate, high: (priced.priceMax ?? Infinity) / rate };
}

export const rangesOverlap = (low, high, askedLow, askedHigh) =>
    low <= askedHigh && high >= askedLow;

function matchesPrice(priced, filters, rates) {
    const asked = usdRange(filters, rates);
    if (!asked) return true;
    const range = usdRange(priced, rates);
    if (!range) return Boolean(filters.unpriced);
    return rangesOverlap(range.low, range.high, asked.low, asked.high);
}

/** Ratings and years as the filters compare them: unset counts as zero. */
export const filteredRating = ({ ratingAvg }) => (isSet(ratingAvg) ? shownRating(ratingAvg) : 0);
export const filteredYears = ({ yearsExperience }) => yearsExperience ?? 0;
export const reachesMinimum = (value, minimum) => value >= (minimum ?? 0);

export const isWithinDistance = (point, filters) =>
    !isSet(filters.distance) || shownDistanceKm(filters, point) <= filters.distance;

/** One test a criterion: `(expert, filters, rates) => boolean`, true while it is at "Any". */
export const RULES = {
    category: ({ categories }, { category }) =>
        !category?.length || category.some((key) => categories.includes(key)),
    price: matchesPrice,
    rating: (expert, { ratingMin }) => reachesMinimum(filteredRating(expert), ratingMin),
    years: (expert, { years }) => reachesMinimum(filteredYears(expert), years),
    verified: (expert, { verified }) => !verified || expert.verified,
    distance: isWithinDistance,
};

/** The patch that puts each criterion back to "Any". */
export const CLEARED = {
    category: { category: null },
    price: { priceMin: null, priceMax: null, unpriced: null },
    rating: { ratingMin: null },
    years: { years: null },
    verified: { verified: null },
    distance: { distance: null },
    q: { q: null },
};

/** Tests a pin against every filter but the search words, which pins do not carry. */
export function createMatcher(filters, rates) {
    const rules = Object.values(RULES);
    return (expert) => rules.every((passes) => passes(expert, filters, rates));
}
