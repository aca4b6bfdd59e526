import { wordsOf } from '@expert-market/domain/text';

const ABBREVIATIONS = new Map([
    ['st', 'saint'],
    ['ste', 'sainte'],
    ['mt', 'mount'],
    ['ft', 'fort'],
]);

// Unicode counts the apostrophes of Hawaiʻi and Nʼdjamena as letters.
export const nameWords = (name) => wordsOf(name.replace(/[ʻʼʽʾʿ+#]/g, ''));

/**
 * The forms in which a name is stored and looked up. Spaces and punctuation are left out, since
 * people differ on them. Changing this means rebuilding the data: scripts/data/build-places.js.
 */
export function keysOfWords(words) {
    const spelledOut = words.map(
        (word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word,
    );
    return [...new Set([words.join(''), spelledOut.join('')])].filter(Boolean);
}

export const keysOfName = (name) => keysOfWords(nameWords(name));
