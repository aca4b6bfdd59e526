import { usdRange } from '@expert-market/domain/filterRules';
import { searchText } from '@expert-market/domain/wordSearch';
import { firstAtLeast } from '../../platform/sortedLists.js';
import { WordSlots } from './wordSlots.js';

const keyOf = ({ createdAt, id }) => [createdAt, id].join(' ');

/** What the filters need of every open listing, oldest first. */
export class Board {
    #entries = [];
    #keys = [];
    #byId = new Map();
    #owners = new Map();
    #rates;
    words = new WordSlots();

    hasOwner(id) {
        return this.#owners.has(id);
    }

    /** Entries share their owner's record, so a move or a suspension is one change. */
    setOwner({ ownerId: id, ownerIsListed, ownerLat: lat, ownerLng: lng }) {
        const known = { id, isListed: Boolean(ownerIsListed), lat, lng };
        if (this.hasOwner(id)) return Object.assign(this.#owners.get(id), known);
        this.#owners.set(id, known);
        return known;
    }

    setRates(rates) {
        if (rates === this.#rates) return;
        this.#rates = rates;
        for (const entry of this.#entries) entry.usd = usdRange(entry, rates);
    }

    /** A row with no `lat` of its own is wherever its owner is. */
    add(row) {
        const owner = this.setOwner(row);
        const text = searchText(row.title, row.description, row.cityName ?? '');
        const entry = {
            slot: this.words.add(text),
            category: row.category,
            usd: usdRange(row, this.#rates),
            point: row.lat === undefined ? owner : { lat: row.lat, lng: row.lng },
            placeId: row.placeId ?? null,
            closesAt: row.closesAt ?? null,
            owner,
            id: row.id,
            createdAt: row.createdAt,
            priceMin: row.priceMin,
            priceMax: row.priceMax,
            currency: row.currency,
            text,
        };
        const key = keyOf(entry);
        const at = firstAtLeast(this.#keys, key);
        this.#keys.splice(at, 0, key);
        this.#entries.splice(at, 0, entry);
        this.#byId.set(entry.id, entry);
    }

    remove(id) {
        const entry = this.#byId.get(id);
        if (!entry) return;
        const at = firstAtLeast(this.#keys, keyOf(entry));
        this.#keys.splice(at, 1);
        this.#entries.splice(at, 1);
        this.#byId.delete(id);
        this.words.remove(entry.text, entry.slot);
    }

    /** Up to `count` entries that pass every test, newest first, older than `before` if given. */
    newest(tests, count, before) {
        const entries = this.#entries;
        const found = [];
        const end = before ? firstAtLeast(this.#keys, keyOf(before)) : entries.length;
        for (let at = end - 1; at >= 0 && found.length < count; at--) {
            let passed = 0;
            while (passed < tests.length && tests[passed](entries[at])) passed++;
            if (passed === tests.length) found.push(entries[at]);
        }
        return found;
    }
}
