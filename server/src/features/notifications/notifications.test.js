import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { transaction } from '../../platform/transaction.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { assertRefused, eventually, startServer } from '../../testing/server.js';
import { markNotificationsRead, notify } from './index.js';

const server = await startServer();
const { ctx } = server;
const twoPeople = () => Promise.all([server.signUp(), server.signUp({ name: 'Baraka' })]);

const news = (reader, actor, fields) => ({
    userId: reader.id,
    actorId: actor?.id,
    type: 'review',
    targetId: randomUUID(),
    ...fields,
});
const tell = (...args) => transaction(ctx, (trx) => notify(ctx, trx, news(...args)));
const tokensOf = ({ id }) =>
    ctx.db.selectFrom('deviceTokens').select('token').where('userId', '=', id).execute();

test('the feed has an item that came while nobody was connected', async () => {
    const [reader, actor] = await twoPeople();
    await tell(reader, actor, { details: { stars: 4 } });
    const { items, unreadCount } = await reader.get('/notifications');
    assert.deepEqual(
        items.map(({ type, read, actorName, details }) => ({ type, read, actorName, details })),
        [{ type: 'review', read: false, actorName: 'Baraka', details: { stars: 4 } }],
    );
    assert.equal(unreadCount, 1);
    assert.deepEqual((await actor.get('/notifications')).items, []);
});

test('each device hears of a committed item, and of none that was rolled back', async () => {
    const [reader, actor] = await twoPeople();
    const devices = [await reader.connect(), await reader.connect()];
    const failing = transaction(ctx, async (trx) => {
        await notify(ctx, trx, news(reader, actor));
        throw new Error('A later step failed');
    });
    await assert.rejects(failing);
    await tell(reader, null, { type: 'verification' });
    const { items } = await reader.get('/notifications');
    for (const device of devices) {
        await eventually(() =>
            assert.deepEqual(device.received('notification:new'), [{ ...items[0], muted: false }]),
        );
    }
});

test('a muted type reaches the feed, marked so that it raises no push', async () => {
    const [reader, actor] = await twoPeople();
    await reader.put('/me/notification-settings', { muted: ['review', 'review'] });
    assert.deepEqual((await reader.get('/me')).mutedNotifications, ['review']);
    const device = await reader.connect();
    await tell(reader, actor);
    await tell(reader, actor, { type: 'application' });
    await eventually(() =>
        assert.deepEqual(
            device.received('notification:new').map(({ muted }) => muted),
            [true, false],
        ),
    );
    assert.deepEqual(await reader.get('/notifications/unread'), { unreadCount: 2 });
    await assertRefused(
        reader.put('/me/notification-settings', { muted: ['offers'] }),
        'INVALID_INPUT',
    );
});

test('a conversation has one entry, which a new message makes unread again', async () => {
    const [reader, actor] = await twoPeople();
    const conversation = { type: 'message', targetId: randomUUID() };
    await Promise.all([1, 2, 3].map(() => tell(reader, actor, conversation)));
    await transaction(ctx, (trx) =>
        markNotificationsRead(ctx, trx, { userId: reader.id, ...conversation }),
    );
    const before = await reader.get('/notifications');
    assert.deepEqual([before.items.length, before.unreadCount], [1, 0]);

    await tell(reader, actor, { ...conversation, details: { kind: 'photo' } });
    const { items } = await reader.get('/notifications');
    assert.deepEqual(
        items.map(({ id, read, details }) => ({ id, read, details })),
        [{ id: before.items[0].id, read: false, details: { kind: 'photo' } }],
    );
});

test('one item or all can be marked read, by their reader only', async () => {
    const [reader, actor] = await twoPeople();
    for (let count = 0; count < 25; count++) await tell(reader, actor);
    await tell(actor, reader);
    const otherDevice = await reader.connect();
    const first = await reader.get('/notifications');
    const second = await reader.get('/notifications', { page: first.nextPage });
    assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 25);

    const path = `/notifications/${first.items[0].id}/read`;
    await assertRefused(actor.put(path), 'NOT_FOUND');
    assert.deepEqual(await reader.put(path), { unreadCount: 24 });
    assert.deepEqual(await reader.put('/notifications/read'), { unreadCount: 0 });
    assert.deepEqual(await actor.get('/notifications/unread'), { unreadCount: 1 });
    await eventually(() => assert.equal(otherDevice.received('notification:read').length, 2));
});

test('nobody hears of their own acts, or of those of a blocked person', async () => {
    const [reader, actor] = await twoPeople();
    await tell(reader, reader);
    await tell(reader, actor);
    await addBlock(ctx, reader, actor);
    const device = await reader.connect();
    await tell(reader, actor);
    assert.deepEqual(await reader.get('/notifications'), {
        items: [],
        nextPage: null,
        unreadCount: 0,
    });
    await tell(reader, null, { type: 'verification' });
    await eventually(() =>
        assert.deepEqual(
            device.received('notification:new').map(({ type }) => type),
            ['verification'],
        ),
    );
});

test("a deleted person's acts leave others' feeds at once, and the purge removes every entry", async () => {
    const [reader, actor] = await twoPeople();
    await tell(reader, actor);
    await tell(actor, reader);
    await actor.post('/devices', { token: 'leaving', platform: 'android' });
    await actor.delete('/me');
    assert.deepEqual(await reader.get('/notifications'), {
        items: [],
        nextPage: null,
        unreadCount: 0,
    });
    assert.deepEqual(await tokensOf(actor), []);

    await raiseAccountEvent(ctx, 'account:purged', actor);
    const stored = ctx.db.selectFrom('notifications').select('id');
    assert.deepEqual(await stored.where('userId', 'in', [reader.id, actor.id]).execute(), []);
});

test('a device token follows whoever is signed in on the device', async () => {
    const [first, second] = await twoPeople();
    await first.post('/devices', { token: 'expired', platform: 'ios' });
    await first.post('/devices', { token: 'shared phone', platform: 'ios' });
    assert.deepEqual(await tokensOf(first), [{ token: 'shared phone' }]);
    await second.post('/devices', { token: 'shared phone', platform: 'ios' });
    assert.deepEqual(await tokensOf(first), []);
    await server.visitor.post('/auth/logout', { refreshToken: second.refreshToken });
    assert.deepEqual(await tokensOf(second), []);
});
