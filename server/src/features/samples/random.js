import { createHash } from 'node:crypto';

const UINT32 = 2 ** 32;
const BYTE_AS_HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const hex16 = (bits) => BYTE_AS_HEX[(bits >>> 8) & 255] + BYTE_AS_HEX[bits & 255];

/** Repeatable choices from a seed, which may be a number or a text. Not for secrets. */
export function createRandom(seed) {
    const digest = createHash('sha256').update(String(seed)).digest();
    let [a, b, c, counter] = [0, 4, 8, 12].map((offset) => digest.readInt32BE(offset));

    // The "small fast counting" generator: its state is wide enough for millions of distinct ids.
    function bits() {
        const result = (a + b + counter++) | 0;
        a = b ^ (b >>> 9);
        b = (c + (c << 3)) | 0;
        c = (((c << 21) | (c >>> 11)) + result) | 0;
        return result >>> 0;
    }

    const next = () => bits() / UINT32;
    const int = (min, max) => min + Math.floor(next() * (max - min + 1));
    const pick = (list) => list[int(0, list.length - 1)];

    return {
        next,
        int,
        pick,
        chance: (probability) => next() < probability,
        normal: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
        /** Up to `count` members of a list, none twice. */
        some(list, count) {
            const positions = new Set();
            while (positions.size < Math.min(count, list.length)) {
                positions.add(int(0, list.length - 1));
            }
            return [...positions].map((position) => list[position]);
        },
        /** Ids made with a rising `position` (0 to 1) sort in that order, and so insert faster. */
        uuid(position = next()) {
            const [head, middle, variant, tail] = [position * UINT32, bits(), bits(), bits()];
            return [
                hex16(head >>> 16) + hex16(head),
                hex16(middle >>> 16),
                hex16((middle & 0x0fff) | 0x4000),
                hex16((variant & 0x3fff) | 0x8000),
                hex16(variant >>> 16) + hex16(tail >>> 16) + hex16(tail),
            ].join('-');
        },
    };
}
