import * as z from 'zod';
import { Refusal } from './errors/index.js';

function problemOf(issue) {
    const isText = issue.origin === 'string';
    const isList = issue.origin === 'array';
    if (issue.code === 'too_big') {
        return `${isText ? 'TOO_LONG' : isList ? 'TOO_MANY' : 'TOO_BIG'}:${issue.maximum}`;
    }
    if (issue.code === 'too_small') {
        if (isText && issue.minimum === 1) return 'REQUIRED';
        return `${isText ? 'TOO_SHORT' : isList ? 'TOO_FEW' : 'TOO_SMALL'}:${issue.minimum}`;
    }
    if (issue.expected === 'int') return 'WHOLE_NUMBER';
    return issue.input === undefined || issue.input === null ? 'REQUIRED' : 'INVALID';
}

// Every schema reports `CODE` or `CODE:limit`, so a form and the server word a problem alike.
z.config({ customError: problemOf });

const MAX_PROBLEMS = 100;

/** Parses a value, or throws the refusal that names each bad field. */
export function parseOrRefuse(schema, value) {
    const { data, error } = schema.safeParse(value);
    if (!error) return data;
    const problems = error.issues
        .slice(0, MAX_PROBLEMS)
        .map(({ path, message }) => [path.join('.'), message]);
    throw new Refusal('INVALID_INPUT', Object.fromEntries(problems.reverse()));
}

// PostgreSQL cannot store NUL, and neither database keeps half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const PILE_OF_ACCENTS = /[\p{M}\uff9e\uff9f]{31}/u;

/** Normalizing a pile of accents takes quadratic time, so one past `max` is left to be refused. */
export const normalizedUpTo = (max, form) => (value) =>
    value.length > max && PILE_OF_ACCENTS.test(value) ? value : value.normalize(form);

export const text = (max, min = 0) =>
    z
        .string()
        .trim()
        .overwrite(normalizedUpTo(max, 'NFC'))
        .min(min)
        .max(max)
        .refine((value) => !UNSTORABLE.test(value), 'INVALID');

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const placeId = z.union([text(32, 1), z.int().transform(String)]);
export const timestamp = z.iso.datetime();

export const MAX_AMOUNT = 1e12;
export const amount = z.number().min(0).max(MAX_AMOUNT);
export const currency = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'UNKNOWN_CURRENCY');
export const categoryKey = z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z][a-z0-9_]{0,39}$/, 'UNKNOWN_CATEGORY');

/** A number in a query string. Unlike coercion, it does not read a blank as zero. */
export const queryNumber = (schema) => z.string().trim().min(1).transform(Number).pipe(schema);

export const pageQuery = z.object({ page: z.string().max(500).optional() });
export const listOf = (item) => z.object({ items: z.array(item), nextPage: z.string().nullable() });

export const isOrdered = (min, max) => (min ?? 0) <= (max ?? Infinity);

const isBbox = (sides) =>
    sides.length === 4 &&
    sides.every((side, at) => Math.abs(side) <= (at % 2 ? 90 : 180)) &&
    sides[1] <= sides[3];

/** Reads `west,south,east,north`. */
export const bboxText = z
    .string()
    .max(200)
    .transform((text) => text.split(',').map((side) => (side.trim() ? Number(side) : NaN)))
    .refine(isBbox, 'INVALID');
