// The domain's filter rules, with all that depends on the request alone worked out once.
import { isWithinDistance, rangesOverlap, usdRange } from '@expert-market/domain/filterRules';
import { bboxAround, bboxContains } from '@expert-market/domain/geo';
import { LOCAL_JOBS_KM } from '@expert-market/domain/jobs';
import { searchTerms } from '@expert-market/domain/wordSearch';
import { isBlocked } from '../../platform/visibility.js';

/** Distances compare after rounding, so a match may lie this much further out. */
const ROUNDING_KM = 0.1;

function within({ lat, lng }, distance) {
    const circle = { lat, lng, distance };
    const bbox = bboxAround(circle, distance + ROUNDING_KM);
    return ({ point }) =>
        point.lat !== null &&
        bboxContains(bbox, point.lat, point.lng) &&
        isWithinDistance(point, circle);
}

/** The test of Jobs Local: near the point, or in the city with that `placeId`. */
export function localTo(point, placeId) {
    const isNear = within(point, LOCAL_JOBS_KM);
    return (entry) => entry.placeId === placeId || isNear(entry);
}

/** A test for each criterion that is set, cheapest first. */
export function testsOf(board, filters, rates) {
    const tests = [];
    const terms = searchTerms(filters.q);
    if (terms.length > 0) {
        const hasWords = board.words.search(terms);
        tests.push(({ slot }) => hasWords(slot));
    }
    const asked = usdRange(filters, rates);
    if (asked) {
        tests.push(({ usd }) =>
            usd ? rangesOverlap(usd.low, usd.high, asked.low, asked.high) : filters.unpriced,
        );
    }
    if (filters.category?.length) {
        const wanted = new Set(filters.category);
        tests.push(({ category }) => wanted.has(category));
    }
    if (filters.distance !== undefined) tests.push(within(filters, filters.distance));
    return tests;
}

export function shownTo(viewer) {
    const now = new Date().toISOString();
    return ({ owner, closesAt }) =>
        (closesAt === null || closesAt > now) &&
        (owner.id === viewer.id || (owner.isListed && !isBlocked(viewer, owner.id)));
}
