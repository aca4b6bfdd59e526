import { SORT_KEYS, comesBefore } from '@expert-market/domain/expertOrder';
import { MASK_WORDS, countRows, lowestRow } from './rowSets.js';

const UNPRICED_KEY = SORT_KEYS.price({}, {});

/** Each gives a row's sort key from the leaf's columns, without touching the record. */
const KEY_READERS = {
    distance: (leaf, row, from) =>
        SORT_KEYS.distance({ lat: leaf.lat[row], lng: leaf.lng[row] }, from),
    rating: (leaf, row) => leaf.ratingKeys[row],
    price: ({ priceLow }, row) => (row < priceLow.length ? priceLow[row] : UNPRICED_KEY),
    years: (leaf, row) => leaf.yearsKeys[row],
};

/** Leaves with the lowest key that any of their rows could have, most promising first. */
function withFloors(leaves, sort, from) {
    if (sort !== 'distance') return leaves.map((leaf) => ({ leaf, floor: leaf.lowestKeys[sort] }));
    return leaves.map((leaf) => ({ leaf, floor: leaf.distanceKm(from) - leaf.radiusKm - 1e-6 }));
}

/** The first `size` entries offered that come after a position. */
class Shortlist {
    constructor(size, [afterKey, afterId] = [-Infinity, '']) {
        Object.assign(this, { size, afterKey, afterId, entries: [], worstKey: Infinity });
    }

    offer(key, experts, row) {
        const { entries } = this;
        const id = experts.idAt(row);
        if (!comesBefore(this.afterKey, this.afterId, key, id)) return;
        const at = entries.findLastIndex((entry) => !comesBefore(key, id, entry.key, entry.id));
        if (at + 1 === this.size) return;
        entries.splice(at + 1, 0, { key, id, experts, row });
        if (entries.length > this.size) entries.pop();
        if (entries.length === this.size) this.worstKey = entries.at(-1).key;
    }
}

/**
 * The count of a selection, and its first `size` experts as `{ key, expert }`. `after` is the
 * `[key, id]` to continue from, and `from` the point that distances run from.
 */
export function rank(selection, { sort, from, after, size }) {
    const keyAt = KEY_READERS[sort];
    const shortlist = new Shortlist(size, after);
    const candidates = withFloors(selection.leaves, sort, from).sort((a, b) => a.floor - b.floor);
    let total = 0;
    for (const { leaf, floor } of candidates) {
        const mask = selection.rowsOf(leaf);
        if (!mask) continue;
        total += countRows(mask);
        if (floor > shortlist.worstKey) continue;
        for (let word = 0; word < MASK_WORDS; word++) {
            for (let bits = mask[word]; bits !== 0; bits &= bits - 1) {
                const row = lowestRow(word, bits);
                const key = keyAt(leaf, row, from);
                if (key <= shortlist.worstKey && key >= shortlist.afterKey) {
                    shortlist.offer(key, leaf.experts, row);
                }
            }
        }
    }
    const entries = shortlist.entries.map(({ key, experts, row }) => ({
        key,
        expert: experts.at(row),
    }));
    return { total, entries };
}
