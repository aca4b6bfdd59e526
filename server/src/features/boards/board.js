import { usdRange } from '@expert-market/domain/filterRules';
import { searchText } from '@expert-market/domain/wordSearch';
import { firstWhere } from '../../platform/sortedLists.js';
import { WordSlots } from './wordSlots.js';

const UNPRICED = { low: NaN, high: NaN };

const shared = (known, key, value) => known.get(key) ?? known.set(key, value).get(key);
const numberIn = (known, key) => shared(known, key, known.size);

/**
 * Every open listing. What the filters compare lies in columns of plain numbers, so that a look at
 * all of them takes a fraction of a millisecond. A listing keeps its slot there, so a change moves
 * nothing but `order`.
 */
export class Board {
    /** The slots, oldest listing first. */
    order = [];
    columns = { entry: [], category: [], low: [], high: [], point: [] };
    /** By the numbers in `columns.point`. Each is a place, or an owner whom their listings follow. */
    points = { lat: [], lng: [] };
    pointNumbers = new Map();
    categoryNumbers = new Map();
    words = new WordSlots();
    #slotsById = new Map();
    #owners = new Map();
    #rates;

    hasOwner(id) {
        return this.#owners.has(id);
    }

    /** Listings share their owner's record, so a move or a suspension is one change. */
    setOwner({ ownerId: id, ownerIsListed, ownerLat, ownerLng }) {
        if (this.pointNumbers.has(id)) this.#setPoint(id, ownerLat, ownerLng);
        const owner = { id, isListed: Boolean(ownerIsListed) };
        return Object.assign(shared(this.#owners, id, owner), owner);
    }

    #setPoint(id, lat, lng) {
        const number = numberIn(this.pointNumbers, id);
        this.points.lat[number] = lat ?? NaN;
        this.points.lng[number] = lng ?? NaN;
        return number;
    }

    setRates(rates) {
        if (rates === this.#rates) return;
        this.#rates = rates;
        this.order.forEach((slot) => this.#setPrice(slot));
    }

    #setPrice(slot) {
        const { entry, low, high } = this.columns;
        ({ low: low[slot], high: high[slot] } = usdRange(entry[slot], this.#rates) ?? UNPRICED);
    }

    /** How many listings are older than one with this `createdAt` and `id`. */
    #positionOf({ createdAt, id }) {
        return firstWhere(this.order.length, (at) => {
            const other = this.columns.entry[this.order[at]];
            return other.createdAt === createdAt ? other.id >= id : other.createdAt > createdAt;
        });
    }

    /** A row with no place of its own is wherever its owner is. */
    add(row) {
        const { id, createdAt, priceMin, priceMax, currency, placeId, closesAt = null } = row;
        const { entry, category, point } = this.columns;
        const owner = this.setOwner(row);
        const text = searchText(row.title, row.description, row.cityName ?? '');
        const slot = this.words.add(text);
        entry[slot] = { id, createdAt, owner, closesAt, priceMin, priceMax, currency, text };
        category[slot] = numberIn(this.categoryNumbers, row.category);
        point[slot] = placeId
            ? this.#setPoint(placeId, row.lat, row.lng)
            : this.#setPoint(owner.id, row.ownerLat, row.ownerLng);
        this.#setPrice(slot);
        this.order.splice(this.#positionOf(row), 0, slot);
        this.#slotsById.set(id, slot);
    }

    remove(id) {
        const slot = this.#slotsById.get(id);
        if (slot === undefined) return;
        const { entry } = this.columns;
        this.order.splice(this.#positionOf(entry[slot]), 1);
        this.words.remove(entry[slot].text, slot);
        entry[slot] = null;
        this.#slotsById.delete(id);
    }

    /**
     * Up to `count` entries, newest first and older than `before`, that no sieve skips. A sieve takes
     * a position in `order`, and gives the nearest one at or below it that it accepts, or -1.
     */
    newest(sieves, count, before) {
        const found = [];
        let at = (before ? this.#positionOf(before) : this.order.length) - 1;
        while (at >= 0 && found.length < count) {
            const candidate = at;
            for (let turn = 0; turn < sieves.length && at === candidate; turn++)
                at = sieves[turn](at);
            if (at === candidate) found.push(this.columns.entry[this.order[at--]]);
        }
        return found;
    }
}
