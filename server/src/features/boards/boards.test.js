import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeStoredValue } from '../../platform/storedValues.js';
import { markChanged, transaction } from '../../platform/transaction.js';
import {
    PLACE_IDS,
    flagPerson,
    isOnBoard,
    postItem,
    postJob,
    readAllPages,
} from '../../testing/listings.js';
import { NAIROBI, assertRefused, eventually, startServer } from '../../testing/server.js';
import { CATALOG_SUBJECT } from '../catalog/index.js';
import { getPlace } from '../places/index.js';

const { ctx, env, signUp } = await startServer();
const poster = await signUp({ at: NAIROBI });
const reader = await signUp({ at: NAIROBI });

test('pages have no repeats or gaps while jobs come, change and go', async () => {
    const post = () => postJob(poster, { title: 'Paged' });
    const jobs = await Promise.all(Array.from({ length: 45 }, post));
    const first = await reader.get('/boards/jobsGlobal', { q: 'paged' });
    const unseen = jobs.find((job) => !first.items.some(({ id }) => id === job.id));
    await post();
    await poster.patch(`/jobs/${unseen.id}`, { payMin: 5 });
    await poster.delete(`/jobs/${first.items.at(-1).id}`);

    const query = { q: 'paged', page: first.nextPage };
    const all = [...first.items, ...(await readAllPages(reader, '/boards/jobsGlobal', query))];
    const positions = (list) => list.map(({ createdAt, id }) => createdAt + id);
    assert.deepEqual(positions(all), positions(jobs).sort().reverse());
});

test('Jobs Local has what is near or in the same city; Jobs Global has every scope', async () => {
    const job = await postJob(poster, { placeId: PLACE_IDS.mombasa, scope: 'local', remote: true });
    assert.equal(await isOnBoard(reader, 'jobsLocal', job), false);
    assert.equal(await isOnBoard(reader, 'jobsLocal', job, { distance: 200 }), false);
    assert.equal(await isOnBoard(reader, 'jobsGlobal', job, { distance: 1, ratingMin: 5 }), true);
    const { lat, lng } = getPlace(PLACE_IDS.mombasa);
    assert.equal(await isOnBoard(reader, 'jobsLocal', job, { lat, lng }), true);

    const nomad = await signUp({ at: { lat: 23, lng: 12 } });
    const farButOwnCity = await postJob(poster, { placeId: (await nomad.get('/me')).placeId });
    const [card] = (await nomad.get('/boards/jobsLocal')).items;
    assert.deepEqual([card.id, card.distanceKm > 50], [farButOwnCity.id, true]);
    assert.equal(await isOnBoard(nomad, 'jobsLocal', farButOwnCity, { distance: 20 }), false);
});

test('bad requests are refused, and a board asks for a location only if it needs one', async () => {
    const nowhere = await signUp();
    await assertRefused(nowhere.get('/boards/jobsLocal'), 'INVALID_INPUT', {
        lat: 'LOCATION_NEEDED',
    });
    assert.equal(
        (await nowhere.get('/boards/jobsGlobal', { distance: 5 })).items[0].distanceKm,
        null,
    );
    for (const query of [{ page: 'x' }, { category: 'alchemy' }, { priceMin: 2, priceMax: 1 }]) {
        await assertRefused(reader.get('/boards/showcase', query), 'INVALID_INPUT');
    }
});

test('a suspended owner’s listings leave the boards, and come back', async () => {
    const owner = await signUp({ at: NAIROBI });
    const [job, item] = [await postJob(owner), await postItem(owner)];
    const sightings = async () => [
        await isOnBoard(reader, 'jobsLocal', job),
        await isOnBoard(reader, 'showcase', item),
    ];
    await flagPerson(ctx, owner, 'suspendedAt');
    assert.deepEqual(await sightings(), [false, false]);
    await flagPerson(ctx, owner, 'suspendedAt', null);
    assert.deepEqual(await sightings(), [true, true]);
});

test('new exchange rates apply at once', async () => {
    const job = await postJob(poster, { payMin: 100, payMax: 100, currency: 'EUR' });
    const query = { priceMin: 190, priceMax: 210, currency: 'USD' };
    assert.equal(await isOnBoard(reader, 'jobsGlobal', job, query), false);
    const { rates } = ctx.catalog;
    await transaction(ctx, async (trx) => {
        await writeStoredValue(trx, 'rates', { ...rates, perUsd: { ...rates.perUsd, EUR: 0.5 } });
        markChanged(trx, CATALOG_SUBJECT);
    });
    assert.equal(await isOnBoard(reader, 'jobsGlobal', job, query), true);
});

test('a second server loads the same boards, and follows the first', async () => {
    const elsewhere = (await startServer(env)).clientWith(reader.accessToken);
    const assertSame = async () => {
        for (const path of ['/boards/jobsGlobal', '/boards/showcase']) {
            assert.deepEqual(await readAllPages(elsewhere, path), await readAllPages(reader, path));
        }
    };
    await assertSame();
    await postJob(poster);
    await postItem(poster);
    await eventually(assertSame);
});
