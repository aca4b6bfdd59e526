import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { NAIROBI, assertRefused, startServer } from '../../testing/server.js';

const server = await startServer();
const expert = (name) => server.signUp({ name, at: NAIROBI, expertMode: true });
const blockedBy = async (person) => (await person.get('/blocks')).items.map((row) => row.id);

test('a block hides each from the other, and only its maker sees or lifts it', async () => {
    const [amina, baraka] = [await expert('Amina'), await expert('Baraka')];
    await amina.put(`/blocks/${baraka.id}`);
    await amina.put(`/blocks/${baraka.id}`);
    await baraka.delete(`/blocks/${amina.id}`);

    await assertRefused(amina.get(`/experts/${baraka.id}`), 'NOT_FOUND');
    await assertRefused(baraka.get(`/experts/${amina.id}`), 'NOT_FOUND');
    assert.deepEqual(await blockedBy(amina), [baraka.id]);
    assert.deepEqual(await blockedBy(baraka), []);

    await amina.delete(`/blocks/${baraka.id}`);
    assert.equal((await baraka.get(`/experts/${amina.id}`)).displayName, 'Amina');
    assert.deepEqual(await blockedBy(amina), []);
});

test('only another existing person can be blocked, and a deleted one leaves the list', async () => {
    const [amina, baraka] = [await expert('Amina'), await expert('Baraka')];
    await assertRefused(amina.put(`/blocks/${amina.id}`), 'NOT_YOURSELF');
    await assertRefused(amina.put(`/blocks/${randomUUID()}`), 'NOT_FOUND');
    await amina.put(`/blocks/${baraka.id}`);
    await baraka.delete('/me');
    assert.deepEqual(await blockedBy(amina), []);
});
