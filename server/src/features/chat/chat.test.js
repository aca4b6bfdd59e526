import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { transaction } from '../../platform/transaction.js';
import { ask, say, startChat } from '../../testing/chat.js';
import { flagPerson, postItem, postJob, readAllPages } from '../../testing/listings.js';
import { fetchMedia, uploadPhoto } from '../../testing/media.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { NAIROBI, assertRefused, eventually, startServer } from '../../testing/server.js';

const { ctx, signUp } = await startServer();

async function join(name) {
    const person = await signUp({ name, at: NAIROBI });
    return { ...person, socket: await person.connect() };
}

async function openChat() {
    const [amina, baraka] = await Promise.all([join('Amina'), join('Baraka')]);
    const chat = await startChat(amina, baraka);
    const path = `/conversations/${chat.id}/messages`;
    const history = async (person) => (await person.get(path)).items;
    return {
        amina,
        baraka,
        chat,
        path,
        history,
        upTo: (seq) => ({ conversationId: chat.id, seq }),
    };
}

const hears = (socket, name, payloads) =>
    eventually(() => assert.deepEqual(socket.received(name), payloads));
const field = (records, name) => records.map((record) => record[name]);

test('a pair has one conversation, which the other sees once it has a message', async () => {
    const [amina, baraka] = await Promise.all([join('Amina'), join('Baraka')]);
    const [chat, again] = await Promise.all([startChat(amina, baraka), startChat(amina, baraka)]);
    assert.equal(again.id, chat.id);
    assert.deepEqual((await baraka.get('/conversations')).items, []);

    await say(amina.socket, chat, '  Habari <b>  ');
    const { items, unreadCount } = await baraka.get('/conversations');
    assert.deepEqual(
        [unreadCount, items[0].unreadCount, items[0].lastMessage.body],
        [1, 1, 'Habari <b>'],
    );
    assert.equal((await startChat(baraka, amina)).id, chat.id);
    await assertRefused(startChat(amina, amina), 'INVALID_INPUT');
});

test('both sending at once get one unbroken sequence, paged either way', async () => {
    const { amina, baraka, chat, path } = await openChat();
    const seqs = Array.from({ length: 50 }, (_, index) => index + 1);
    await Promise.all(seqs.map((seq) => say((seq % 2 ? amina : baraka).socket, chat, `${seq}`)));
    assert.deepEqual(field(await readAllPages(amina, path, { after: 3 }), 'seq'), seqs.slice(3));
    assert.deepEqual(field(await readAllPages(amina, path), 'seq'), seqs.toReversed());
    assert.deepEqual(field(await readAllPages(amina, path, { before: 3 }), 'seq'), [2, 1]);
    assert.equal((await amina.get('/conversations')).unreadCount, 25);
});

test('a repeated client id gives the same message, from two devices at once and after a block', async () => {
    const { amina, baraka, chat, history } = await openChat();
    const draft = { clientId: randomUUID(), body: 'Once' };
    const devices = [amina.socket, await amina.connect()];
    const [first, second] = await Promise.all(devices.map((socket) => say(socket, chat, draft)));
    await addBlock(ctx, baraka, amina);
    assert.deepEqual([second, await say(amina.socket, chat, draft)], [first, first]);
    assert.deepEqual(await history(baraka), [first]);
    for (const socket of [...devices, baraka.socket]) await hears(socket, 'message:new', [first]);
});

test('states only move forward, and only by the recipient', async () => {
    const { amina, baraka, chat, history, upTo } = await openChat();
    const states = async () => field(await history(amina), 'state');
    const waiting = async () =>
        (await baraka.get('/conversations', { undelivered: true })).items.length;
    for (const body of ['One', 'Two', 'Three']) await say(amina.socket, chat, body);
    await ask(amina.socket, 'conversation:read', upTo(3));
    await ask(baraka.socket, 'message:received', upTo(2));
    await ask(baraka.socket, 'conversation:read', upTo(1));
    await ask(baraka.socket, 'message:received', upTo(1));
    assert.deepEqual(await states(), ['sent', 'delivered', 'read']);
    assert.deepEqual([await waiting(), (await baraka.get('/conversations')).unreadCount], [1, 2]);
    await assert.rejects(ask(baraka.socket, 'conversation:read', upTo(4)), {
        fields: { seq: 'TOO_BIG:3' },
    });

    await ask(baraka.socket, 'conversation:read', upTo(3));
    assert.deepEqual([await states(), await waiting()], [['read', 'read', 'read'], 0]);
    await hears(amina.socket, 'message:delivered', [upTo(2)]);
    await hears(amina.socket, 'message:read', [upTo(1), upTo(3)]);
    await hears(baraka.socket, 'conversation:seen', [upTo(1), upTo(3)]);
    assert.deepEqual(field((await baraka.get('/notifications')).items, 'read'), [true]);
});

test('typing ends on a stop, after silence, and when the typist drops', async () => {
    const { amina, baraka, chat } = await openChat();
    const here = { conversationId: chat.id };
    const heard = [];
    for (const end of [
        () => ask(amina.socket, 'typing:stop', here),
        () => {},
        () => amina.socket.close(),
    ]) {
        await ask(amina.socket, 'typing:start', here);
        await end();
        heard.push(...[true, false].map((typing) => ({ ...here, userId: amina.id, typing })));
        await hears(baraka.socket, 'typing', heard);
    }
});

test('a block stops messages and typing both ways, and leaves the history', async () => {
    const { amina, baraka, chat, path } = await openChat();
    await say(amina.socket, chat, 'Before');
    await addBlock(ctx, baraka, amina);
    for (const [person, partner] of [
        [amina, baraka],
        [baraka, amina],
    ]) {
        const refusal = { code: 'CANNOT_MESSAGE' };
        await assert.rejects(say(person.socket, chat, 'After'), refusal);
        await assert.rejects(
            ask(person.socket, 'typing:start', { conversationId: chat.id }),
            refusal,
        );
        await assertRefused(startChat(person, partner), refusal.code);
        const { items, conversation } = await person.get(path);
        assert.deepEqual([field(items, 'body'), conversation.canMessage], [['Before'], false]);
    }
});

test('a conversation and its media are for its two members', async () => {
    const { amina, baraka, chat, path, upTo } = await openChat();
    const outsider = await join('Chege');
    const { id: mediaId } = await uploadPhoto(amina, 'chat');
    await assert.rejects(say(baraka.socket, chat, { kind: 'photo', mediaId }), {
        code: 'MEDIA_NOT_FOUND',
    });
    await assert.rejects(say(amina.socket, chat, { kind: 'video', mediaId }), {
        fields: { kind: 'INVALID' },
    });
    const { mediaUrl } = await say(amina.socket, chat, { kind: 'photo', mediaId });
    assert.equal((await fetchMedia(baraka, mediaUrl)).status, 200);
    assert.equal((await fetchMedia(outsider, mediaUrl)).status, 403);
    await assertRefused(outsider.get(path), 'NOT_FOUND');
    await assert.rejects(say(outsider.socket, chat, 'Hello'), { code: 'NOT_FOUND' });
    for (const name of ['message:received', 'conversation:read', 'typing:start', 'typing:stop']) {
        await assert.rejects(ask(outsider.socket, name, upTo(1)), { code: 'NOT_FOUND' });
    }
});

test('a bad message is refused by its field', async () => {
    const { amina, chat, history } = await openChat();
    for (const [contents, fields] of [
        [' \n ', { body: 'REQUIRED' }],
        ['x'.repeat(4001), { body: 'TOO_LONG:4000' }],
        [{ kind: 'location', lat: 91, lng: 0 }, { lat: 'TOO_BIG:90' }],
        [{ kind: 'photo' }, { mediaId: 'REQUIRED' }],
        [{ body: 'Hello', contextType: 'job' }, { contextId: 'REQUIRED' }],
    ]) {
        await assert.rejects(say(amina.socket, chat, contents), { code: 'INVALID_INPUT', fields });
    }
    assert.deepEqual(await history(amina), []);
});

test('each inquiry names its listing, for as long as that exists', async () => {
    const { amina, baraka, chat, history } = await openChat();
    const [job, item] = [await postJob(baraka), await postItem(baraka)];
    const aboutItem = { contextType: 'showcase', contextId: item.id };
    await say(amina.socket, chat, { body: 'Still open?', contextType: 'job', contextId: job.id });
    assert.equal((await startChat(amina, baraka, aboutItem)).contextTitle, item.title);
    await baraka.delete(`/showcase/${item.id}`);
    await say(amina.socket, chat, { body: 'Written offline', ...aboutItem });
    assert.deepEqual(field(await history(baraka), 'contextTitle'), [null, job.title]);

    const foreign = { contextType: 'job', contextId: (await postJob(await join('Chege'))).id };
    await assertRefused(startChat(amina, baraka, foreign), 'NOT_FOUND');
    await assert.rejects(say(amina.socket, chat, { body: 'Hello', ...foreign }), {
        code: 'NOT_FOUND',
    });
});

test('a hidden message leaves the history, the list, the count and the media', async () => {
    const { amina, baraka, chat, history } = await openChat();
    await say(amina.socket, chat, 'Kept');
    const photo = await say(amina.socket, chat, {
        kind: 'photo',
        mediaId: (await uploadPhoto(amina, 'chat')).id,
    });
    await transaction(ctx, async (trx) => {
        await trx
            .updateTable('messages')
            .set({ hiddenAt: photo.createdAt })
            .where('id', '=', photo.id)
            .execute();
        await ctx.events.emit('content:moderated', trx, {
            targetType: 'message',
            targetId: photo.id,
            hidden: true,
        });
    });
    const { items, unreadCount } = await baraka.get('/conversations');
    assert.deepEqual([items[0].lastMessage.body, unreadCount], ['Kept', 1]);
    assert.deepEqual(field(await history(baraka), 'body'), ['Kept']);
    assert.equal((await fetchMedia(baraka, photo.mediaUrl)).status, 403);
    await hears(baraka.socket, 'conversation:changed', [{ conversationId: chat.id }]);
});

test('deletion makes a sender anonymous, and the purge empties their messages', async () => {
    const { amina, baraka, chat, history } = await openChat();
    await say(amina.socket, chat, { kind: 'location', ...NAIROBI, body: 'My house' });
    await say(baraka.socket, chat, 'Coming');
    await flagPerson(ctx, amina, 'deletedAt');
    assert.deepEqual(field(await history(baraka), 'senderName'), ['Baraka', 'Deleted user']);
    await assert.rejects(say(baraka.socket, chat, 'Hello?'), { code: 'CANNOT_MESSAGE' });

    await raiseAccountEvent(ctx, 'account:purged', amina);
    const [own, { body, lat, lng, isErased }] = await history(baraka);
    assert.deepEqual([own.body, body, lat, lng, isErased], ['Coming', null, null, null, true]);
});
