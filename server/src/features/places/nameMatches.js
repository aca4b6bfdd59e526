import { firstAtLeast } from '../../platform/sortedLists.js';
import { nameTable } from './bundledData.js';

const AFTER_EVERY_LETTER = '\uffff';
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Calls `visit(row, isWholeName, isOwnName)` for each name that starts with `key`. */
export function forEachName(key, visit) {
    const { keys, entries } = nameTable();
    const start = firstAtLeast(keys, key);
    if (!keys[start]?.startsWith(key)) return;
    const end = firstAtLeast(keys, key + AFTER_EVERY_LETTER);
    for (let at = start; at < end; at++) {
        visit(entries[at] >> 1, keys[at].length === key.length, entries[at] % 2 === 0);
    }
}

function lettersAfter(start) {
    // Names begin with thousands of different characters, too many to try.
    if (start === '') return LATIN_LETTERS;
    const { keys } = nameTable();
    const letters = [];
    let at = firstAtLeast(keys, `${start}\0`);
    while (keys[at]?.startsWith(start)) {
        const letter = keys[at][start.length];
        letters.push(letter);
        at = firstAtLeast(keys, start + letter + AFTER_EVERY_LETTER);
    }
    return letters;
}

/** What was perhaps meant, had one letter been added, missed, mistyped or swapped with the next. */
export function correctionsOf(key) {
    const corrections = new Set();
    for (let at = 0; at < key.length; at++) {
        const [start, rest] = [key.slice(0, at), key.slice(at + 1)];
        corrections.add(start + rest);
        corrections.add(start + rest.slice(0, 1) + key[at] + rest.slice(1));
        const letters = lettersAfter(start);
        if (letters.length === 0) break;
        for (const letter of letters) {
            corrections.add(start + letter + rest).add(start + letter + key[at] + rest);
        }
    }
    corrections.delete(key);
    return corrections;
}
