// A set of a leaf's rows is a mask: one bit a row, so 32 experts are filtered or counted at a time.

export const MAX_LEAF_ROWS = 1024;
export const MASK_WORDS = MAX_LEAF_ROWS / 32;

/** Room for `count` masks side by side; the mask in slot n starts at `n * MASK_WORDS`. */
export const createMasks = (count = 1) => new Int32Array(count * MASK_WORDS);

export const lowestRow = (word, bits) => (word << 5) + 31 - Math.clz32(bits & -bits);

export function addRow(masks, row, slot = 0) {
    masks[slot * MASK_WORDS + (row >> 5)] |= 1 << row;
}

export function dropRow(mask, row) {
    mask[row >> 5] &= ~(1 << row);
}

export function clear(mask) {
    for (let word = 0; word < MASK_WORDS; word++) mask[word] = 0;
}

export function copy(mask, masks, slot = 0) {
    const start = slot * MASK_WORDS;
    for (let word = 0; word < MASK_WORDS; word++) mask[word] = masks[start + word];
}

export function unite(mask, masks, slot = 0) {
    const start = slot * MASK_WORDS;
    for (let word = 0; word < MASK_WORDS; word++) mask[word] |= masks[start + word];
}

/** Gives whether any row is left. */
export function intersect(mask, masks, slot = 0) {
    const start = slot * MASK_WORDS;
    let left = 0;
    for (let word = 0; word < MASK_WORDS; word++) left |= mask[word] &= masks[start + word];
    return left !== 0;
}

function countBits(bits) {
    const pairs = (bits - ((bits >>> 1) & 0x55555555)) | 0;
    const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
    return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function countRows(mask) {
    let count = 0;
    for (let word = 0; word < MASK_WORDS; word++) count += countBits(mask[word]);
    return count;
}

export function countShared(mask, masks, slot) {
    const start = slot * MASK_WORDS;
    let count = 0;
    for (let word = 0; word < MASK_WORDS; word++) {
        count += countBits(mask[word] & masks[start + word]);
    }
    return count;
}

/** Counts the rows from `first` up to, but without, `end`. */
export function countBetween(mask, first, end) {
    let count = 0;
    for (let word = first >> 5; word << 5 < end; word++) {
        let bits = mask[word];
        if (word === first >> 5) bits &= -1 << first;
        if (word === end >> 5) bits &= ~(-1 << end);
        count += countBits(bits);
    }
    return count;
}
