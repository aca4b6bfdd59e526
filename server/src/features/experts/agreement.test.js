import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortExperts } from '@expert-market/domain/expertOrder';
import { countFacets } from '@expert-market/domain/facets';
import { createMatcher } from '@expert-market/domain/filterRules';
import { MAX_MARKERS } from '@expert-market/domain/mapAnswer';
import { mercatorX, mercatorY, viewAround, worldSize } from '@expert-market/domain/mercator';
import { matchesWords, searchTerms, searchText } from '@expert-market/domain/wordSearch';
import fc from 'fast-check';
import { ExpertTree } from './mapIndex/expertTree.js';
import { rank } from './mapIndex/ranking.js';
import { Selection } from './mapIndex/selection.js';
import { toPin, toRecord } from './records.js';
import { findFacets, findMarkers, toMapAnswer } from './search.js';
import { isInBox, passesFilters } from './testing/bruteForce.js';
import * as random from './testing/randomExperts.js';
import { findWaysOut } from './waysOut.js';

const { RATES: rates, CATEGORIES: categories } = random;
const PHONE = { width: 390, height: 844 };

/** Built with other rates, then grown, edited and thinned, so that every way of changing is used. */
async function buildWorld() {
    const rows = fc.sample(random.expertRow, { seed: 1, numRuns: 6500 });
    const batches = [0, 1500].map((at) => rows.slice(at, at + 1500).map(toRecord));
    const tree = await ExpertTree.load(batches, { perUsd: { USD: 1, KES: 9 } });
    await tree.changeRates(rates, async () => {});
    const kept = new Map(rows.slice(0, 6000).map((row) => [row.id, row]));
    tree.apply(rows.slice(3000, 6000).map((row) => ({ after: toRecord(row) })));
    const edits = rows.slice(6000).map((row, at) => {
        const { id } = rows[at * 11];
        if (at % 2) kept.delete(id);
        else kept.set(id, { ...row, id });
        return { before: tree.find(id), after: kept.has(id) && toRecord(kept.get(id)) };
    });
    tree.apply(edits);
    const everyone = [...kept.values()].map((row) => ({
        ...toPin(toRecord(row)),
        isGlobal: row.globalVisible,
        work: searchText(...JSON.parse(row.titlesJson), row.serviceNames ?? ''),
        name: searchText(row.displayName),
    }));
    return { tree, everyone };
}

const { tree, everyone } = await buildWorld();
const blockedIds = new Set(everyone.filter((_, at) => at % 50 === 0).map(({ id }) => id));

const mapSearch = fc
    .tuple(random.view, random.filters)
    .map(([{ bbox, zoom }, filters]) => ({ bbox, filters: { ...filters, zoom }, blockedIds }));
const boardSearch = random.filters.map(({ distance, ...filters }) => ({ filters, blockedIds }));
const anySearch = fc.oneof({ weight: 4, arbitrary: mapSearch }, boardSearch);

function candidatesOf({ bbox, filters }) {
    const terms = searchTerms(filters.q);
    return everyone.filter(
        (expert) =>
            (bbox ? isInBox(bbox, expert) : expert.isGlobal) &&
            !blockedIds.has(expert.id) &&
            matchesWords(terms, expert.work, expert.name),
    );
}

const matchesOf = (search) =>
    candidatesOf(search).filter((expert) => passesFilters(expert, search.filters, rates));

const idsOf = (experts) => experts.map(({ id }) => id);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `check` gives whether its case had any substance, which a fair share must. */
function forAll(arbitrary, check, numRuns = 400) {
    let telling = 0;
    const property = fc.property(arbitrary, (value) => void (telling += check(value) ? 1 : 0));
    fc.assert(property, { seed: 7, numRuns });
    assert.ok(telling > numRuns / 10, `only ${telling} cases had matches`);
}

function pointsApart(a, b, zoom) {
    const across = Math.abs(mercatorX(a.lng) - mercatorX(b.lng));
    const down = Math.abs(mercatorY(a.lat) - mercatorY(b.lat));
    return Math.max(Math.min(across, 1 - across), down) * worldSize(zoom);
}

test('pins and clusters hold every match once, and nobody else', () => {
    forAll(mapSearch, (search) => {
        const matches = matchesOf(search);
        const { total, pins, clusters } = toMapAnswer(findMarkers(tree, search));
        assert.equal(total, matches.length);
        assert.equal(pins.length + sum(clusters.map(({ count }) => count)), total);
        assert.ok(pins.length + clusters.length <= MAX_MARKERS);
        assert.equal(new Set(idsOf([...pins, ...clusters])).size, pins.length + clusters.length);

        const pinned = new Set(idsOf(pins));
        const clustered = matches.filter(({ id }) => !pinned.has(id));
        assert.equal(clustered.length, total - pins.length);
        assert.ok(clustered.every((expert) => clusters.some(({ bbox }) => isInBox(bbox, expert))));
        for (const cluster of clusters) {
            const inside = clustered.filter((expert) => isInBox(cluster.bbox, expert));
            assert.ok(cluster.count >= 2 && inside.length >= cluster.count);
            assert.ok(isInBox(cluster.bbox, cluster));
        }
        return clusters.length > 0;
    });
});

test('markers never overlap on screen', () => {
    forAll(mapSearch, (search) => {
        const { zoom } = search.filters;
        if (zoom === undefined || zoom > 19) return false;
        const { experts, clusters } = findMarkers(tree, search);
        const markers = [...experts, ...clusters];
        markers.forEach((a, at) => {
            for (const b of markers.slice(0, at)) assert.ok(pointsApart(a, b, zoom) > 46);
        });
        return markers.length > 1;
    });
});

const phoneView = fc.tuple(random.point, fc.noBias(fc.integer({ min: 2, max: 18 })));
const phoneSearch = (centre, zoom) => ({
    bbox: viewAround(centre, zoom, PHONE),
    filters: { zoom, years: 12 },
    blockedIds,
});

test('on a phone, an expert with no neighbour close by is a pin', () => {
    forAll(
        phoneView,
        ([centre, zoom]) => {
            const search = phoneSearch(centre, zoom);
            const matches = matchesOf(search);
            const pinned = idsOf(findMarkers(tree, search).experts);
            const alone = matches.filter((a) =>
                matches.every((b) => a === b || pointsApart(a, b, zoom) > 128),
            );
            for (const { id } of alone) assert.ok(pinned.includes(id));
            return alone.length > 0;
        },
        200,
    );
});

test('markers away from the edges keep their id, place and count while panning', () => {
    forAll(
        phoneView,
        ([centre, zoom]) => {
            const moved = {
                ...centre,
                lng: centre.lng - (Math.sign(centre.lng) * 20 * 360) / worldSize(zoom),
            };
            const [before, after] = [centre, moved].map((at) => {
                const search = {
                    ...phoneSearch(at, zoom),
                    bbox: viewAround(at, zoom, { width: 640, height: 640 }),
                };
                const { pins, clusters } = toMapAnswer(findMarkers(tree, search));
                return [...pins, ...clusters].filter(
                    (marker) => pointsApart(marker, centre, zoom) < 100,
                );
            });
            assert.deepEqual(after, before);
            return before.length > 0;
        },
        200,
    );
});

test('the offline filter keeps exactly the matches', () => {
    forAll(mapSearch, (search) => {
        const kept = candidatesOf(search).filter(createMatcher(search.filters, rates));
        assert.deepEqual(idsOf(kept), idsOf(matchesOf(search)));
        return kept.length > 0;
    });
});

test('each facet counts what choosing it would give, online and offline', () => {
    forAll(
        anySearch,
        (search) => {
            const { filters } = search;
            const candidates = candidatesOf(search);
            const countWith = (patch) => {
                const patched = { ...filters, ...patch };
                return candidates.filter((expert) => passesFilters(expert, patched, rates)).length;
            };
            const facets = findFacets(tree, search, { categories });
            assert.deepEqual(facets, countFacets(candidates, filters, { rates, categories }));
            assert.equal(facets.total, countWith({}));
            assert.equal(facets.verified, countWith({ verified: true }));
            for (const key of ['trades', 'added_29']) {
                assert.equal(facets.categories[key], countWith({ category: [key] }));
            }
            for (const { min, count } of facets.ratings)
                assert.equal(count, countWith({ ratingMin: min }));
            for (const { min, count } of facets.years)
                assert.equal(count, countWith({ years: min }));
            assert.equal(
                sum(facets.price.counts) + facets.price.unpriced,
                countWith({ priceMin: null, priceMax: null }),
            );
            return facets.total > 0;
        },
        200,
    );
});

test('the pages of a list hold every match once, in order', () => {
    const sorts = fc.constantFrom('distance', 'rating', 'price', 'years');
    forAll(fc.tuple(anySearch, sorts), ([search, sort]) => {
        if (!search.bbox && sort === 'distance') return false;
        const { filters } = search;
        const expected = sortExperts(matchesOf(search), sort, { ...filters, rates });
        const listed = [];
        const size = Math.ceil((expected.length + 1) / 4);
        for (let after, page = 0; page < 5; page++) {
            const { total, entries } = rank(new Selection(tree, search), {
                sort,
                from: filters,
                after,
                size,
            });
            assert.equal(total, expected.length);
            listed.push(...entries.map(({ expert }) => expert));
            if (entries.length > 0) after = [entries.at(-1).key, listed.at(-1).id];
        }
        assert.deepEqual(idsOf(listed), idsOf(expected));
        return listed.length > 4;
    });
});

test('each way out gives the count that it promises, and one exists if anyone could match', () => {
    forAll(anySearch, (search) => {
        const ways = findWaysOut(tree, search);
        if (matchesOf(search).length > 0) return assert.deepEqual(ways, []);
        for (const { patch, bbox, count } of ways) {
            const taken = { bbox: bbox ?? search.bbox, filters: { ...search.filters, ...patch } };
            assert.ok(count > 0);
            assert.equal(count, matchesOf(taken).length);
        }
        const unfiltered = { bbox: search.bbox, filters: {} };
        const anywhere = {
            bbox: search.bbox && [-180, -90, 180, 90],
            filters: { ...search.filters, distance: null },
        };
        assert.equal(
            ways.length > 0,
            [unfiltered, anywhere].some((wider) => matchesOf(wider).length > 0),
        );
        return ways.length > 0;
    });
});
