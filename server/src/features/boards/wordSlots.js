import { firstAtLeast } from '../../platform/sortedLists.js';

const wordsIn = (text) => text.split(' ').filter(Boolean);

/** Which listings hold each word. A listing is known by a slot, and slots only ever rise. */
export class WordSlots {
    #slotsByWord = new Map();
    /** Sorted, so that the words with one prefix sit together. Short lists keep inserts cheap. */
    #wordsByInitial = new Map();
    #slotCount = 0;

    /** Files a text from `searchText`, and gives its slot. */
    add(text) {
        const slot = this.#slotCount++;
        for (const word of wordsIn(text))
            (this.#slotsByWord.get(word) ?? this.#learn(word)).push(slot);
        return slot;
    }

    remove(text, slot) {
        for (const word of wordsIn(text)) {
            const slots = this.#slotsByWord.get(word);
            slots.splice(firstAtLeast(slots, slot), 1);
            if (slots.length === 0) this.#forget(word);
        }
    }

    /** Gives `(slot) => boolean`, true where `matchesWords(terms, text)` would be. */
    search(terms) {
        const termsMet = new Uint16Array(this.#slotCount);
        const needlesMet = new Uint16Array(this.#slotCount);
        terms.forEach((alternatives, term) => {
            for (const needles of alternatives) {
                const last = needles.length - 1;
                needlesMet.fill(0);
                needles.forEach((needle, at) => {
                    for (const slots of this.#find(needle)) {
                        for (const slot of slots) {
                            if (termsMet[slot] !== term || needlesMet[slot] !== at) continue;
                            (at === last ? termsMet : needlesMet)[slot]++;
                        }
                    }
                });
            }
        });
        return (slot) => termsMet[slot] === terms.length;
    }

    /** A needle is " prefix" or " word ". */
    #find(needle) {
        const start = needle.trim();
        const words = this.#wordsByInitial.get(start[0]) ?? [];
        const found = [];
        for (let at = firstAtLeast(words, start); at < words.length; at++) {
            if (!` ${words[at]} `.startsWith(needle)) break;
            found.push(this.#slotsByWord.get(words[at]));
        }
        return found;
    }

    #learn(word) {
        const words = this.#wordsByInitial.get(word[0]) ?? [];
        words.splice(firstAtLeast(words, word), 0, word);
        this.#wordsByInitial.set(word[0], words);
        return this.#slotsByWord.set(word, []).get(word);
    }

    #forget(word) {
        const words = this.#wordsByInitial.get(word[0]);
        words.splice(firstAtLeast(words, word), 1);
        this.#slotsByWord.delete(word);
    }
}
