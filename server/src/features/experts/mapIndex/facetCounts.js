import { RATING_STEPS, YEARS_STEPS, edgesInUsd, priceScale } from '@expert-market/domain/facets';
import { SLOT } from './leaf.js';
import { copy, countBetween, countRows, countShared, createMasks, intersect } from './rowSets.js';

const CRITERIA = ['category', 'verified', 'rating', 'years', 'price'];

const passing = createMasks(CRITERIA.length);
const passingOne = createMasks();
const passingOthers = createMasks();
const passingAll = createMasks();

function firstRowFrom(prices, edge, first) {
    let low = first;
    let high = prices.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (prices[middle] < edge) low = middle + 1;
        else high = middle;
    }
    return low;
}

function addSteps(counts, leaf, mask, firstSlot) {
    for (let step = 0; step < counts.length; step++) {
        const count = countShared(mask, leaf.masks, firstSlot + step);
        // Steps rise, so whoever misses this one misses the rest.
        if (count === 0) return;
        counts[step] += count;
    }
}

/** Running counts. The method named after a criterion takes the rows that pass all the others. */
class Tally {
    constructor(usdEdges) {
        this.usdEdges = usdEdges;
        this.total = 0;
        this.anyCategory = 0;
        this.anyRating = 0;
        this.anyYears = 0;
        this.verifiedCount = 0;
        this.unpriced = 0;
        this.byCategory = new Map();
        this.byRating = RATING_STEPS.map(() => 0);
        this.byYears = YEARS_STEPS.map(() => 0);
        this.byPrice = usdEdges.map(() => 0);
    }

    category(leaf, mask, size) {
        this.anyCategory += size;
        leaf.categorySlots.forEach((slot, key) => {
            const count = countShared(mask, leaf.masks, slot);
            if (count > 0) this.byCategory.set(key, (this.byCategory.get(key) ?? 0) + count);
        });
    }

    verified(leaf, mask) {
        this.verifiedCount += countShared(mask, leaf.masks, SLOT.verified);
    }

    rating(leaf, mask, size) {
        this.anyRating += size;
        addSteps(this.byRating, leaf, mask, SLOT.rating);
    }

    years(leaf, mask, size) {
        this.anyYears += size;
        addSteps(this.byYears, leaf, mask, SLOT.years);
    }

    /** Rows are in order of starting price, so each bar is one run of them. */
    price({ priceLow, experts }, mask) {
        const { usdEdges, byPrice } = this;
        for (let bar = 0, row = 0; row < priceLow.length; bar++) {
            const ceiling = bar + 1 < usdEdges.length ? usdEdges[bar + 1] : Infinity;
            if (priceLow[row] >= ceiling) continue;
            const end = firstRowFrom(priceLow, ceiling, row);
            byPrice[bar] += countBetween(mask, row, end);
            row = end;
        }
        this.unpriced += countBetween(mask, priceLow.length, experts.length);
    }
}

function tallyLeaf(tally, leaf, inScope, sieves) {
    copy(passingAll, inScope);
    sieves.forEach((sieve, at) => {
        if (!sieve) return;
        copy(passingOne, inScope);
        sieve(leaf, passingOne);
        passing.set(passingOne, at * passingOne.length);
        intersect(passingAll, passingOne);
    });
    const matching = countRows(passingAll);
    tally.total += matching;

    CRITERIA.forEach((criterion, own) => {
        if (!sieves[own]) {
            if (matching > 0) tally[criterion](leaf, passingAll, matching);
            return;
        }
        copy(passingOthers, inScope);
        sieves.forEach((sieve, at) => sieve && at !== own && intersect(passingOthers, passing, at));
        const size = countRows(passingOthers);
        if (size > 0) tally[criterion](leaf, passingOthers, size);
    });
}

/** The indexed form of the domain's `countFacets`. */
export function facetsOf(selection, currency, categories) {
    const edges = priceScale(currency, selection.rates);
    const tally = new Tally(edgesInUsd(edges, currency, selection.rates));
    const sieves = CRITERIA.map((criterion) => selection.faceted[criterion]);
    for (const leaf of selection.leaves) {
        const inScope = selection.rowsOf(leaf, selection.scope);
        if (inScope) tallyLeaf(tally, leaf, inScope, sieves);
    }
    const byCategory = {};
    for (const { key } of categories) byCategory[key] = tally.byCategory.get(key) ?? 0;
    return {
        total: tally.total,
        categories: byCategory,
        ratings: RATING_STEPS.map((min, step) => ({ min, count: tally.byRating[step] })),
        years: YEARS_STEPS.map((min, step) => ({ min, count: tally.byYears[step] })),
        anyCategory: tally.anyCategory,
        anyRating: tally.anyRating,
        anyYears: tally.anyYears,
        verified: tally.verifiedCount,
        price: { currency, edges, counts: tally.byPrice, unpriced: tally.unpriced },
    };
}
