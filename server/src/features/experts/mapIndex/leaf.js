import { SORT_KEYS } from '@expert-market/domain/expertOrder';
import { RATING_STEPS, YEARS_STEPS } from '@expert-market/domain/facets';
import {
    filteredRating,
    filteredYears,
    reachesMinimum,
    usdRange,
} from '@expert-market/domain/filterRules';
import { haversineKm } from '@expert-market/domain/geo';
import { nameWords } from '../records.js';
import { Group, gridX, gridY } from './grid.js';
import { PackedExperts } from './packedExperts.js';
import { addRow, createMasks } from './rowSets.js';
import { Strips } from './strips.js';
import { WordIndex } from './wordIndex.js';

const FIRST_RATING = 3;
const FIRST_YEARS = FIRST_RATING + RATING_STEPS.length;

/** Where each ready-made mask sits in `leaf.masks`. Steps and categories take a slot each. */
export const SLOT = {
    onMap: 0,
    global: 1,
    verified: 2,
    rating: FIRST_RATING,
    years: FIRST_YEARS,
    category: FIRST_YEARS + YEARS_STEPS.length,
};

function column(Type, items, valueOf) {
    const values = new Type(items.length);
    for (let row = 0; row < items.length; row++) values[row] = valueOf(items[row]);
    return values;
}

const lowestOf = (keys) => keys.reduce((lowest, key) => Math.min(lowest, key), Number.MAX_VALUE);

function markSteps(masks, firstSlot, steps, values) {
    steps.forEach((minimum, step) => {
        for (let row = 0; row < values.length; row++) {
            if (reachesMinimum(values[row], minimum)) addRow(masks, row, firstSlot + step);
        }
    });
}

function byStartingPrice(experts, rates) {
    const keys = column(Float64Array, experts, (expert) => SORT_KEYS.price(expert, { rates }));
    const order = [...experts.keys()].sort((a, b) => keys[a] - keys[b]);
    return order.map((row) => experts[row]);
}

/**
 * Up to MAX_LEAF_ROWS neighbours, laid out for scanning. A leaf never changes: an edit builds a
 * new one. Rows run from the lowest starting price up, with the unpriced last.
 */
export class Leaf {
    constructor(unordered, rates) {
        const experts = byStartingPrice(unordered, rates);
        const ranges = experts.map((expert) => usdRange(expert, rates)).filter(Boolean);
        this.experts = new PackedExperts(experts);
        this.priceLow = column(Float64Array, ranges, (range) => range.low);
        this.priceHigh = column(Float64Array, ranges, (range) => range.high);
        this.lat = this.experts.lat;
        this.lng = this.experts.lng;
        this.y = column(Int32Array, this.lat, gridY);
        this.rating = column(Float64Array, experts, filteredRating);
        this.years = column(Uint8Array, experts, filteredYears);
        this.ratingKeys = column(Float64Array, experts, SORT_KEYS.rating);
        this.yearsKeys = column(Float64Array, experts, SORT_KEYS.years);
        this.lowestKeys = {
            rating: lowestOf(this.ratingKeys),
            years: lowestOf(this.yearsKeys),
            price: lowestOf(this.priceLow),
        };
        this.workWords = new WordIndex(this.experts.workWords);
        this.nameWords = new WordIndex(experts.map(nameWords));
        this.#markRows(experts);
        this.#measure(experts);
    }

    #markRows(experts) {
        const keys = new Set();
        for (const { categories } of experts) for (const key of categories) keys.add(key);
        this.categorySlots = new Map([...keys].map((key, at) => [key, SLOT.category + at]));
        const masks = createMasks(SLOT.category + keys.size);
        experts.forEach((expert, row) => {
            if (expert.lat !== null) addRow(masks, row, SLOT.onMap);
            if (expert.isGlobal) addRow(masks, row, SLOT.global);
            if (expert.verified) addRow(masks, row, SLOT.verified);
            for (const key of expert.categories) addRow(masks, row, this.categorySlots.get(key));
        });
        markSteps(masks, SLOT.rating, RATING_STEPS, this.rating);
        markSteps(masks, SLOT.years, YEARS_STEPS, this.years);
        this.masks = masks;
    }

    /** Sums up the rows that are on the map, and draws a circle that holds them all. */
    #measure(experts) {
        const whole = new Group(0, 0);
        experts.forEach(({ lat, lng }, row) => {
            if (lat !== null) whole.addPoint(lat, lng, gridX(lng), this.y[row]);
        });
        const { west, south, east, north } = whole;
        const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
        this.whole = whole;
        this.centre = centre;
        this.latStrips = new Strips(this.lat, south, north);
        this.lngStrips = new Strips(this.lng, west, east);
        // Along a meridian, then along the longest parallel: no shorter than the direct way.
        this.radiusKm =
            haversineKm(0, 0, (north - south) / 2, 0) + haversineKm(0, 0, 0, (east - west) / 2);
    }

    /** From a point to the middle of the leaf. Every row is within `radiusKm` of that middle. */
    distanceKm({ lat, lng }) {
        return haversineKm(lat, lng, this.centre.lat, this.centre.lng);
    }
}
