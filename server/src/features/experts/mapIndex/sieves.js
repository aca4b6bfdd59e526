// A sieve is `(leaf, mask) => boolean`: it drops the rows that fail one criterion, and gives
// whether any is left. What passes is decided by the domain's rules, here or when the leaf was built.
import { RATING_STEPS, YEARS_STEPS } from '@expert-market/domain/facets';
import {
    isWithinDistance,
    rangesOverlap,
    reachesMinimum,
    usdRange,
} from '@expert-market/domain/filterRules';
import { bboxAround } from '@expert-market/domain/geo';
import { searchTerms } from '@expert-market/domain/wordSearch';
import { SLOT } from './leaf.js';
import {
    MASK_WORDS,
    clear,
    copy,
    createMasks,
    dropRow,
    intersect,
    lowestRow,
    unite,
} from './rowSets.js';
import { wordRange } from './wordIndex.js';

/** More than the rounding of a shown distance can move it. */
export const DISTANCE_MARGIN_KM = 0.06;

// Queries run one at a time and never wait, so they share these.
const anyOf = createMasks();
const allOf = createMasks();
const found = createMasks();
const doubtful = createMasks();

const slotSieve = (slot) => (leaf, mask) => intersect(mask, leaf.masks, slot);

// The row loops below are spelt out, since a shared one with a callback is several times slower.

export function bboxSieve([west, south, east, north]) {
    const crosses = west > east;
    return (leaf, mask) => {
        const { whole } = leaf;
        const isInside = crosses
            ? whole.west >= west || whole.east <= east
            : whole.west >= west && whole.east <= east;
        if (isInside && whole.south >= south && whole.north <= north) return true;
        clear(doubtful);
        leaf.latStrips.narrow(mask, doubtful, south, north);
        if (crosses) copy(doubtful, mask);
        else leaf.lngStrips.narrow(mask, doubtful, west, east);
        return dropOutside(mask, leaf, west, south, east, north);
    };
}

function dropOutside(mask, { lat, lng }, west, south, east, north) {
    const sidesNeeded = west > east ? 1 : 2;
    let left = 0;
    for (let word = 0; word < MASK_WORDS; word++) {
        let kept = mask[word] & ~doubtful[word];
        for (let bits = mask[word] & doubtful[word]; bits !== 0; bits &= bits - 1) {
            const row = lowestRow(word, bits);
            const sides = (lng[row] >= west) + (lng[row] <= east);
            kept |= ((sides >= sidesNeeded) & (lat[row] >= south) & (lat[row] <= north)) << row;
        }
        left |= mask[word] = kept;
    }
    return left !== 0;
}

export function distanceSieve(filters) {
    if (!filters.distance) return null;
    const point = { lat: 0.5, lng: 0.5 };
    const keepInSquare = bboxSieve(bboxAround(filters, filters.distance + DISTANCE_MARGIN_KM));
    return (leaf, mask) => {
        const farthest = leaf.distanceKm(filters) + leaf.radiusKm;
        if (farthest < filters.distance - DISTANCE_MARGIN_KM) return true;
        if (!keepInSquare(leaf, mask)) return false;
        let left = 0;
        for (let word = 0; word < MASK_WORDS; word++) {
            for (let bits = mask[word]; bits !== 0; bits &= bits - 1) {
                const row = lowestRow(word, bits);
                point.lat = leaf.lat[row];
                point.lng = leaf.lng[row];
                if (!isWithinDistance(point, filters)) dropRow(mask, row);
            }
            left |= mask[word];
        }
        return left !== 0;
    };
}

function keepPriced({ priceLow, priceHigh }, mask, low, high, keepsUnpriced) {
    let left = 0;
    for (let word = 0; word < MASK_WORDS; word++) {
        let kept = 0;
        for (let bits = mask[word]; bits !== 0; bits &= bits - 1) {
            const row = lowestRow(word, bits);
            const passes =
                row < priceLow.length
                    ? rangesOverlap(priceLow[row], priceHigh[row], low, high)
                    : keepsUnpriced;
            kept |= passes << row;
        }
        left |= mask[word] = kept;
    }
    return left !== 0;
}

export function priceSieve(filters, rates) {
    const asked = usdRange(filters, rates);
    const keepsUnpriced = Boolean(filters.unpriced);
    return asked && ((leaf, mask) => keepPriced(leaf, mask, asked.low, asked.high, keepsUnpriced));
}

function keepReaching(mask, values, minimum) {
    let left = 0;
    for (let word = 0; word < MASK_WORDS; word++) {
        let kept = 0;
        for (let bits = mask[word]; bits !== 0; bits &= bits - 1) {
            const row = lowestRow(word, bits);
            kept |= reachesMinimum(values[row], minimum) << row;
        }
        left |= mask[word] = kept;
    }
    return left !== 0;
}

/** The sheet's steps have ready-made masks; any other minimum is tested row by row. */
function minimumSieve(name, steps, minimum) {
    if (!minimum) return null;
    if (steps.includes(minimum)) return slotSieve(SLOT[name] + steps.indexOf(minimum));
    return (leaf, mask) => keepReaching(mask, leaf[name], minimum);
}

export const ratingSieve = ({ ratingMin }) => minimumSieve('rating', RATING_STEPS, ratingMin);
export const yearsSieve = ({ years }) => minimumSieve('years', YEARS_STEPS, years);
export const verifiedSieve = ({ verified }) => (verified ? slotSieve(SLOT.verified) : null);

export function categorySieve({ category }) {
    if (!category?.length) return null;
    const keys = [...new Set(category)];
    return (leaf, mask) => {
        clear(anyOf);
        for (const key of keys) {
            const slot = leaf.categorySlots.get(key);
            if (slot !== undefined) unite(anyOf, leaf.masks, slot);
        }
        return intersect(mask, anyOf);
    };
}

function keepWithEvery(mask, leaf, ranges, searchesNames) {
    return ranges.every((range) => {
        clear(found);
        leaf.workWords.addRows(found, range);
        if (searchesNames) leaf.nameWords.addRows(found, range);
        return intersect(mask, found);
    });
}

/** The indexed form of the domain's `matchesWords`. */
export function wordsSieve({ q }) {
    if (!q) return null;
    const terms = searchTerms(q).map((term) => term.map((needles) => needles.map(wordRange)));
    if (terms.length === 0) return null;
    return (leaf, mask) =>
        terms.every((alternatives) => {
            clear(anyOf);
            alternatives.forEach((ranges, at) => {
                copy(allOf, mask);
                if (keepWithEvery(allOf, leaf, ranges, at === 0)) unite(anyOf, allOf);
            });
            return intersect(mask, anyOf);
        });
}

export function blockSieve(tree, blockedIds) {
    if (blockedIds.size === 0) return null;
    const blockedRows = new Map();
    for (const id of blockedIds) {
        const place = tree.locate(id);
        if (!place) continue;
        const { leaf } = place.node;
        blockedRows.set(leaf, [...(blockedRows.get(leaf) ?? []), place.row]);
    }
    return (leaf, mask) => {
        blockedRows.get(leaf)?.forEach((row) => dropRow(mask, row));
        return true;
    };
}
