import assert from 'node:assert/strict';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { assertRefused, startServer } from '../../testing/server.js';
import { getPlace } from '../places/index.js';
import { fillSampleWorld } from './index.js';
import { findSamplesNear, isExpert } from './queries.js';

const KEY = 'key of this run';
const ULAANBAATAR = '2028462';

const { ctx, address, visitor, clientWith, signUp } = await startServer({}, { sampleKey: KEY });
// The tests run these jobs themselves.
await ctx.scheduler.stop();
await fillSampleWorld(ctx);

const signInAs = async (role) =>
    clientWith((await visitor.post('/auth/samples', { role, key: KEY })).accessToken);

const expertsNear = async (placeId, km = 20) =>
    (await findSamplesNear(ctx.db, getPlace(placeId), km)).filter(isExpert);

const keyGivenWith = (headers) =>
    new Promise((resolve) => get(`${address}/api/auth/samples`, { headers }, resolve))
        .then(json)
        .then(({ key }) => key);

test('a real server has no samples, no label and no one-tap sign-in', async () => {
    const real = await startServer({ sampleKey: KEY, SAMPLE_KEY: KEY });
    const { id } = await real.signUp({ at: getPlace(ULAANBAATAR) });
    assert.deepEqual(await real.ctx.db.selectFrom('users').select('id').execute(), [{ id }]);
    assert.equal((await real.visitor.get('/catalog')).isSample, undefined);
    const response = await real.visitor.send('POST', '/auth/samples', {
        body: { role: 'moderator', key: KEY },
    });
    assert.ok([401, 404].includes(response.status));
});

test('the sample world says that it is one', async () => {
    assert.equal((await visitor.get('/catalog')).isSample, true);
});

test('each one-tap account signs in with the key, and has a photo but no password', async () => {
    const { accounts } = await visitor.get('/auth/samples');
    assert.deepEqual(
        accounts.map(({ role }) => role),
        ['client', 'expert', 'poster', 'moderator'],
    );
    for (const { role, displayName } of accounts) {
        const person = await signInAs(role);
        const me = await person.get('/me');
        assert.deepEqual(
            [me.displayName, me.cityName, me.hasPassword, me.isModerator, me.profile.expertMode],
            [displayName, 'Nairobi', false, role === 'moderator', role === 'expert'],
        );
        assert.equal((await person.send('GET', `/media/${me.photoId}`)).status, 200);
    }
});

test('a wrong key opens nothing', async () => {
    await assertRefused(visitor.post('/auth/samples', { role: 'client', key: '' }), 'FORBIDDEN');
});

test('only a page opened on this machine is handed the key', async () => {
    assert.equal(await keyGivenWith({}), KEY);
    assert.equal(await keyGivenWith({ host: 'elsewhere.example' }), null);
    assert.equal(await keyGivenWith({ 'x-forwarded-for': '192.0.2.1' }), null);
});

test('each hub has hundreds of experts, with its own language and currency', async () => {
    const hubs = { 184745: 'en KES', 160263: 'sw TZS', 2232593: 'fr XAF', 2988507: 'fr EUR' };
    for (const [placeId, expected] of Object.entries(hubs)) {
        const experts = await expertsNear(placeId);
        assert.ok(experts.length >= 300);
        const found = experts.map(({ language, currency }) => `${language} ${currency}`);
        assert.deepEqual([...new Set(found)], [expected]);
    }
});

test('a town gets experts when the first visitor picks it, and only then', async () => {
    assert.deepEqual(await expertsNear(ULAANBAATAR), []);
    for (const person of [await signUp(), await signUp()]) {
        await person.put('/me/location', { mode: 'manual', placeId: ULAANBAATAR });
        assert.equal((await expertsNear(ULAANBAATAR)).length, 30);
    }
});

test('near an open app, experts go on and off the map and get their photos', async () => {
    const person = await signUp({ at: getPlace('186301') });
    await person.connect();
    const countNear = async (column) =>
        (await expertsNear('186301')).filter((expert) => expert[column]).length;
    const discoverable = await countNear('expertMode');
    await ctx.scheduler.run('samples-come-and-go');
    assert.equal(await countNear('expertMode'), discoverable - 1);
    await ctx.scheduler.run('samples-get-photos');
    assert.ok((await countNear('photoId')) >= 15);
});

test('starting again adds nothing twice', async () => {
    const added = [];
    await fillSampleWorld(ctx, (part) => added.push(part));
    assert.deepEqual(added, []);
});
