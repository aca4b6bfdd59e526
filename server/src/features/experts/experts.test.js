import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toQuery } from '@expert-market/domain/filterQuery';
import { canSplit } from '@expert-market/domain/mapAnswer';
import { buildApp } from '../../app.js';
import { readConfig } from '../../platform/config.js';
import { writeStoredValue } from '../../platform/storedValues.js';
import { markChanged, transaction } from '../../platform/transaction.js';
import { assertRefused, startServer } from '../../testing/server.js';
import { CATALOG_SUBJECT } from '../catalog/index.js';
import { directWrites, freshArea } from './testing/people.js';

const server = await startServer();
const { setProfile, setUser, addService, block } = directWrites(server.ctx);

const addExpert = (name, at, profile) =>
    server.signUp({ name, at, expertMode: true, profile: { exactPin: true, ...profile } });

async function namesFor(viewer, query, path = '/experts/list') {
    const { items } = await viewer.get(path, query);
    return items.map((card) => card.displayName);
}

test('Expert Mode puts a bare profile on the map, for its owner too, and takes it off', async () => {
    const { centre, view } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const expert = await server.signUp({ name: 'Amina', at: centre });
    assert.equal((await viewer.get('/experts', view)).total, 0);

    await expert.put('/me/expert-mode', { on: true });
    const { publicPoint } = await expert.get('/me');
    const answer = await viewer.get('/experts', view);
    assert.deepEqual(answer, {
        total: 1,
        clusters: [],
        pins: [
            {
                id: expert.id,
                ...publicPoint,
                precision: 'area',
                displayName: 'Amina',
                title: null,
                categories: [],
                verified: false,
                ratingAvg: null,
                ratingCount: 0,
                yearsExperience: null,
                priceMin: null,
                priceMax: null,
                currency: null,
            },
        ],
    });
    assert.deepEqual(await expert.get('/experts', view), answer);

    await expert.put('/me/expert-mode', { on: false });
    assert.equal((await viewer.get('/experts', view)).total, 0);
    await assertRefused(viewer.get(`/experts/${expert.id}`), 'NOT_FOUND');
});

test('filters compare what is shown, with inclusive bounds', async () => {
    const { centre, view, north } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const near = await addExpert('Near', north(2.04), {
        yearsExperience: 8,
        priceMin: 0,
        priceMax: 0,
        currency: 'KES',
        categories: ['trades'],
    });
    const far = await addExpert('Far', north(2.06), {
        yearsExperience: 2,
        priceMin: 50,
        currency: 'EUR',
        categories: ['legal'],
    });
    await addExpert('New', north(3));
    await setProfile(near.id, { ratingAvg: 4.45, ratingCount: 20 });
    await setProfile(far.id, { ratingAvg: 4.44, ratingCount: 9, verified: true });

    for (const [filters, names] of [
        [{}, ['Near', 'Far', 'New']],
        [{ years: 5 }, ['Near']],
        [{ years: 0 }, ['Near', 'Far', 'New']],
        [{ distance: 2 }, ['Near']],
        [{ distance: 1, ...north(3) }, ['New', 'Far', 'Near']],
        [{ ratingMin: 4.5 }, ['Near']],
        [{ ratingMin: 1 }, ['Near', 'Far']],
        [{ category: 'trades,legal' }, ['Near', 'Far']],
        [{ category: 'trades,legal', verified: true }, ['Far']],
        [{ priceMax: 0 }, ['Near']],
        [{ priceMax: 0, unpriced: true }, ['Near', 'New']],
        [{ priceMin: 1, priceMax: 50, currency: 'EUR' }, ['Far']],
        [{ priceMin: 1, priceMax: 50, currency: 'KES' }, []],
        [{ priceMin: 1e9, currency: 'KES' }, ['Far']],
        [{ sort: 'rating' }, ['Near', 'Far', 'New']],
        [{ sort: 'price' }, ['Near', 'Far', 'New']],
        [{ sort: 'years' }, ['Near', 'Far', 'New']],
    ]) {
        assert.deepEqual(
            await namesFor(viewer, { ...view, ...filters }),
            names,
            JSON.stringify(filters),
        );
    }
    assert.equal((await viewer.get(`/experts/${far.id}`)).distanceKm, 2.1);
});

test("a price filter is in the viewer's currency unless it names one", async () => {
    const viewer = await server.signUp({ at: { lat: -1.286, lng: 36.817 } });
    const { price } = await viewer.get('/experts/facets', freshArea().view);
    assert.equal(price.currency, 'KES');
    assert.deepEqual(price.edges.slice(0, 4), [0, 100, 150, 200]);
});

test('words find names, titles and services in any of the three languages', async () => {
    const { centre, view } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const juma = await addExpert('Juma Mwangi', centre, { titles: ['Handyman', 'Fundi wa umeme'] });
    await addExpert('Éloïse', centre, { titles: ['C++ developer'] });
    await addService(juma.id, 'Geyser installation');
    for (const q of ['électricien', 'MWANG', 'geyser', 'juma electrician']) {
        assert.deepEqual(await namesFor(viewer, { ...view, q }), ['Juma Mwangi'], q);
    }
    assert.deepEqual(await namesFor(viewer, { ...view, q: 'eloise c++' }), ['Éloïse']);
});

test('a crowd at one point is a cluster that cannot split, and its bbox lists it page by page', async () => {
    const { centre, view } = freshArea();
    const crowd = await Promise.all(Array.from({ length: 23 }, () => addExpert('Crowd', centre)));
    const [viewer] = crowd;
    const { clusters } = await viewer.get('/experts', { ...view, zoom: 19 });
    assert.deepEqual(
        clusters.map(({ count }) => count),
        [23],
    );
    assert.equal(canSplit(clusters[0]), false);

    const query = { bbox: clusters[0].bbox.join() };
    const first = await viewer.get('/experts/list', query);
    await setProfile(first.items[0].id, { expertMode: false });
    const second = await viewer.get('/experts/list', { ...query, page: first.nextPage });
    const listed = [...first.items, ...second.items].map(({ id }) => id);
    assert.deepEqual(listed, crowd.map(({ id }) => id).sort());
    assert.equal(second.nextPage, null);
});

test('an empty result offers counted ways out', async () => {
    const { centre, view, north } = freshArea();
    const viewer = await server.signUp({ at: centre });
    await addExpert('Unpriced', north(1));
    await addExpert('Further', north(12), { priceMin: 10, currency: 'USD' });
    const filters = { distance: 5, priceMax: 20, currency: 'USD' };
    const { items } = await viewer.get('/experts/ways-out', { ...view, ...filters });
    assert.deepEqual(
        items.map(({ patch, bbox, ...shown }) => shown),
        [
            { kind: 'distance', km: 15, count: 1 },
            { kind: 'unpriced', count: 1 },
            { kind: 'drop', criterion: 'price', count: 1 },
            { kind: 'nearest', distanceKm: 12, from: 'viewer', count: 1 },
        ],
    );
    for (const { patch, bbox, count } of items) {
        const taken = toQuery({ ...filters, ...patch, bbox: bbox ?? view.bbox });
        assert.equal((await viewer.get('/experts', taken)).total, count);
    }
});

test('Experts Global lists whoever chose it, anywhere, without placing those who are off the map', async () => {
    const viewer = await server.signUp({ at: freshArea().centre });
    const profile = { globalVisible: true, titles: ['Plombier'] };
    const abroad = await server.signUp({
        name: 'Abroad',
        at: { lat: 48.85, lng: 2.35 },
        profile: { ...profile, yearsExperience: 9 },
    });
    await server.signUp({ name: 'Nowhere', profile: { ...profile, yearsExperience: 3 } });
    await addExpert('Local only', freshArea().centre, { titles: ['Plombier'] });

    const query = { q: 'plumber', distance: 1, sort: 'years' };
    const { items } = await viewer.get('/boards/expertsGlobal', query);
    assert.deepEqual(
        items.map(({ displayName, countryCode, lat, distanceKm }) => [
            displayName,
            countryCode,
            lat,
            distanceKm,
        ]),
        [
            ['Abroad', 'FR', null, null],
            ['Nowhere', null, null, null],
        ],
    );
    assert.equal((await viewer.get('/boards/expertsGlobal/facets', { years: 5 })).total, 1);
    const ways = await viewer.get('/boards/expertsGlobal/ways-out', { years: 20 });
    assert.deepEqual(
        ways.items.map(({ criterion, count }) => [criterion, count]),
        [['years', 2]],
    );
    assert.equal((await viewer.get('/experts', { bbox: '-1,-1,3,49' })).total, 0);

    await block(abroad.id, viewer.id);
    assert.deepEqual(await namesFor(viewer, query, '/boards/expertsGlobal'), ['Nowhere']);
});

test('the blocked, hidden, suspended and deleted are in no answer', async () => {
    const { centre, view } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const now = new Date().toISOString();
    for (const remove of [
        (id) => block(viewer.id, id),
        (id) => block(id, viewer.id),
        ...['hiddenAt', 'suspendedAt', 'deletedAt'].map((at) => (id) => setUser(id, { [at]: now })),
    ]) {
        const { id } = await addExpert('Leaving', centre);
        assert.equal((await viewer.get(`/experts/${id}`)).displayName, 'Leaving');
        await remove(id);
        for (const path of ['/experts', '/experts/list', '/experts/facets']) {
            assert.equal((await viewer.get(path, view)).total, 0);
        }
        await assertRefused(viewer.get(`/experts/${id}`), 'NOT_FOUND');
    }
});

test('bad queries are refused by field, never clamped', async () => {
    const viewer = await server.signUp();
    const bbox = '0,0,1,1';
    for (const [query, fields] of [
        [{}, { bbox: 'REQUIRED' }],
        ...['0,0,1', '0,,1,1', '0,2,1,1', '0,0,181,1', 'a,b,c,d'].map((bad) => [
            { bbox: bad },
            { bbox: 'INVALID' },
        ]),
        [{ bbox, distance: 201 }, { distance: 'TOO_BIG:200' }],
        [{ bbox, distance: 5 }, { distance: 'LOCATION_NEEDED' }],
        [{ bbox, sort: 'distance' }, { sort: 'LOCATION_NEEDED' }],
        [{ bbox, priceMin: 2, priceMax: 1 }, { priceMin: 'MIN_ABOVE_MAX' }],
        [{ bbox, category: 'astrology' }, { category: 'UNKNOWN_CATEGORY' }],
        [{ bbox, currency: 'ZZZ' }, { currency: 'UNKNOWN_CURRENCY' }],
        [{ bbox, page: 'x' }, { page: 'INVALID' }],
    ]) {
        await assertRefused(viewer.get('/experts/list', query), 'INVALID_INPUT', fields);
    }
    await assertRefused(viewer.get('/experts', { bbox, zoom: 25 }), 'INVALID_INPUT');
    await assertRefused(server.visitor.get('/experts', { bbox }), 'UNAUTHORIZED');
});

test('a second server loads the same map from the database', async (t) => {
    const { centre, view } = freshArea();
    const expert = await addExpert('Kept', centre, { titles: ['Tailor'], priceMax: 30 });
    await addService(expert.id, 'Wedding suits');
    const second = await buildApp(readConfig(server.env));
    t.after(() => second.close());
    const query = { ...view, q: 'wedding' };
    const headers = { authorization: `Bearer ${expert.accessToken}` };
    const loaded = (await second.inject({ url: '/api/experts', query, headers })).json();
    assert.equal(loaded.total, 1);
    assert.deepEqual(loaded, await expert.get('/experts', query));
});

test("the operator's new rates reach the price filter", async () => {
    const { centre, view } = freshArea();
    const expert = await addExpert('Priced', centre, { priceMin: 1000, currency: 'KES' });
    const query = { ...view, priceMax: 5, currency: 'USD' };
    assert.deepEqual(await namesFor(expert, query), []);
    const { rates } = server.ctx.catalog;
    await transaction(server.ctx, async (trx) => {
        await writeStoredValue(trx, 'rates', { ...rates, perUsd: { ...rates.perUsd, KES: 200 } });
        markChanged(trx, CATALOG_SUBJECT);
    });
    assert.deepEqual(await namesFor(expert, query), ['Priced']);
});
