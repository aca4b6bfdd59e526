import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_LIVE_STATUSES } from '@expert-market/domain/statuses';
import { assertFilesDeleted, fetchMedia, uploadPhoto } from '../../testing/media.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { assertRefused, eventually, startServer } from '../../testing/server.js';

const server = await startServer();
const { ctx } = server;
const twoPeople = () => Promise.all([server.signUp(), server.signUp({ name: 'Baraka' })]);
const statusesOf = async (owner, viewer = owner) =>
    (await viewer.get('/statuses', { ownerId: owner.id })).items;

async function post(owner, caption) {
    const photo = await uploadPhoto(owner, 'status');
    return { ...(await owner.post('/statuses', { mediaId: photo.id, caption })), photo };
}

const change = ({ db }, { id }, columns) =>
    db.updateTable('statuses').set(columns).where('id', '=', id).execute();
const now = () => new Date().toISOString();

async function assertOutOfReach(viewer, status) {
    await assertRefused(viewer.post(`/statuses/${status.id}/view`), 'NOT_FOUND');
    assert.equal((await fetchMedia(viewer, status.mediaUrl)).ok, false);
}

test('a Status lasts 24 hours, and any signed-in person sees it in order', async () => {
    const [owner, viewer] = await twoPeople();
    const first = await post(owner, '  Rewiring in Kilimani ');
    await change(ctx, first, { createdAt: new Date(Date.now() - 1000).toISOString() });
    await post(owner, ' ');
    assert.equal(Date.parse(first.expiresAt) - Date.parse(first.createdAt), 24 * 60 * 60 * 1000);
    assert.deepEqual(
        (await statusesOf(owner, viewer)).map(({ caption }) => caption),
        ['Rewiring in Kilimani', null],
    );
    assert.equal((await fetchMedia(viewer, first.mediaUrl)).status, 200);
});

test("a view counts once a viewer and never the owner's, and only the owner sees them", async () => {
    const [owner, viewer] = await twoPeople();
    const { id } = await post(owner);
    await Promise.all(
        [owner, viewer, viewer, viewer].map((person) => person.post(`/statuses/${id}/view`)),
    );

    const { items } = await owner.get(`/statuses/${id}/views`);
    assert.deepEqual(
        items.map((view) => [view.viewerId, view.displayName]),
        [[viewer.id, 'Baraka']],
    );
    await assertRefused(viewer.get(`/statuses/${id}/views`), 'FORBIDDEN');
    const [[own], [seen]] = [await statusesOf(owner), await statusesOf(owner, viewer)];
    assert.deepEqual([own.viewCount, seen.viewCount, seen.viewed], [1, null, true]);
    const feed = await owner.get('/notifications');
    assert.deepEqual(
        feed.items.map((item) => [item.type, item.targetId]),
        [['status_view', id]],
    );
});

test('at expiry a Status leaves every read at once, and the job deletes its photo', async () => {
    const [owner, viewer] = await twoPeople();
    const [expired, live] = [await post(owner), await post(owner)];
    await change(ctx, expired, { expiresAt: now() });
    assert.deepEqual(
        (await statusesOf(owner)).map(({ id }) => id),
        [live.id],
    );
    await assertOutOfReach(viewer, expired);
    await assertRefused(owner.get(`/statuses/${expired.id}/views`), 'NOT_FOUND');

    await ctx.scheduler.run('expire-statuses');
    await eventually(() => assertFilesDeleted(ctx, expired.photo));
    assert.equal((await fetchMedia(viewer, live.mediaUrl)).status, 200);
});

test('a Status that expired while the server was down is deleted when it starts', async () => {
    const stopped = await startServer();
    const status = await post(await stopped.signUp());
    await stopped.ctx.scheduler.stop();
    await change(stopped.ctx, status, { expiresAt: now() });
    await stopped.ctx.db.deleteFrom('storedValues').where('key', 'like', 'job:%').execute();
    const restarted = await startServer(stopped.env);
    await eventually(() => assertFilesDeleted(restarted.ctx, status.photo));
    await restarted.app.close();
});

test('only its owner deletes a Status, and the photo goes with it', async () => {
    const [owner, viewer] = await twoPeople();
    const status = await post(owner);
    await assertRefused(viewer.delete(`/statuses/${status.id}`), 'FORBIDDEN');
    await owner.delete(`/statuses/${status.id}`);
    assert.deepEqual(await statusesOf(owner), []);
    await assertFilesDeleted(ctx, status.photo);
});

test('a block hides Statuses and earlier views, whoever made it', async () => {
    const [owner, viewer] = await twoPeople();
    const status = await post(owner);
    await viewer.post(`/statuses/${status.id}/view`);
    await addBlock(ctx, viewer, owner);
    await assertRefused(statusesOf(owner, viewer), 'NOT_FOUND');
    await assertOutOfReach(viewer, status);
    assert.deepEqual((await owner.get(`/statuses/${status.id}/views`)).items, []);
    assert.equal((await statusesOf(owner))[0].viewCount, 0);
});

test('a Status that a moderator hid leaves every read', async () => {
    const [owner, viewer] = await twoPeople();
    const status = await post(owner);
    await change(ctx, status, { hiddenAt: now() });
    assert.deepEqual(await statusesOf(owner, viewer), []);
    await assertOutOfReach(viewer, status);
});

test('a post needs an unused photo of its own and a short caption, and is made once', async () => {
    const [owner, other] = await twoPeople();
    const body = { mediaId: (await uploadPhoto(owner, 'status')).id, caption: 'é'.repeat(150) };
    await assertRefused(other.post('/statuses', body), 'MEDIA_NOT_FOUND');
    await assertRefused(
        owner.post('/statuses', { ...body, caption: `${body.caption}!` }),
        'INVALID_INPUT',
        { caption: 'TOO_LONG:150' },
    );
    const send = () => owner.post('/statuses', body, { 'idempotency-key': 'once' });
    assert.deepEqual(await send(), await send());
    await assertRefused(owner.post('/statuses', body), 'MEDIA_IN_USE');
});

test('a person has a limited number of live Statuses', async () => {
    const owner = await server.signUp();
    await Promise.all(Array.from({ length: MAX_LIVE_STATUSES }, () => post(owner)));
    await assertRefused(post(owner), 'TOO_MANY_STATUSES');
});

test("deleting an account removes its Statuses and hides its views of others'", async () => {
    const [leaver, other] = await twoPeople();
    const [theirs, others] = [await post(leaver), await post(other)];
    await leaver.post(`/statuses/${others.id}/view`);
    await leaver.delete('/me');
    await assertFilesDeleted(ctx, theirs.photo);
    assert.deepEqual((await other.get(`/statuses/${others.id}/views`)).items, []);
    await raiseAccountEvent(ctx, 'account:purged', leaver);
    const views = ctx.db.selectFrom('statusViews').selectAll().where('viewerId', '=', leaver.id);
    assert.deepEqual(await views.execute(), []);
});

test('the rings are of people one chats with, unseen first', async () => {
    const [viewer, unseen, seen, stranger] = await Promise.all(
        [1, 2, 3, 4].map(() => server.signUp()),
    );
    for (const partner of [unseen, seen]) {
        const { id: conversationId } = await viewer.post('/conversations', { userId: partner.id });
        const message = { conversationId, clientId: randomUUID(), kind: 'text', body: 'Hello' };
        await (await partner.connect()).emitWithAck('message:send', message);
    }
    for (const owner of [unseen, unseen, stranger, viewer]) await post(owner);
    await viewer.post(`/statuses/${(await post(seen)).id}/view`);
    const { items } = await viewer.get('/statuses/rings');
    assert.deepEqual(
        items.map(({ ownerId, count, unseenCount }) => [ownerId, count, unseenCount]),
        [
            [unseen.id, 2, 2],
            [seen.id, 1, 0],
        ],
    );
});
