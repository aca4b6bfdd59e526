const LETTERS_WITHOUT_BASE = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ð: 'd' };

/** Lower-cases and drops accents, so that "ÉLECTRICIEN" and "electricien" compare equal. */
export const fold = (value) =>
    value
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøđłıð]/g, (letter) => LETTERS_WITHOUT_BASE[letter]);

/** The folded words of a text. A trailing + or # belongs to its word, as in C++ and C#. */
export const wordsOf = (value) => fold(value).match(/[\p{L}\p{M}\p{N}]+[+#]*/gu) ?? [];
