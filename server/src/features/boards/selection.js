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
    return (point) =>
        point.lat !== null &&
        bboxContains(bbox, point.lat, point.lng) &&
        isWithinDistance(point, circle);
}

/** The test of Jobs Local: near `centre`, or in the city with that `placeId`. */
export function localTo({ columns: { point } }, centre, placeId) {
    const isNear = within(centre, LOCAL_JOBS_KM);
    return (at) => isNear(point[at]) || point[at].placeId === placeId;
}

/** A test of a position in the board for each criterion that is set, cheapest first. */
export function testsOf({ columns, words }, filters, rates) {
    const { slot, low, high, category, point } = columns;
    const tests = [];
    const terms = searchTerms(filters.q);
    if (terms.length > 0) {
        const hasWords = words.search(terms);
        tests.push((at) => hasWords(slot[at]));
    }
    const asked = usdRange(filters, rates);
    if (asked) {
        tests.push((at) =>
            Number.isNaN(low[at])
                ? filters.unpriced
                : rangesOverlap(low[at], high[at], asked.low, asked.high),
        );
    }
    if (filters.category?.length) {
        const wanted = new Set(filters.category);
        tests.push((at) => wanted.has(category[at]));
    }
    if (filters.distance !== undefined) {
        const isNear = within(filters, filters.distance);
        tests.push((at) => isNear(point[at]));
    }
    return tests;
}

export function shownTo({ columns: { entry } }, viewer) {
    const now = new Date().toISOString();
    return (at) => {
        const { owner, closesAt } = entry[at];
        const isVisible =
            owner.id === viewer.id || (owner.isListed && !isBlocked(viewer, owner.id));
        return isVisible && (closesAt === null || closesAt > now);
    };
}
