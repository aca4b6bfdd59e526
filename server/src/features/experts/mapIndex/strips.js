import { MASK_WORDS, addRow, createMasks } from './rowSets.js';

const STRIPS = 16;

/**
 * A leaf cut into strips along one axis, so that a view's edge need only test the rows of the strip
 * that it crosses. Strips are numbered from 1, with an empty one beyond each end.
 */
export class Strips {
    constructor(values, lowest, highest) {
        this.lowest = lowest;
        this.highest = highest;
        this.perDegree = (STRIPS - 1) / Math.max(highest - lowest, 1e-9);
        /** Slot n holds the rows of all strips before n. */
        this.before = createMasks(STRIPS + 3);
        values.forEach((value, row) => addRow(this.before, row, this.#stripOf(value) + 1));
        for (let at = MASK_WORDS; at < this.before.length; at++) {
            this.before[at] |= this.before[at - MASK_WORDS];
        }
    }

    #stripOf(value) {
        if (value < this.lowest) return 0;
        if (value > this.highest) return STRIPS + 1;
        return Math.floor((value - this.lowest) * this.perDegree) + 1;
    }

    /** Drops the rows that are plainly out of a range, and adds those at its ends to `doubtful`. */
    narrow(mask, doubtful, from, to) {
        const { before } = this;
        const first = this.#stripOf(from) * MASK_WORDS;
        const last = this.#stripOf(to) * MASK_WORDS;
        for (let word = 0; word < MASK_WORDS; word++) {
            mask[word] &= before[last + MASK_WORDS + word] & ~before[first + word];
            doubtful[word] |= before[first + MASK_WORDS + word] | ~before[last + word];
        }
    }
}
