import { usdRange } from './filterRules.js';
import { haversineKm } from './geo.js';

export const SORTS = ['distance', 'rating', 'price', 'years'];

const LAST = Number.MAX_VALUE;

/** Lists run from the lowest key up, then by id. Whoever lacks the value comes last. */
export const SORT_KEYS = {
    distance: (expert, { lat, lng }) => haversineKm(lat, lng, expert.lat, expert.lng),
    // Among equal averages, more reviews come first.
    rating: ({ ratingAvg, ratingCount }) =>
        ratingAvg === null ? LAST : -(Math.round(ratingAvg * 100) * 1e9 + ratingCount),
    price: (expert, { rates }) => usdRange(expert, rates)?.low ?? LAST,
    years: ({ yearsExperience }) => (yearsExperience === null ? LAST : -1 - yearsExperience),
};

export const comesBefore = (key, id, otherKey, otherId) =>
    key < otherKey || (key === otherKey && id < otherId);

/** `context` holds the rates and the viewer's `lat` and `lng`. */
export const sortExperts = (experts, sort, context) =>
    experts
        .map((expert) => ({ expert, key: SORT_KEYS[sort](expert, context) }))
        .sort((a, b) => (comesBefore(a.key, a.expert.id, b.key, b.expert.id) ? -1 : 1))
        .map(({ expert }) => expert);
