import { encodePage } from '../platform/pages.js';
import { DEPTH } from './effort.js';
import { POSITIONS } from './validInput.js';

/** Text that goes on the wire as it is, for what no serializer would write. */
export class Raw {
    constructor(text) {
        this.text = text;
    }
}

const raw = (text) => new Raw(text);
const nested = (open, close, depth) => raw(`${open.repeat(depth)}1${close.repeat(depth)}`);

/** Every text field meets these, since each database treats them in its own way. */
const ALWAYS = ['a\0b', 'a\ud83d', '👩🏿‍🔧🇰🇪'];

const TEXTS = [
    ...['', ' ', '\n', '\0', '\udc00\ud800', '\uffff', '\ufeff', '\u200b', '\u202eabc', 'İßǅﬃ'],
    ...['\u0301', `e${'\u0301'.repeat(50)}`, '\ufdfa'.repeat(50), 'a\r\nb: c', '١٢٣', '電気技師'],
    ...['__proto__', 'constructor', 'toString', 'hasOwnProperty', 'null', 'undefined', 'true'],
    ...["'", '"', '\\', '%', '_', '*', '(', '[', '$1', '?', '{{a}}', '<b>', ',', ',,,', '+', '#'],
    ...['a '.repeat(50), 'ZZZ', 'XXX', 'a@b', 'a@example.com ', 'trades,trades', 'trades,nothing'],
    ...[60, 100, 500, 1024, 4000, 5000, 20_000, 200_000].map((length) => 'x'.repeat(length)),
    ...[30, 500, 2000].map((length) => '😀'.repeat(length)),
];

const DATES = [
    ...['0000-01-01', '0001-01-01', '1969-12-31', '2999-12-31', '9999-12-31', '2031-02-29'],
    ...['2030-13-01', '+275760-09-13', '0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
    `2030-01-01T00:00:00.${'9'.repeat(200)}Z`,
];

const NUMBERS = [
    ...[0, -1, 1, 0.5, 1e-7, 5e-324, 1e-300, 90, -90, 180, -180, 89.999999999, 360, 32768, 1e12],
    ...[2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, -(2 ** 53 - 1), 2 ** 63, 1e39, 1.7e308],
    ...['-0', '1e999', '-1e999', '1e-999', '9'.repeat(400)].map(raw),
];

const NUMBERS_AS_TEXT = [
    ...NUMBERS.map((number) => number.text ?? String(number)),
    ...['NaN', 'Infinity', '0x10', '1,5', '1_000'],
];

const BOXES = [
    ...['0,0,0,0', '180,90,180,90', '180,-90,-180,90', '-180,-90,-180,-90', '1,2,3', '0,1,0,-1'],
    ...['0,0,5e-324,5e-324', '1e-9,-90,0,90', '0,89.9,1,90', 'NaN,0,1,1', '0,0,1,1,1', '-0,-0,0,0'],
];

const IDS = [
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    '7f000000-0000-4000-8000-000000000001',
];

const WRONG_TYPES = [
    ...[undefined, null, true, false, 7, 'text', [], [[]], [null], ['a', 'b'], {}, { length: 1e9 }],
    ...[{ toString: 1 }, Array(5000).fill(0), nested('[', ']', 20_000), nested('{"a":', '}', 9000)],
    ...['{"__proto__":{"isSpoilt":true}}', '{"constructor":{"prototype":{"isSpoilt":true}}}'].map(
        raw,
    ),
];

const BROKEN_ESCAPES = ['%', '%zz', '%ff', '%c0%80', '%ed%a0%80', 'a&a[b]=c&__proto__=d'].map(raw);

const BROKEN_JSON = ['', ' ', '{', '{"a":', '{"a":1}}', "{'a':1}", '\ufeff{}', '\0', 'NaN'].map(
    raw,
);

const PARTS_OF_PAGES = [...ALWAYS, ...DATES, ...IDS, ...NUMBERS, null, {}, '', '__proto__'].filter(
    (part) => !(part instanceof Raw),
);

const PAGES = POSITIONS.flatMap((position) =>
    PARTS_OF_PAGES.flatMap((part) =>
        Array.isArray(position) ? position.map((_, at) => position.with(at, part)) : [part],
    ),
).map(encodePage);

/** Values of the right type get past the schema most often, so most cases come from them. */
function nearMissesOf(path, valid) {
    if (path.endsWith('.page')) return PAGES;
    if (path.endsWith('.bbox')) return BOXES;
    if (typeof valid === 'number') return NUMBERS;
    if (Array.isArray(valid)) return [2, 5, 12, 20, 1000].map((size) => Array(size).fill(valid[0]));
    if (path === 'body') return BROKEN_JSON;
    if (typeof valid !== 'string') return [];
    if (/^[\da-f-]{36}$/.test(valid)) return [...IDS, valid.toUpperCase(), ` ${valid}`];
    if (/^\d{4}-\d\d-/.test(valid)) return DATES;
    return Number.isNaN(Number(valid)) ? TEXTS : NUMBERS_AS_TEXT;
}

/** What to send at `path` in place of its `valid` value. */
export function badValuesFor(path, valid, random) {
    const isText = typeof valid === 'string';
    const strangers = [...WRONG_TYPES, ...(path.startsWith('body') ? [] : BROKEN_ESCAPES)];
    return [
        ...(isText ? ALWAYS : []),
        ...random.some(nearMissesOf(path, valid), 4 * DEPTH),
        ...random.some(strangers, 2 * DEPTH),
        ...(isText ? random.some(TEXTS, DEPTH - 1) : []),
    ];
}

const HEADERS = {
    'accept-encoding': ['br;q=0, *;q=0', 'identity;q=0', 'constructor', ';;;', 'gzip;q=x', '*'],
    authorization: ['Bearer', 'Bearer ...', 'Basic Og==', 'Bearer e30.e30.', 'Bearer \xff'],
    'content-encoding': ['gzip', 'nothing'],
    'content-type': [
        ...['', ';', 'text/plain', 'application/json; charset=utf-16', 'application/xml', '\xff'],
        ...['multipart/form-data', 'multipart/form-data; boundary=', '__proto__'],
        ...['multipart/form-data; boundary=a', 'application/x-www-form-urlencoded'],
    ],
    cookie: ['=', ';;;', 'media_token=%', 'refresh_token="', '__proto__=a; constructor=b'],
    host: ['[', 'a b', '\xff'],
    'idempotency-key': ['', 'same', 'a b', '\xff', 'k'.repeat(200), 'k'.repeat(201)],
    'if-none-match': ['*', '"', 'W/'],
    range: ['bytes=', 'bytes=-', 'bytes=-0', 'bytes=9-1', 'bytes=1e99-', 'bytes=0-0,2-3', 'a=0-1'],
    'x-forwarded-for': ['', 'nowhere', ','.repeat(1000)],
    'x-token-store': ['cookie'],
    'x-padding': ['x'.repeat(20_000)],
};

const ALL_HEADERS = Object.entries(HEADERS).flatMap(([name, values]) =>
    values.map((value) => ({ [name]: value })),
);

export const badHeaders = (random) => random.some(ALL_HEADERS, 4 * DEPTH);
