// What the index keeps of one expert. It is made from the public point alone, never the true one.
import { crc32 } from 'node:zlib';
import { wordsOf } from '@expert-market/domain/text';

const MAX_REMEMBERED = 200_000;

/** Many experts have the same titles or categories, and so can share one copy in memory. */
function shared(make) {
    const made = new Map();
    return (text) => {
        let value = made.get(text);
        if (value === undefined) {
            if (made.size === MAX_REMEMBERED) made.clear();
            made.set(text, (value = make(text)));
        }
        return value;
    };
}

const sharedText = shared((text) => text);
const sharedList = shared((json) => JSON.parse(json).map(sharedText));
const sharedWords = shared((text) => wordsOf(text).map(sharedText));
const SERVICE_SEPARATOR = '\n';

export function nameWords({ displayName }) {
    const words = [];
    for (const part of displayName.split(' ')) words.push(...sharedWords(part));
    return words;
}

const wordsOfWork = shared((work) => {
    const [titlesJson, ...services] = work.split(SERVICE_SEPARATOR);
    return [...new Set([...sharedList(titlesJson), ...services].flatMap(sharedWords))].sort();
});

function precisionOf({ locationMode, exactPin }) {
    if (locationMode === 'manual') return 'city';
    return exactPin ? 'exact' : 'area';
}

let lastRevision = 0;

/** Makes a record from a row of the database. Someone who is off the map has no point. */
export function toRecord(row) {
    const isOnMap = row.expertMode && row.pinLat !== null;
    return {
        id: row.id,
        lat: isOnMap ? row.pinLat : null,
        lng: isOnMap ? row.pinLng : null,
        precision: isOnMap ? precisionOf(row) : null,
        displayName: row.displayName,
        titles: sharedList(row.titlesJson),
        categories: sharedList(row.categoriesJson),
        verified: row.verified,
        ratingAvg: row.ratingAvg,
        ratingCount: row.ratingCount,
        yearsExperience: row.yearsExperience,
        priceMin: row.priceMin,
        priceMax: row.priceMax,
        currency: row.currency && sharedText(row.currency),
        isGlobal: row.globalVisible,
        workWords: wordsOfWork(`${row.titlesJson}${SERVICE_SEPARATOR}${row.serviceNames ?? ''}`),
        // Stands for the parts of a card that stay in the database, so that a change to one shows.
        cardChecksum: crc32(row.cardDetails) | 0,
        // Tells this reading of the row from any other, however often it is packed and unpacked.
        revision: (lastRevision = (lastRevision + 1) | 0),
    };
}

const contentOf = (record) => record && JSON.stringify({ ...record, revision: 0 });

/** False for a change that others cannot see, such as a move within one cell. */
export const looksDifferent = (before, after) => contentOf(before) !== contentOf(after);

export const toPin = (expert) => ({
    id: expert.id,
    lat: expert.lat,
    lng: expert.lng,
    precision: expert.precision,
    displayName: expert.displayName,
    title: expert.titles[0] ?? null,
    categories: expert.categories,
    verified: expert.verified,
    ratingAvg: expert.ratingAvg,
    ratingCount: expert.ratingCount,
    yearsExperience: expert.yearsExperience,
    priceMin: expert.priceMin,
    priceMax: expert.priceMax,
    currency: expert.currency,
});
