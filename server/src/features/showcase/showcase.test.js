import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ITEM, PLACE_IDS, isOnBoard, moderate, postItem } from '../../testing/listings.js';
import { assertFilesDeleted, fetchMedia, uploadPhoto } from '../../testing/media.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { NAIROBI, assertRefused, startServer } from '../../testing/server.js';

const { ctx, signUp } = await startServer();
const buyer = await signUp({ at: NAIROBI });
const newSeller = () => signUp({ at: NAIROBI });

/** Whether the board, the item's page and its photo each show it. */
const sightings = async (person, item) => [
    await isOnBoard(person, 'showcase', item),
    (await person.send('GET', `/showcase/${item.id}`)).ok,
    (await fetchMedia(person, item.thumbnails[0])).ok,
];
const [EVERYWHERE, NOWHERE] = [Array(3).fill(true), Array(3).fill(false)];

test('an item is at its owner’s public point, and follows it', async () => {
    const seller = await newSeller();
    const item = await postItem(seller, { price: 0 });
    const { pinLat, pinLng } = await ctx.db
        .selectFrom('users')
        .select(['pinLat', 'pinLng'])
        .where('id', '=', seller.id)
        .executeTakeFirst();
    assert.deepEqual([item.lat, item.lng, item.price, item.currency], [pinLat, pinLng, 0, 'KES']);
    assert.notDeepEqual({ lat: item.lat, lng: item.lng }, NAIROBI);
    assert.equal(await isOnBoard(buyer, 'showcase', item, { distance: 1 }), true);

    await seller.put('/me/location', { mode: 'manual', placeId: PLACE_IDS.mombasa });
    assert.equal((await buyer.get(`/showcase/${item.id}`)).cityName, 'Mombasa');
    assert.equal(await isOnBoard(buyer, 'showcase', item, { distance: 200 }), false);
});

test('the item of an owner with no location is near nobody', async () => {
    const item = await postItem(await signUp());
    assert.deepEqual(await sightings(buyer, item), EVERYWHERE);
    assert.equal(await isOnBoard(buyer, 'showcase', item, { lat: 0, lng: 0, distance: 5 }), false);
});

test('an item needs one to eight photos of its owner’s, and is posted once', async () => {
    const seller = await newSeller();
    const theirs = await uploadPhoto(buyer, 'showcase');
    const nine = Array.from({ length: 9 }, () => theirs.id);
    await assertRefused(postItem(seller, { photoIds: [] }), 'INVALID_INPUT');
    await assertRefused(postItem(seller, { photoIds: nine }), 'INVALID_INPUT');
    await assertRefused(postItem(seller, { photoIds: [theirs.id] }), 'MEDIA_NOT_FOUND');
    await assertRefused(postItem(seller, { currency: 'ZZZ' }), 'INVALID_INPUT');
    await assertRefused(postItem(seller, { category: 'alchemy' }), 'INVALID_INPUT');

    const body = { ...ITEM, photoIds: [(await uploadPhoto(seller, 'showcase')).id] };
    const send = () => seller.post('/showcase', body, { 'idempotency-key': 'once' });
    assert.deepEqual(await send(), await send());
    assert.equal((await seller.get('/me/showcase')).items.length, 1);
});

test('only the owner edits or deletes, and photos that are let go are deleted', async () => {
    const seller = await newSeller();
    const [first, second] = await Promise.all([1, 2].map(() => uploadPhoto(seller, 'showcase')));
    const item = await postItem(seller, { photoIds: [first.id] });
    const path = `/showcase/${item.id}`;
    await assertRefused(buyer.patch(path, { title: 'Mine' }), 'FORBIDDEN');
    await assertRefused(buyer.delete(path), 'FORBIDDEN');

    assert.deepEqual((await seller.patch(path, { photoIds: [second.id] })).photos, [second.url]);
    await assertFilesDeleted(ctx, first);
    await seller.delete(path);
    await assertFilesDeleted(ctx, second);
    assert.deepEqual(await sightings(seller, item), NOWHERE);
});

test('an item that its owner hid is the owner’s alone, until shown again', async () => {
    const seller = await newSeller();
    const item = await postItem(seller);
    await seller.patch(`/showcase/${item.id}`, { state: 'hidden' });
    assert.deepEqual(await sightings(buyer, item), NOWHERE);
    assert.deepEqual(await sightings(seller, item), [false, true, true]);
    assert.equal((await seller.get('/me/showcase')).items[0].state, 'hidden');
    await seller.patch(`/showcase/${item.id}`, { state: 'active' });
    assert.deepEqual(await sightings(buyer, item), EVERYWHERE);
});

test('the owner cannot undo a moderator’s hiding', async () => {
    const seller = await newSeller();
    const item = await postItem(seller);
    await moderate(ctx, 'item', item, true);
    await assertRefused(seller.patch(`/showcase/${item.id}`, { state: 'active' }), 'NOT_FOUND');
    assert.deepEqual(await sightings(buyer, item), NOWHERE);
    await moderate(ctx, 'item', item, false);
    assert.deepEqual(await sightings(buyer, item), EVERYWHERE);
});

test('a block hides items and their photos', async () => {
    const seller = await newSeller();
    const item = await postItem(seller);
    await addBlock(ctx, seller, buyer);
    assert.deepEqual(await sightings(buyer, item), NOWHERE);
});

for (const departure of ['account:deleted', 'account:purged']) {
    test(`${departure} removes a person’s items and photos`, async () => {
        const seller = await newSeller();
        const item = await postItem(seller);
        await raiseAccountEvent(ctx, departure, seller);
        assert.deepEqual(await sightings(buyer, item), NOWHERE);
        await assertFilesDeleted(ctx, { id: item.photoIds[0], kind: 'photo' });
    });
}
