import { firstAtLeast } from '../../../platform/sortedLists.js';
import { addRow } from './rowSets.js';

/** The words of a leaf's rows, sorted, so that all words with one prefix sit together. */
export class WordIndex {
    constructor(wordsByRow) {
        const rowsByWord = new Map();
        let count = 0;
        wordsByRow.forEach((words, row) => {
            count += words.length;
            for (const word of words) {
                const rows = rowsByWord.get(word);
                if (rows) rows.push(row);
                else rowsByWord.set(word, [row]);
            }
        });
        this.words = [...rowsByWord.keys()].sort();
        this.starts = new Uint32Array(this.words.length + 1);
        this.rows = new Uint16Array(count);
        let end = 0;
        this.words.forEach((word, at) => {
            for (const row of rowsByWord.get(word)) this.rows[end++] = row;
            this.starts[at + 1] = end;
        });
    }

    /** Adds to a mask the rows that have a word in a range from `wordRange`. */
    addRows(mask, { from, until }) {
        const { words, starts, rows } = this;
        const first = firstAtLeast(words, from);
        if (first === words.length || words[first] >= until) return;
        const end = starts[firstAtLeast(words, until)];
        for (let at = starts[first]; at < end; at++) addRow(mask, rows[at]);
    }
}

/** The words that a needle of `searchTerms` finds: " plumb" is a prefix, " vet " a whole word. */
export function wordRange(needle) {
    const from = needle.trim();
    return { from, until: [from, needle.endsWith(' ') ? ' ' : '\uffff'].join('') };
}
