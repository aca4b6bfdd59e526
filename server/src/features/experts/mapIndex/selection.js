import { SLOT } from './leaf.js';
import { copy, countRows, createMasks } from './rowSets.js';
import {
    DISTANCE_MARGIN_KM,
    bboxSieve,
    blockSieve,
    categorySieve,
    distanceSieve,
    priceSieve,
    ratingSieve,
    verifiedSieve,
    wordsSieve,
    yearsSieve,
} from './sieves.js';

const matches = createMasks();

const overlaps = ([west, south, east, north], whole) =>
    whole.north >= south &&
    whole.south <= north &&
    (west > east
        ? whole.east >= west || whole.west <= east
        : whole.east >= west && whole.west <= east);

function leavesOnMap(tree, bbox, filters) {
    const reach = filters.distance + DISTANCE_MARGIN_KM;
    const isNear = (leaf) => !filters.distance || leaf.distanceKm(filters) - leaf.radiusKm <= reach;
    return tree.leavesIn(bbox).filter((leaf) => overlaps(bbox, leaf.whole) && isNear(leaf));
}

/**
 * Who a search finds. A search is `{ bbox, filters, blockedIds }`; without a bbox it is of the
 * global board. Pins, lists and counts all start from here, so they cannot disagree.
 */
export class Selection {
    constructor(tree, { bbox, filters, blockedIds }) {
        this.rates = tree.rates;
        this.leaves = bbox ? leavesOnMap(tree, bbox, filters) : tree.leavesIn();
        this.slot = bbox ? SLOT.onMap : SLOT.global;
        /** The sieves that have a facet, cheapest first; null for a criterion left at "Any". */
        this.faceted = {
            category: categorySieve(filters),
            verified: verifiedSieve(filters),
            rating: ratingSieve(filters),
            years: yearsSieve(filters),
            price: priceSieve(filters, tree.rates),
        };
        /** The sieves that every facet obeys. */
        this.scope = [
            blockSieve(tree, blockedIds),
            bbox && bboxSieve(bbox),
            wordsSieve(filters),
            bbox && distanceSieve(filters),
        ].filter(Boolean);
        this.sieves = [...Object.values(this.faceted).filter(Boolean), ...this.scope];
    }

    /** The leaf's rows that pass the sieves, or null. The mask lasts until the next call. */
    rowsOf(leaf, sieves = this.sieves) {
        copy(matches, leaf.masks, this.slot);
        for (const sieve of sieves) if (!sieve(leaf, matches)) return null;
        return matches;
    }

    count() {
        let total = 0;
        for (const leaf of this.leaves) {
            const mask = this.rowsOf(leaf);
            if (mask) total += countRows(mask);
        }
        return total;
    }
}
