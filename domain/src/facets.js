import { CLEARED, RULES, createMatcher, usdRange } from './filterRules.js';

export const RATING_STEPS = [1, 2, 3, 4, 4.5, 5];
export const YEARS_STEPS = [1, 2, 3, 5, 10, 15, 20];
export const DISTANCE_STEPS = [1, 2, 3, 5, 7, 10, 15, 20, 30, 50, 75, 100, 150, 200];

const PRICE_STOPS = 24;
const ROUND_AMOUNTS = [1, 1.5, 2, 3, 5, 7];
const LOWEST_STOP_USD = 0.7;

const ALL_STOPS = Array.from({ length: 30 }, (_, decade) =>
    ROUND_AMOUNTS.map((amount) => Number(`${amount}e${decade - 10}`)),
).flat();

/** Zero, then round amounts of a currency worth from about 1 to about 7,000 US dollars. */
export function priceScale(currency, rates) {
    const lowest = LOWEST_STOP_USD * rates.perUsd[currency];
    const first = ALL_STOPS.findIndex((stop) => stop > lowest);
    return [0, ...ALL_STOPS.slice(first, first + PRICE_STOPS)];
}

/** The scale in US dollars. A bar counts the ranges that start from its edge up to the next. */
export const edgesInUsd = (edges, currency, rates) =>
    edges.map((edge) => edge / rates.perUsd[currency]);

function countPrices(pins, currency, rates) {
    const edges = priceScale(currency, rates);
    const usdEdges = edgesInUsd(edges, currency, rates);
    const starts = pins.flatMap((pin) => usdRange(pin, rates)?.low ?? []);
    const counts = usdEdges.map(
        (edge, bar) =>
            starts.filter((low) => low >= edge && low < (usdEdges[bar + 1] ?? Infinity)).length,
    );
    return { currency, edges, counts, unpriced: pins.length - starts.length };
}

/** The answer of GET /experts/facets over a list of pins: each facet ignores its own filter. */
export function countFacets(pins, filters, { rates, categories }) {
    const without = (criterion) =>
        pins.filter(createMatcher({ ...filters, ...CLEARED[criterion] }, rates));
    const counterOf = (criterion) => {
        const candidates = without(criterion);
        return (choice) => candidates.filter((pin) => RULES[criterion](pin, choice)).length;
    };
    const [byCategory, byRating, byYears] = ['category', 'rating', 'years'].map(counterOf);
    return {
        total: byCategory(filters),
        categories: Object.fromEntries(
            categories.map(({ key }) => [key, byCategory({ category: [key] })]),
        ),
        ratings: RATING_STEPS.map((min) => ({ min, count: byRating({ ratingMin: min }) })),
        years: YEARS_STEPS.map((min) => ({ min, count: byYears({ years: min }) })),
        anyCategory: byCategory({}),
        anyRating: byRating({}),
        anyYears: byYears({}),
        verified: counterOf('verified')({ verified: true }),
        price: countPrices(without('price'), filters.currency, rates),
    };
}
