import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createClient, signUpAt } from '../testing/client.js';
import { createDataStore } from '../testing/dataStore.js';
import { assertRefused, eventually, startServer } from '../testing/server.js';
import { spawnServer } from '../testing/serverProcess.js';
import { readConfig } from './config.js';
import { createOnce, markChanged, transaction } from './transaction.js';

const server = await startServer();

test('accounts, profiles and tokens survive kill -9', async (t) => {
    const store = await createDataStore();
    t.after(store.remove);
    const first = await spawnServer(store.settings);
    const person = await signUpAt(first.address, {
        profile: { titles: ['Plumber'] },
        expertMode: true,
    });
    await first.stop('SIGKILL');

    const second = await spawnServer(store.settings);
    const { profile } = await createClient(second.address, person.accessToken).get('/me');
    assert.equal(await second.stop(), 0);
    assert.deepEqual([profile.titles, profile.expertMode], [['Plumber'], true]);
});

test('the change log misses nothing under concurrent writers', async () => {
    const seen = new Set();
    await server.ctx.changes.follow((subjects) => subjects.forEach((subject) => seen.add(subject)));
    const write = (_, index) =>
        transaction(server.ctx, async (trx) => markChanged(trx, `subject ${index}`));
    await Promise.all(Array.from({ length: 200 }, write));
    assert.equal(seen.size, 200);
});

test('a write repeated under one key happens once, also at the same instant', async () => {
    const request = {
        viewer: await server.signUp(),
        url: '/things',
        headers: { 'idempotency-key': 'k' },
    };
    let writes = 0;
    const create = () => createOnce(server.ctx, request, async () => ({ number: ++writes }));
    assert.deepEqual(await Promise.all([create(), create()]), [{ number: 1 }, { number: 1 }]);
});

test('a socket is dropped when its token expires', async () => {
    const brief = await startServer({ ACCESS_TOKEN_SECONDS: '3' });
    const socket = await (await brief.signUp()).connect();
    assert.equal((await once(socket, 'disconnect'))[0], 'io server disconnect');
});

test('a sign-out in the middle of a handshake still ends that socket', async (t) => {
    const { ctx, signUp } = server;
    const person = await signUp();
    const { find } = ctx.viewers;
    const finding = t.mock.method(ctx.viewers, 'find', async (claims) => {
        finding.mock.restore();
        const viewer = await find(claims);
        await person.post('/auth/logout', { refreshToken: person.refreshToken });
        return viewer;
    });
    const socket = await person.connect();
    await eventually(() => assert.ok(socket.disconnected));
});

test('when events may be lost, the link under every socket is closed', async () => {
    const person = await server.signUp();
    const sockets = await Promise.all(Array.from({ length: 50 }, person.connect));
    const endings = sockets.map(async (socket) => (await once(socket, 'disconnect'))[0]);
    server.ctx.realtime.reportGap();
    // Socket.IO reconnects by itself after this reason, and not after "io server disconnect".
    assert.deepEqual(new Set(await Promise.all(endings)), new Set(['transport close']));
});

test('malformed, oversize and unknown requests get a code', async () => {
    const person = await server.signUp();
    await assertRefused(person.patch('/me', [1]), 'INVALID_INPUT');
    await assertRefused(
        person.patch('/me', { displayName: 'x'.repeat(200_000) }),
        'REQUEST_TOO_LARGE',
    );
    await assertRefused(person.get('/nothing'), 'NOT_FOUND');
    await assertRefused(person.get('/%zz'), 'INVALID_INPUT');
    assert.deepEqual(await (await person.connect()).emitWithAck('nothing'), { code: 'NOT_FOUND' });
});

test('logs hold neither coordinates nor tokens', async () => {
    let written = '';
    const logDestination = { write: (line) => (written += line) };
    const person = await (await startServer({ LOG_LEVEL: 'debug' }, { logDestination })).signUp();
    await person.get('/me', { lat: '-1.28612', lng: '36.81734' });
    assert.match(written, /\/api\/me/);
    assert.ok(!written.includes('36.81734') && !written.includes(person.accessToken));
});

test('the OpenAPI document describes requests from their schemas', async () => {
    const { paths } = await server.visitor.get('/openapi.json');
    const { schema } = paths['/api/me/profile'].patch.requestBody.content['application/json'];
    assert.equal(schema.properties.titles.maxItems, 5);
    assert.deepEqual(paths['/api/auth/login'].post.security, []);
    assert.equal(paths['/api/me'].get.security, undefined);
    assert.deepEqual(Object.keys(paths['/api/me'].get.responses), ['200', '4XX']);
    assert.equal(paths['/api/me'].delete.responses[200], undefined);
});

test('a bad setting is named', () => {
    assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT: .*expected number/);
});
