import { usdRange } from '@expert-market/domain/filterRules';
import { searchText } from '@expert-market/domain/wordSearch';
import { firstAtLeast } from '../../platform/sortedLists.js';
import { WordSlots } from './wordSlots.js';

const UNPRICED = { low: NaN, high: NaN };

const keyOf = ({ createdAt, id }) => [createdAt, id].join(' ');
const shared = (known, key, value) => known.get(key) ?? known.set(key, value).get(key);

/**
 * Every open listing, oldest first. What the filters compare lies in columns, and equal values
 * are shared, so that a look at all of them stays within the processor's cache.
 */
export class Board {
    columns = { key: [], entry: [], slot: [], category: [], low: [], high: [], point: [] };
    words = new WordSlots();
    #keysById = new Map();
    #owners = new Map();
    #places = new Map();
    #categories = new Map();
    #rates;

    hasOwner(id) {
        return this.#owners.has(id);
    }

    /** Listings share their owner's record, so a move or a suspension is one change. */
    setOwner({ ownerId: id, ownerIsListed, ownerLat: lat, ownerLng: lng }) {
        const owner = { lat, lng, id, isListed: Boolean(ownerIsListed) };
        return Object.assign(shared(this.#owners, id, owner), owner);
    }

    setRates(rates) {
        if (rates === this.#rates) return;
        this.#rates = rates;
        const { entry, low, high } = this.columns;
        entry.forEach((priced, at) => {
            ({ low: low[at], high: high[at] } = usdRange(priced, rates) ?? UNPRICED);
        });
    }

    /** A row with no place of its own is wherever its owner is. */
    add(row) {
        const { id, createdAt, priceMin, priceMax, currency, placeId, lat, lng } = row;
        const owner = this.setOwner(row);
        const text = searchText(row.title, row.description, row.cityName ?? '');
        const closesAt = row.closesAt ?? null;
        const values = {
            key: keyOf(row),
            entry: { id, createdAt, owner, closesAt, priceMin, priceMax, currency, text },
            slot: this.words.add(text),
            category: shared(this.#categories, row.category, row.category),
            point: placeId ? shared(this.#places, placeId, { lat, lng, placeId }) : owner,
            ...(usdRange(row, this.#rates) ?? UNPRICED),
        };
        const at = firstAtLeast(this.columns.key, values.key);
        for (const [name, column] of Object.entries(this.columns))
            column.splice(at, 0, values[name]);
        this.#keysById.set(id, values.key);
    }

    remove(id) {
        if (!this.#keysById.has(id)) return;
        const { key, entry, slot } = this.columns;
        const at = firstAtLeast(key, this.#keysById.get(id));
        this.words.remove(entry[at].text, slot[at]);
        for (const column of Object.values(this.columns)) column.splice(at, 1);
        this.#keysById.delete(id);
    }

    /** Up to `count` entries, newest first and older than `before`, whose position passes every test. */
    newest(tests, count, before) {
        const { key, entry } = this.columns;
        const found = [];
        const end = before ? firstAtLeast(key, keyOf(before)) : key.length;
        for (let at = end - 1; at >= 0 && found.length < count; at--) {
            let passed = 0;
            while (passed < tests.length && tests[passed](at)) passed++;
            if (passed === tests.length) found.push(entry[at]);
        }
        return found;
    }
}
