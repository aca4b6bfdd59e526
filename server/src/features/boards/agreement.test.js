// The boards against the domain's own predicate, applied to every listing one by one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toQuery } from '@expert-market/domain/filterQuery';
import { createMatcher } from '@expert-market/domain/filterRules';
import { shownDistanceKm } from '@expert-market/domain/geo';
import { matchesWords, searchTerms, searchText } from '@expert-market/domain/wordSearch';
import fc from 'fast-check';
import { postItem, postJob, readAllPages } from '../../testing/listings.js';
import { NAIROBI, startServer } from '../../testing/server.js';
import { citiesAbove } from '../places/index.js';
import { Board } from './board.js';
import { sievesOf } from './selection.js';
import { WordSlots } from './wordSlots.js';

const WORDS = `Électricien electrician umeme fundi wa mabomba PLUMBER plomberie vet veteran
    vétérinaire C++ c# café cafe Œuvre oeuf 100% a_b o'clock de la 東京 𐐨𐐩 peintre`.split(/\s+/);
const phrase = (maxLength) =>
    fc
        .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength })
        .map((words) => words.join(' '));
const typed = fc
    .tuple(phrase(2), fc.integer({ min: 1, max: 20 }))
    .map(([words, length]) => [...words].slice(0, length).join(''));

test('the word index finds what matchesWords does, as texts come and go', () => {
    const texts = fc.array(fc.tuple(phrase(6), fc.boolean()), { minLength: 10, maxLength: 40 });
    fc.assert(
        fc.property(texts, typed, (listings, query) => {
            const index = new WordSlots();
            const filed = listings.map(([words, stays]) => {
                const text = searchText(words);
                return { text, stays, slot: index.add(text) };
            });
            filed.forEach(({ text, slot, stays }) => stays || index.remove(text, slot));
            const terms = searchTerms(query);
            const isFound = index.search(terms);
            for (const { text, slot, stays } of filed) {
                assert.equal(isFound(slot), matchesWords(terms, stays ? text : ''));
            }
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('a long board keeps its order and finds the same words, as listings come and go', () => {
    const rates = { perUsd: { USD: 1 } };
    const board = new Board();
    board.setRates(rates);
    const drawn = fc.sample(fc.tuple(phrase(3), fc.nat(9)), { seed: 4, numRuns: 900 });
    const rows = drawn.map(([title, day], at) => ({
        ...{ id: String(1000 + at), createdAt: `2026-01-1${day}`, title, description: '' },
        ...{ ownerId: 'owner', category: 'trades', priceMin: null, priceMax: null },
    }));
    rows.forEach((row) => board.add(row));
    rows.slice(0, 400).forEach(({ id }) => board.remove(id));
    rows.slice(200, 400).forEach((row) => board.add(row));
    const keyOf = ({ createdAt, id }) => `${createdAt} ${id}`;
    fc.assert(
        fc.property(typed, (q) => {
            const expected = rows
                .slice(200)
                .filter(({ title }) => matchesWords(searchTerms(q), searchText(title)));
            const found = board.newest(sievesOf(board, { q }, rates), Infinity);
            assert.deepEqual(found.map(keyOf), expected.map(keyOf).sort().reverse());
        }),
        { seed: 5, numRuns: 100 },
    );
});

const { ctx, signUp } = await startServer();
const towns = citiesAbove(20_000).filter((town) => shownDistanceKm(NAIROBI, town) < 120);
const category = fc.constantFrom('trades', 'legal', 'design');
const currency = fc.constantFrom('KES', 'USD', 'EUR');
const price = fc.option(fc.constantFrom(0, 1, 10, 99.99, 100, 1500, 13_000), { freq: 3 });
const range = fc.tuple(price, price).filter(([min, max]) => max === null || min <= max);
const listing = fc.record({
    title: phrase(2),
    description: phrase(5),
    category,
    currency,
    range,
    town: fc.nat(towns.length - 1),
});

const sellers = [];
for (const { lat, lng } of towns.slice(0, 8)) sellers.push(await signUp({ at: { lat, lng } }));
const posted = { jobs: [], items: [] };
for (const {
    range: [min, max],
    town,
    ...fields
} of fc.sample(listing, { seed: 2, numRuns: 60 })) {
    const seller = sellers[town % sellers.length];
    const job = await postJob(seller, {
        ...fields,
        payMin: min,
        payMax: max,
        placeId: towns[town].id,
    });
    const item = await postItem(seller, { ...fields, price: min });
    const text = searchText(fields.title, fields.description);
    const common = { categories: [fields.category], priceMin: min };
    posted.jobs.push({ ...job, ...common, priceMax: max, text: text + searchText(job.cityName) });
    posted.items.push({ ...item, ...common, priceMax: min, text });
}

const shift = fc.double({ min: -0.3, max: 0.3, noNaN: true });
const point = fc.tuple(shift, shift).map(([north, east]) => ({
    lat: NAIROBI.lat + 0.001 + north,
    lng: NAIROBI.lng + east,
}));
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const request = fc.record({
    point,
    currency,
    category: sometimes(fc.uniqueArray(category)),
    range: sometimes(range),
    unpriced: fc.boolean(),
    q: sometimes(typed),
    // The distance asked for is that of some listing, or a step less: the edge is what can go wrong.
    edge: sometimes(fc.tuple(fc.nat(59), fc.constantFrom(0, 0.1))),
});

for (const [board, listings] of [
    ['jobsLocal', posted.jobs],
    ['jobsGlobal', posted.jobs],
    ['showcase', posted.items],
]) {
    test(`${board} lists exactly what the domain's predicate passes`, async () => {
        let listed = 0;
        async function agrees({ point: from, range: asked, edge, ...rest }) {
            const distance =
                edge && Math.max(1, shownDistanceKm(from, listings[edge[0]]) - edge[1]);
            const filters = {
                ...rest,
                ...from,
                priceMin: asked?.[0],
                priceMax: asked?.[1],
                distance,
            };
            const applied = board === 'jobsGlobal' ? { ...filters, distance: null } : filters;
            const expected = listings
                .filter(createMatcher(applied, ctx.catalog.rates))
                .filter(({ text }) => matchesWords(searchTerms(filters.q), text))
                .filter((job) => board !== 'jobsLocal' || shownDistanceKm(from, job) <= 50);
            const found = await readAllPages(sellers[0], `/boards/${board}`, toQuery(filters));
            const idsOf = (list) => list.map(({ id }) => id).sort();
            assert.deepEqual(idsOf(found), idsOf(expected));
            listed += found.length;
        }
        await fc.assert(fc.asyncProperty(request, agrees), { seed: 3, numRuns: 150 });
        assert.ok(listed > 500);
    });
}
