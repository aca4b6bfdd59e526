import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { transaction } from '../../platform/transaction.js';
import {
    PDF,
    assertFilesDeleted,
    fetchMedia,
    uploadDocument,
    uploadPhoto,
} from '../../testing/media.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { PASSWORD, assertRefused, startServer } from '../../testing/server.js';
import { releaseMedia } from './index.js';

const server = await startServer();
const { ctx } = server;
const stranger = await server.signUp();
const statusOf = async (person, url, headers) => (await fetchMedia(person, url, headers)).status;

async function assertDeleted(media) {
    await assertFilesDeleted(ctx, media);
    assert.deepEqual(
        await ctx.db.selectFrom('media').selectAll().where('id', '=', media.id).execute(),
        [],
    );
}

async function personWithAvatar() {
    const person = await server.signUp();
    const avatar = await uploadPhoto(person, 'avatar');
    await person.patch('/me', { photoId: avatar.id });
    return { person, avatar };
}

test('an upload is for its uploader alone until it is attached', async () => {
    const person = await server.signUp();
    const { id, url, thumbnailUrl } = await uploadPhoto(person, 'avatar');
    assert.equal(await statusOf(person, url), 200);
    assert.equal(await statusOf(stranger, url), 403);
    assert.equal(await statusOf(stranger, thumbnailUrl), 403);
    assert.equal(await statusOf(stranger, `${url}/details`), 403);
    assert.equal((await person.patch('/me', { photoId: id })).photoUrl, url);
    assert.equal(await statusOf(stranger, url), 200);
    assert.equal(await statusOf(server.visitor, url), 401);
});

test('the right to a file is checked again when a browser revalidates it', async () => {
    const { person, avatar } = await personWithAvatar();
    const etag = (await fetchMedia(stranger, avatar.url)).headers.get('etag');
    assert.equal(await statusOf(stranger, avatar.url, { 'if-none-match': etag }), 304);
    await addBlock(ctx, person, stranger);
    assert.equal(await statusOf(stranger, avatar.url, { 'if-none-match': etag }), 403);
});

test("a browser's media cookie reads files and uploads none", async () => {
    const { person, avatar } = await personWithAvatar();
    const login = await server.visitor.send('POST', '/auth/login', {
        body: { email: person.email, password: PASSWORD },
        headers: { 'x-token-store': 'cookie' },
    });
    const cookie = login.headers
        .getSetCookie()
        .map((line) => line.split(';')[0])
        .join('; ');
    assert.equal(await statusOf(server.visitor, avatar.url, { cookie }), 200);
    await assertRefused(
        server.visitor.post('/media?purpose=chat', new FormData(), { cookie }),
        'UNAUTHORIZED',
    );
});

test("a request can name only its sender's uploads, made for that purpose", async () => {
    const person = await server.signUp();
    for (const { id } of [
        await uploadPhoto(stranger, 'avatar'),
        await uploadPhoto(person, 'chat'),
    ]) {
        await assertRefused(person.patch('/me', { photoId: id }), 'MEDIA_NOT_FOUND');
    }
    assert.equal((await person.get('/me')).photoId, null);
});

test('an avatar survives other edits, and is deleted when replaced', async () => {
    const { person, avatar } = await personWithAvatar();
    await person.patch('/me', { displayName: 'Renamed', photoId: avatar.id });
    assert.equal(await statusOf(person, avatar.url), 200);
    await person.patch('/me', { photoId: null });
    assert.equal(await statusOf(person, avatar.url), 404);
    await assertDeleted(avatar);
});

test('any range gives exactly those bytes', async () => {
    const { url } = await uploadDocument(stranger, 'application');
    const last = PDF.length - 1;
    const property = fc.asyncProperty(fc.nat(last), fc.nat(99), async (start, length) => {
        const response = await fetchMedia(stranger, url, {
            range: `bytes=${start}-${start + length}`,
        });
        const end = Math.min(start + length, last);
        assert.equal(response.status, 206);
        assert.equal(response.headers.get('content-range'), `bytes ${start}-${end}/${PDF.length}`);
        assert.deepEqual(Buffer.from(await response.arrayBuffer()), PDF.subarray(start, end + 1));
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
    assert.equal(await (await fetchMedia(stranger, url, { range: 'bytes=-6' })).text(), '%%EOF\n');
    assert.equal(await statusOf(stranger, url, { range: `bytes=${PDF.length}-` }), 416);
    assert.equal(await statusOf(stranger, url, { range: 'pages=2' }), 200);
    const head = await stranger.send('HEAD', url.replace('/api', ''));
    assert.equal(head.headers.get('content-length'), String(PDF.length));
});

test('the sweep deletes old uploads that were never attached, and no others', async () => {
    const { person, avatar } = await personWithAvatar();
    const [forgotten, recent] = [
        await uploadPhoto(person, 'chat'),
        await uploadPhoto(person, 'chat'),
    ];
    await ctx.db
        .updateTable('media')
        .set({ createdAt: '2020-01-01T00:00:00.000Z' })
        .where('id', 'in', [avatar.id, forgotten.id])
        .execute();
    await ctx.scheduler.run('sweep-media');
    await assertDeleted(forgotten);
    assert.equal(await statusOf(person, avatar.url), 200);
    assert.equal(await statusOf(person, recent.url), 200);
});

test('a deletion that fails hides the file at once, and the sweep finishes it', async (t) => {
    const { person, avatar } = await personWithAvatar();
    t.mock.method(ctx.log, 'error', () => {});
    const removal = t.mock.method(ctx.storage, 'remove', () =>
        Promise.reject(new Error('Store down')),
    );
    await person.patch('/me', { photoId: null });
    assert.equal(await statusOf(person, avatar.url), 404);
    removal.mock.restore();
    await ctx.scheduler.run('sweep-media');
    await assertDeleted(avatar);
});

test('a release that is rolled back deletes nothing', async () => {
    const { person, avatar } = await personWithAvatar();
    const failing = transaction(ctx, async (trx) => {
        await releaseMedia(trx, [avatar.id]);
        throw new Error('A later step failed');
    });
    await assert.rejects(failing);
    assert.equal(await statusOf(person, avatar.url), 200);
});

test('a purge deletes every file of that person', async () => {
    const { person, avatar } = await personWithAvatar();
    const document = await uploadDocument(person, 'verification');
    await raiseAccountEvent(ctx, 'account:purged', person);
    await assertDeleted(avatar);
    await assertDeleted(document);
});
