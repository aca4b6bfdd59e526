import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SORTS } from '@expert-market/domain/expertOrder';
import { CELL_DEGREES } from '@expert-market/domain/location';
import fc from 'fast-check';
import { eventually, startServer } from '../../testing/server.js';

const server = await startServer();

const CORNER = { lat: -322 * CELL_DEGREES, lng: 9204 * CELL_DEGREES };
const inCell = (north, east) => ({
    lat: CORNER.lat + north * CELL_DEGREES,
    lng: CORNER.lng + east * CELL_DEGREES,
});
const boxOf = (a, b) => [a.lng, a.lat, b.lng, b.lat].join();
const AROUND = boxOf(inCell(-9, -9), inCell(9, 9));

/** Boxes that cut the cell every way, and circles whose edge runs through it. */
function probes() {
    const cuts = [0, 0.25, 0.5, 0.75];
    const boxes = cuts.flatMap((north) =>
        cuts.map((east) => ({
            bbox: boxOf(inCell(north, east), inCell(north + 0.25, east + 0.25)),
            zoom: 20,
        })),
    );
    const circles = cuts.flatMap((shift) =>
        [inCell(shift - 2.3, 0.5), inCell(0.5, shift - 2.3)].map((from) => ({
            bbox: AROUND,
            distance: 1,
            ...from,
        })),
    );
    return [...boxes, ...circles, { bbox: AROUND, zoom: 8 }];
}

async function everythingSeenBy(viewer, expertId) {
    const calls = probes().flatMap((query) => [
        ...['', '/facets', '/ways-out', '/list', `/${expertId}`].map((path) => [
            `/experts${path}`,
            query,
        ]),
        ['/boards/expertsGlobal', query],
    ]);
    const sorted = SORTS.map((sort) => ['/experts/list', { bbox: AROUND, sort }]);
    return Promise.all([...calls, ...sorted].map((call) => viewer.get(...call)));
}

test('no answer, order, filter or event tells two true points in one cell apart', async () => {
    const viewer = await server.signUp({ at: inCell(3, 3) });
    const expert = await server.signUp({
        at: inCell(0.02, 0.02),
        expertMode: true,
        profile: { globalVisible: true },
    });
    const neighbour = await server.signUp({
        at: inCell(0.5, 0.5),
        expertMode: true,
        profile: { exactPin: true },
    });
    const socket = await viewer.connect();
    await socket.emitWithAck('map:watch', { bbox: AROUND, zoom: '19' });
    const seen = await everythingSeenBy(viewer, expert.id);
    assert.ok(JSON.stringify(seen).includes(expert.id));

    const fraction = fc.noBias(fc.integer({ min: 1, max: 99 })).map((percent) => percent / 100);
    for (const [north, east] of [
        [0.98, 0.98],
        ...fc.sample(fc.tuple(fraction, fraction), { seed: 5, numRuns: 3 }),
    ]) {
        await expert.put('/me/location', { mode: 'gps', ...inCell(north, east) });
        // A private edit makes the index read the expert again, new true point and all.
        await expert.patch('/me', { language: 'sw' });
        assert.deepEqual(await everythingSeenBy(viewer, expert.id), seen);
    }

    await neighbour.put('/me/expert-mode', { on: false });
    const totals = () => socket.received('pin:update').map(({ total }) => total);
    await eventually(() => assert.equal(totals().at(-1), 1));
    assert.deepEqual(totals(), [1]);
});
