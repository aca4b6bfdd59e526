import { GLOSSARY } from './glossary.js';
import { wordsOf } from './text.js';

const LINKING_WORDS = new Set(
    'a an and for of the au aux d de des du en et l la le les pour un une cha kwa na vya wa ya za'.split(
        ' ',
    ),
);

/** How much of a trade's name must be typed before its other names are searched too. */
const MIN_TYPED_LETTERS = 4;
/** Shorter glossary words must match whole, so that "vet" does not find "veteran". */
const MIN_STEM_LETTERS = 6;

const meaningful = (words) => words.filter((word) => !LINKING_WORDS.has(word));
const asPrefix = (word) => ` ${word}`;
const asTranslation = (word) => (word.length < MIN_STEM_LETTERS ? ` ${word} ` : asPrefix(word));

/** Every glossary name with its trade's needles, filed under its first letters. */
function fileGlossary() {
    const filed = new Map();
    for (const trade of GLOSSARY) {
        const names = trade.map((name) => meaningful(wordsOf(name)));
        const alternatives = names.map((words) => words.map(asTranslation));
        for (const words of names) {
            const start = words[0].slice(0, 2);
            filed.set(start, [...(filed.get(start) ?? []), { words, alternatives }]);
        }
    }
    return filed;
}

let glossary;

const isSameWord = (typed, word) =>
    typed === word || typed === `${word}s` || typed === `${word}ne` || typed === `${word}e`;
const isStartOfWord = (typed, word) =>
    isSameWord(typed, word) || (typed.length >= MIN_TYPED_LETTERS && word.startsWith(typed));

/** The longest glossary names that the words begin with. Whole words win over begun ones. */
function namesAtStart(words) {
    glossary ??= fileGlossary();
    const spelt = (name, agree) =>
        name.words.every((word, at) => at < words.length && agree(words[at], word));
    const begun = (glossary.get(words[0].slice(0, 2)) ?? []).filter((name) =>
        spelt(name, isStartOfWord),
    );
    const length = Math.max(...begun.map((name) => name.words.length));
    const longest = begun.filter((name) => name.words.length === length);
    const whole = longest.filter((name) => spelt(name, isSameWord));
    return whole.length > 0 ? whole : longest;
}

/** The form of a text that needles are looked for in: folded words, a space either side of each. */
export const searchText = (...texts) => ` ${[...new Set(wordsOf(texts.join(' ')))].join(' ')} `;

/**
 * What a search asks for: terms, each a list of alternatives, each a list of needles. A term's
 * first alternative is what was typed; the rest are the same trade's other names.
 */
export function searchTerms(query) {
    const typed = wordsOf(query ?? '');
    let words = meaningful(typed).length > 0 ? meaningful(typed) : typed;
    const terms = [];
    while (words.length > 0) {
        const names = namesAtStart(words);
        const length = names[0]?.words.length ?? 1;
        const translations = new Set(names.flatMap((name) => name.alternatives));
        terms.push([words.slice(0, length).map(asPrefix), ...translations]);
        words = words.slice(length);
    }
    return terms;
}

/** A person's name is matched only by what was typed: "boulanger" does not find Tom Baker. */
export const matchesWords = (terms, text, name = '') =>
    terms.every((alternatives) =>
        alternatives.some((needles, at) =>
            needles.every((needle) => text.includes(needle) || (at === 0 && name.includes(needle))),
        ),
    );
