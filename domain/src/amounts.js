import { MAX_AMOUNT } from './fields.js';

const CURRENCY_WORD =
    '(?:[ktu]?shs?|f? ?cfa|frs?|f|fc|fbu|frw|us\\$|euros?|dollars?|francs?|bob|kes|tzs|ugx|xaf|xof|cdf|eur|usd|[$€£¥₦₵₹])\\.?';
const LEADING_CURRENCY = new RegExp(`^(?:${CURRENCY_WORD}) ?`, 'i');
const TRAILING_CURRENCY = new RegExp(` ?(?:${CURRENCY_WORD})$`, 'i');
const ISO_CODE = /^[A-Z]{3} ?(?=\d)| ?[A-Z]{3}$/;

const GROUPED = /^(\d{1,3}(?:([ ,.'’])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;

const withoutCurrency = (typed) =>
    typed
        .normalize('NFKC')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/ ?\/[=-]$/, '')
        .replace(LEADING_CURRENCY, '')
        .replace(TRAILING_CURRENCY, '')
        .replace(ISO_CODE, '');

function readDigits(digits, language) {
    // "1.500" is fifteen hundred to some and one and a half to others.
    const lone = digits.match(/^[1-9]\d{0,2}([.,])\d{3}$/)?.[1];
    if (lone && (lone === '.' || language === 'fr')) return { problem: 'AMBIGUOUS_AMOUNT' };

    const grouped = !digits.startsWith('0') && digits.match(GROUPED);
    const [whole, fraction] = grouped
        ? [grouped[1], grouped[3]]
        : (digits.match(PLAIN)?.slice(1) ?? []);
    if (!whole && !fraction) return { problem: 'NOT_AN_AMOUNT' };
    return { decimal: `${whole.replace(/\D/g, '')}.${fraction || 0}` };
}

/** Reads money as people type it. Gives `{ value }`, null when blank, or `{ problem }`. */
export function parseAmount(typed, language) {
    if (typed.trim() === '') return { value: null };
    const bare = withoutCurrency(typed);
    if (/^[-−–]/.test(bare)) return { problem: 'NEGATIVE_AMOUNT' };
    const digits = bare.replace(/ ?k$/i, '');
    const { decimal, problem } = readDigits(digits, language);
    if (problem) return { problem };
    const value = Number(digits === bare ? decimal : `${decimal}e3`);
    return value > MAX_AMOUNT ? { problem: `TOO_BIG:${MAX_AMOUNT}` } : { value };
}

/** An amount as editable text that `parseAmount` reads back unchanged in any language. */
export function amountAsTyped(value) {
    if (value === null || value === undefined) return '';
    // A fourth decimal keeps 1.125 from looking like a thousand.
    return String(value).replace(/\.\d{3}$/, '$&0');
}
