// The filter rules read straight from their wording, sharing no code with the index or the domain.
const RADIANS = Math.PI / 180;

function kilometres(a, b) {
    const [from, to] = [a, b].map(({ lat, lng }) => [
        Math.cos(lat * RADIANS) * Math.cos(lng * RADIANS),
        Math.cos(lat * RADIANS) * Math.sin(lng * RADIANS),
        Math.sin(lat * RADIANS),
    ]);
    const chord = Math.hypot(...from.map((part, at) => part - to[at]));
    return Number((2 * 6371 * Math.asin(Math.min(1, chord / 2))).toFixed(1));
}

export function isInBox([west, south, east, north], { lat, lng }) {
    if (lat === null || lat < south || lat > north) return false;
    return west > east ? !(lng > east && lng < west) : lng >= west && lng <= east;
}

function passesPrice(expert, filters, { perUsd }) {
    const hasPrice = ({ priceMin, priceMax }) => typeof (priceMin ?? priceMax) === 'number';
    if (!hasPrice(filters)) return true;
    if (!hasPrice(expert)) return filters.unpriced === true;
    const [own, asked] = [expert, filters].map(({ priceMin, priceMax, currency }) =>
        [priceMin ?? 0, priceMax ?? Infinity].map((amount) => amount / perUsd[currency]),
    );
    return Math.max(own[0], asked[0]) <= Math.min(own[1], asked[1]);
}

export function passesFilters(expert, filters, rates) {
    const { category, ratingMin, years, distance, verified } = filters;
    const tenths = Math.floor((Math.round(expert.ratingAvg * 100) + 5) / 10);
    if (category?.length && !expert.categories.some((key) => category.includes(key))) return false;
    if (ratingMin && (expert.ratingAvg === null || tenths / 10 < ratingMin)) return false;
    if (years && (expert.yearsExperience === null || expert.yearsExperience < years)) return false;
    if (distance && kilometres(filters, expert) > distance) return false;
    if (verified && !expert.verified) return false;
    return passesPrice(expert, filters, rates);
}
