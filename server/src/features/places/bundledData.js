import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

export const PLACES_FILE = new URL('./data/places.json.br', import.meta.url);
export const NAMES_FILE = new URL('./data/names.json.br', import.meta.url);

/** Coordinates are stored as whole numbers, in steps of about 11 m. */
export const STEPS_PER_DEGREE = 10_000;

function onFirstUse(file) {
    let data;
    return () => (data ??= JSON.parse(brotliDecompressSync(readFileSync(file))));
}

/**
 * Columns with a row a place: `cityCount` cities from south to north, then the regions. The
 * `region` and `timeZone` columns are positions in the `regions` and `timeZones` lists.
 */
export const placeTable = onFirstUse(PLACES_FILE);

/** `keys` is every name in sorted order; beside it, `entries` holds row * 2 + (1 if not its own). */
export const nameTable = onFirstUse(NAMES_FILE);
