// Two servers act as one. Run by `npm run test:cluster`.
import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { readConfig } from '../platform/config.js';
import { openData } from '../platform/context.js';
import { appliedMigrations, knownMigrations } from '../platform/database.js';
import { ask, say, startChat } from '../testing/chat.js';
import { NAIROBI, PASSWORD, assertRefused, eventually } from '../testing/client.js';
import { createDataStore, listStoredFiles } from '../testing/dataStore.js';
import { JOB, applyTo, isOnBoard, postJob } from '../testing/listings.js';
import { fetchMedia, uploadPhoto, uploadVideo } from '../testing/media.js';
import { operate } from '../testing/serverProcess.js';
import { startCluster } from './cluster.js';
import { openPhones, patiently } from './phone.js';

// With the real rate limits.
const cluster = await startCluster({ after }, { settings: { RATE_LIMIT_FACTOR: '1' } });
const { a, b } = cluster;

async function meet() {
    const [amina, baraka] = await Promise.all([a, b].map((on) => on.signUp({ at: NAIROBI })));
    const [onA, onB] = await Promise.all([amina.connect(), baraka.connect()]);
    return { amina, baraka, onA, onB, conversation: await startChat(amina, baraka) };
}

const receives = (socket, name, expected, pick = (payload) => payload) =>
    eventually(() => assert.deepEqual(socket.received(name).map(pick), expected));

async function bytesOf(person, url, headers) {
    const response = await fetchMedia(person, url, headers);
    assert.ok(response.ok, `${response.status}`);
    return Buffer.from(await response.arrayBuffer());
}

test('pins come, move and go on the other server, and a block hides them both ways', async () => {
    const { amina, baraka } = await openPhones(cluster);
    const bothSee = (total) =>
        eventually(async () => {
            for (const phone of [amina, baraka]) {
                assert.equal((await phone.assertMapIsCurrent()).total, total);
            }
        });
    await bothSee(2);
    await amina.put('/me/expert-mode', { on: false });
    await bothSee(1);
    await amina.put('/me/expert-mode', { on: true });
    await bothSee(2);
    await baraka.put('/me/location', { mode: 'gps', lat: -4, lng: 39.6 });
    await bothSee(1);
    await baraka.put('/me/location', { mode: 'gps', ...NAIROBI });
    await bothSee(2);

    await amina.put(`/blocks/${baraka.id}`);
    await bothSee(1);
    await assert.rejects(baraka.ask('message:send', baraka.draft('Hello')), /CANNOT_MESSAGE/);
    await amina.delete(`/blocks/${baraka.id}`);
    await bothSee(2);
});

test('typing, a message and its states cross, each once, to every device', async () => {
    const { amina, onA, onB, conversation } = await meet();
    const secondDevice = await b.as(amina).connect();
    const conversationId = conversation.id;
    await ask(onA, 'typing:start', { conversationId });
    await ask(onA, 'typing:stop', { conversationId });
    await receives(onB, 'typing', [true, false], ({ typing }) => typing);

    const message = await say(onA, conversation, 'Habari 🙂');
    await receives(onB, 'message:new', [message]);
    const receipt = { conversationId, seq: 1 };
    await ask(onB, 'message:received', receipt);
    await ask(onB, 'conversation:read', receipt);
    for (const socket of [onA, secondDevice]) {
        await receives(socket, 'message:read', [receipt]);
        await receives(socket, 'message:delivered', [receipt]);
        await receives(socket, 'message:new', [message]);
    }
});

test('a job posted on one is on the board of the other, and its poster hears of an application', async () => {
    const { amina, baraka, onA } = await meet();
    const job = await postJob(amina);
    await eventually(async () => assert.ok(await isOnBoard(baraka, 'jobsGlobal', job)));
    await applyTo(baraka, job);
    await receives(onA, 'notification:new', ['application'], ({ type }) => type);
});

test('a write sent to both under one key happens once', async () => {
    const amina = await a.signUp({ at: NAIROBI });
    const post = (on) => on.as(amina).post('/jobs', JOB, { 'idempotency-key': 'same' });
    const [first, second] = await Promise.all([post(a), post(b)]);
    assert.equal(first.id, second.id);
});

test('a file uploaded to one is served by the other, to those who may see it', async () => {
    const { amina, baraka, onA, conversation } = await meet();
    const video = await uploadVideo(amina);
    await say(onA, conversation, { kind: 'video', mediaId: video.id });
    const whole = await bytesOf(amina, video.url);
    assert.deepEqual(await bytesOf(baraka, video.url), whole);
    const part = await bytesOf(baraka, video.url, { range: 'bytes=10-99' });
    assert.deepEqual(part, whole.subarray(10, 100));
    assert.equal((await fetchMedia(await b.signUp(), video.url)).status, 403);
});

for (const [ending, end] of Object.entries({
    'signing out': (person) => person.post('/auth/logout', { refreshToken: person.refreshToken }),
    'deleting the account': (person) => person.delete('/me'),
})) {
    test(`${ending} on one ends the tokens and sockets on the other`, async () => {
        const amina = await a.signUp();
        const socket = await b.as(amina).connect();
        await b.as(amina).get('/me');
        await end(amina);
        await eventually(() => assert.ok(socket.disconnected));
        await assertRefused(b.as(amina).get('/me'), 'UNAUTHORIZED');
        const { refreshToken } = amina;
        await assertRefused(b.as().post('/auth/refresh', { refreshToken }), 'UNAUTHORIZED');
    });
}

test('password guesses are counted over both servers, and a right one clears the count', async () => {
    const { email } = await a.signUp();
    const logIn = (on, password) => on.as().post('/auth/login', { email, password });
    async function guess(times) {
        for (let made = 0; made < times; made++) {
            await assertRefused(logIn([a, b][made % 2], 'not the password'), 'WRONG_CREDENTIALS');
        }
    }
    await guess(3);
    await logIn(b, PASSWORD);
    await guess(10);
    for (const on of [a, b]) await assertRefused(logIn(on, PASSWORD), 'RATE_LIMITED');
});

test('a backup restores into a new database and bucket, on which two servers carry on', async (t) => {
    const amina = await a.signUp();
    const photo = await uploadPhoto(amina, 'avatar');
    await amina.patch('/me', { photoId: photo.id });
    const file = path.join(cluster.settings.DATA_DIR, 'backup.tar.gz');
    const copy = await createDataStore();
    for (const [settings, command] of [
        [cluster.settings, 'backup'],
        [copy.settings, 'restore'],
    ]) {
        const { exitCode, output } = await operate(settings, command, file);
        assert.equal(exitCode, 0, output);
    }
    assert.deepEqual(await listStoredFiles(copy.settings), await listStoredFiles(cluster.settings));

    const restored = await startCluster(t, { settings: copy.settings });
    t.after(copy.remove);
    for (const on of [restored.a, restored.b]) {
        assert.deepEqual(await bytesOf(on.as(amina), photo.url), await bytesOf(amina, photo.url));
    }
});

test('two servers that start together migrate once, and run each turn of a job once', async (t) => {
    const args = [path.join(import.meta.dirname, 'serveWithJobs.js')];
    const { settings, onEnd } = await startCluster(t, { args });
    const { db, dialect, close } = await openData(readConfig(settings));
    onEnd(close);
    assert.deepEqual(await appliedMigrations(db, dialect), await knownMigrations());

    async function runsOf(name) {
        const query = db.selectFrom('storedValues').select('json');
        const rows = await query.where('key', 'like', `ran ${name} %`).execute();
        return rows.map(({ json }) => json);
    }
    const before = (await runsOf('often')).length;
    const started = Date.now();
    await patiently(async () => assert.ok((await runsOf('often')).length >= before + 6));
    // Six turns span ten seconds. Were each run twice, six runs would span four.
    assert.ok(Date.now() - started > 7000);
    assert.equal((await runsOf('yearly')).length, 1);
    assert.equal((await runsOf('local')).length, 2);
});
