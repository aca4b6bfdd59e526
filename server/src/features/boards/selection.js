// The domain's filter rules as sieves for `Board.newest`. Each has a loop of its own, since one
// shared loop that called a test for every listing would be several times slower.
import { isWithinDistance, rangesOverlap, usdRange } from '@expert-market/domain/filterRules';
import { bboxAround, bboxContains } from '@expert-market/domain/geo';
import { LOCAL_JOBS_KM } from '@expert-market/domain/jobs';
import { matchesWords, searchTerms } from '@expert-market/domain/wordSearch';
import { isBlocked } from '../../platform/visibility.js';

/** Distances compare after rounding, so a match may lie this much further out. */
const ROUNDING_KM = 0.1;

/** Common words fill a page within so many texts, sooner than their long lists could be merged. */
const TEXTS_READ_FIRST = 200;

function within({ order, columns: { point }, points }, centre, distance, alsoPoint = -1) {
    const circle = { lat: centre.lat, lng: centre.lng, distance };
    const bbox = bboxAround(circle, distance + ROUNDING_KM);
    const [, south, , north] = bbox;
    const { lat: lats, lng: lngs } = points;
    const isNear = (lat, lng) =>
        bboxContains(bbox, lat, lng) && isWithinDistance({ lat, lng }, circle);
    const [middle, reach] = [(south + north) / 2, (north - south) / 2];
    return (from) => {
        for (let at = from; at >= 0; at--) {
            const number = point[order[at]];
            if (number === alsoPoint) return at;
            if (Math.abs(lats[number] - middle) <= reach && isNear(lats[number], lngs[number]))
                return at;
        }
        return -1;
    };
}

/** The sieve of Jobs Local: near `centre`, or in the city with that `placeId`. */
export const localTo = (board, centre, placeId) =>
    within(board, centre, LOCAL_JOBS_KM, board.pointNumbers.get(placeId));

const pricedWithin =
    ({ order, columns: { low, high } }, { low: from, high: to }, takesUnpriced) =>
    (start) => {
        for (let at = start; at >= 0; at--) {
            const slot = order[at];
            if (rangesOverlap(low[slot], high[slot], from, to)) return at;
            if (takesUnpriced && Number.isNaN(low[slot])) return at;
        }
        return -1;
    };

function inCategories({ order, columns: { category }, categoryNumbers }, keys) {
    const isWanted = Uint8Array.from(categoryNumbers.keys(), (key) => keys.includes(key));
    return (from) => {
        let at = from;
        while (at >= 0 && !isWanted[category[order[at]]]) at--;
        return at;
    };
}

function withWords({ order, columns: { entry }, words }, terms) {
    let textsLeft = TEXTS_READ_FIRST;
    let hasWords;
    return (from) => {
        let at = from;
        for (; at >= 0 && textsLeft > 0; at--, textsLeft--) {
            if (matchesWords(terms, entry[order[at]].text)) return at;
        }
        hasWords ??= words.search(terms);
        while (at >= 0 && !hasWords(order[at])) at--;
        return at;
    };
}

/** A sieve for each criterion that is set, cheapest first. */
export function sievesOf(board, filters, rates) {
    const asked = usdRange(filters, rates);
    const terms = searchTerms(filters.q);
    return [
        filters.category?.length && inCategories(board, filters.category),
        asked && pricedWithin(board, asked, filters.unpriced),
        filters.distance !== undefined && within(board, filters, filters.distance),
        terms.length > 0 && withWords(board, terms),
    ].filter(Boolean);
}

export function shownTo({ order, columns: { entry } }, viewer) {
    const now = new Date().toISOString();
    const isShown = ({ owner, closesAt }) =>
        (owner.id === viewer.id || (owner.isListed && !isBlocked(viewer, owner.id))) &&
        (closesAt === null || closesAt > now);
    return (from) => {
        let at = from;
        while (at >= 0 && !isShown(entry[order[at]])) at--;
        return at;
    };
}
