import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_CATEGORIES } from '@expert-market/domain/categories';
import { toQuery } from '@expert-market/domain/filterQuery';
import { applyPinUpdate } from '@expert-market/domain/mapAnswer';
import fc from 'fast-check';
import { eventually, startServer } from '../../testing/server.js';
import { directWrites, freshArea } from './testing/people.js';
import * as random from './testing/randomExperts.js';

const server = await startServer();
const writes = directWrites(server.ctx);

const byId = (a, b) => a.id.localeCompare(b.id);
const inOrder = ({ total, pins, clusters }) => ({
    total,
    pins: pins.toSorted(byId),
    clusters: clusters.toSorted(byId),
});

let lastWatchId = 0;

/** Watches as the app does. `isCurrent` waits until what it holds equals a fresh fetch. */
async function watchAs(viewer, query, socket) {
    const watchId = `watch-${++lastWatchId}`;
    const first = await socket.emitWithAck('map:watch', { ...query, watchId });
    const updates = () =>
        socket.received('pin:update').filter((update) => update.watchId === watchId);
    const held = () => inOrder(updates().reduce(applyPinUpdate, first));
    async function isCurrent() {
        const fresh = inOrder(await viewer.get('/experts', query));
        await eventually(() => assert.deepEqual(held(), fresh));
        return fresh;
    }
    return { updates, isCurrent };
}

test("a watch's answer plus its updates equals a fresh fetch, whatever happens", async () => {
    const { centre, north } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const experts = await Promise.all(
        Array.from({ length: 10 }, (_, at) =>
            server.signUp({ at: north(at / 3), expertMode: true }),
        ),
    );
    const expert = fc.constantFrom(...experts);
    const place = fc.noBias(fc.integer({ min: -30, max: 30 })).map((step) => north(step / 5));
    const mostly = fc.constantFrom(true, true, false);
    const query = fc
        .tuple(
            fc.constantFrom(9, 12, 14.5),
            fc.oneof(
                fc.constant({}),
                fc.constant({ distance: 3 }),
                random.filtersNear([centre], BUILT_IN_CATEGORIES.slice(0, 5)),
            ),
        )
        .map(([zoom, filters]) =>
            toQuery({
                ...filters,
                zoom,
                bbox: [centre.lng - 0.05, 9.96, centre.lng + 0.05, 10.04],
            }),
        );

    let socket = await viewer.connect();
    let watch = await watchAs(viewer, { bbox: '0,0,1,1' }, socket);
    const now = new Date().toISOString();
    const step = (arbitraries, act) =>
        fc.tuple(...arbitraries).map((values) => () => act(...values));
    const anyStep = fc.oneof(
        step([expert, mostly], (who, on) => who.put('/me/expert-mode', { on })),
        step([expert, place], (who, at) => who.put('/me/location', { mode: 'gps', ...at })),
        step([expert, random.profile], (who, profile) => who.patch('/me/profile', profile)),
        step([expert, fc.constantFrom('Amina', 'Tom Baker')], (who, displayName) =>
            who.patch('/me', { displayName }),
        ),
        step([expert], ({ id }) => writes.addService(id, 'Plumbing')),
        step([expert, fc.integer({ min: 1, max: 5 }), mostly], ({ id }, ratingAvg, verified) =>
            writes.setProfile(id, { ratingAvg, ratingCount: 1, verified }),
        ),
        step([expert, mostly], ({ id }, isShown) =>
            writes.setUser(id, { hiddenAt: isShown ? null : now }),
        ),
        step([expert, mostly], ({ id }, isShown) =>
            (isShown ? writes.unblock : writes.block)(id, viewer.id),
        ),
        step([place], (at) => viewer.put('/me/location', { mode: 'gps', ...at })),
        step([query, mostly], async (next, staysConnected) => {
            if (!staysConnected) {
                socket.close();
                socket = await viewer.connect();
            }
            watch = await watchAs(viewer, next, socket);
        }),
    );

    let updated = 0;
    for (const steps of fc.sample(fc.array(anyStep, { minLength: 1, maxLength: 6 }), {
        seed: 3,
        numRuns: 80,
    })) {
        for (const act of steps) await act();
        await watch.isCurrent();
        if (watch.updates().length > 0) updated += 1;
    }
    assert.ok(updated > 20, `only ${updated} runs had updates`);
});

async function watchedPair(query = {}) {
    const { centre, view, north } = freshArea();
    const viewer = await server.signUp({ at: centre });
    const add = () =>
        server.signUp({
            at: centre,
            expertMode: true,
            profile: { yearsExperience: 9, exactPin: true },
        });
    const pair = [await add(), await add()];
    const socket = await viewer.connect();
    return {
        viewer,
        pair,
        socket,
        view,
        north,
        watch: await watchAs(viewer, { ...view, ...query }, socket),
    };
}

test('a change inside a cluster is announced although no marker changed', async () => {
    const { pair, watch } = await watchedPair();
    await pair[0].patch('/me/profile', { titles: ['Welder'] });
    const [{ total, pins, clusters, removed }] = await eventually(() => {
        assert.equal(watch.updates().length, 1);
        return watch.updates();
    });
    assert.deepEqual([total, pins, clusters, removed], [2, [], [], []]);
});

test('suspension and deletion reach a watcher', async () => {
    const { pair, watch } = await watchedPair();
    await writes.setUser(pair[0].id, { suspendedAt: new Date().toISOString() });
    assert.equal((await watch.isCurrent()).pins[0].id, pair[1].id);
    await writes.setUser(pair[1].id, { deletedAt: new Date().toISOString() });
    assert.equal((await watch.isCurrent()).total, 0);
});

/** Updates leave in the order of their causes, so one for a later change shows that none is on its way. */
async function assertSilent(act, { viewer, pair, view, socket }) {
    const before = socket.received('pin:update').length;
    const witness = await watchAs(viewer, view, await viewer.connect());
    await act();
    await pair[1].patch('/me/profile', { yearsExperience: 2 });
    await witness.isCurrent();
    await eventually(() => assert.ok(witness.updates().length > 0));
    await socket.emitWithAck('map:unwatch');
    assert.equal(socket.received('pin:update').length, before);
}

test('nothing is sent for experts outside the filters, or after map:unwatch', async () => {
    const filtered = await watchedPair({ years: '20' });
    await assertSilent(() => filtered.pair[0].put('/me/expert-mode', { on: false }), filtered);
    const stopped = await watchedPair();
    await assertSilent(() => stopped.socket.emitWithAck('map:unwatch'), stopped);
});

test('a refused watch leaves the last one running', async () => {
    const { pair, socket, watch } = await watchedPair();
    assert.deepEqual(await socket.emitWithAck('map:watch', { bbox: 'here' }), {
        code: 'INVALID_INPUT',
        fields: { bbox: 'INVALID' },
    });
    await pair[0].put('/me/expert-mode', { on: false });
    assert.equal((await watch.isCurrent()).total, 1);
});

test('a slow reader has one update queued at most, and catches up when it reads again', async () => {
    const { viewer, pair, socket, view, north, watch } = await watchedPair();
    const witness = await watchAs(viewer, view, await viewer.connect());
    const { conn } = server.ctx.realtime.io.sockets.sockets.get(socket.id);
    // What the transport reports while the network has not taken its last packet.
    conn.transport.writable = false;
    for (let km = 1; km <= 6; km++) {
        await pair[0].put('/me/location', { mode: 'gps', ...north(km) });
        await witness.isCurrent();
    }
    assert.equal(conn.writeBuffer.filter(({ type }) => type === 'message').length, 1);

    conn.transport.writable = true;
    conn.flush();
    await watch.isCurrent();
    assert.equal(watch.updates().length, 2);
});
