import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bboxContains } from '@expert-market/domain/geo';
import { assertRefused, startServer } from '../../testing/server.js';

const person = await (await startServer()).signUp();
const labelsIn = async (bbox) => (await person.get('/places/labels', { bbox: bbox.join() })).items;
const namesIn = async (bbox) => (await labelsIn(bbox)).map(({ name }) => name);

test('place names get denser as the view narrows, and stay few', async () => {
    const world = await namesIn([-180, -90, 180, 90]);
    const region = await namesIn([36.3, -1.8, 37.3, -0.8]);
    assert.ok(world.length > 20 && world.length <= 13 * 13);
    assert.equal(region[0], 'Nairobi');
    assert.ok(region.includes('Thika') && !world.includes('Thika'));
});

test('a view across the antimeridian has names on both sides, all inside it', async () => {
    const bbox = [175, -22, -170, -12];
    const labels = await labelsIn(bbox);
    assert.ok(labels.some(({ lng }) => lng > 0) && labels.some(({ lng }) => lng < 0));
    assert.ok(labels.every(({ lat, lng }) => bboxContains(bbox, lat, lng)));
});

test('open sea has no names, and a malformed view is refused', async () => {
    assert.deepEqual(await namesIn([-30, -30, -30, -30]), []);
    await assertRefused(labelsIn([1, 2, 3]), 'INVALID_INPUT');
});
