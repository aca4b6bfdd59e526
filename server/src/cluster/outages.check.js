// One fault at a time, each at its worst moment. Run by `npm run test:cluster`.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import { PASSWORD, assertRefused } from '../testing/client.js';
import { fetchMedia, uploadPhoto } from '../testing/media.js';
import { startCluster } from './cluster.js';
import { VIEW, openPhones, patiently } from './phone.js';

// A request that hangs fails its test at this limit.
const scenario = (name, run) =>
    test(name, { timeout: 300_000 }, async (t) => {
        const cluster = await startCluster(t, { settings: { LOG_LEVEL: 'silent' } });
        await run({ ...cluster, ...(await openPhones(cluster)) });
    });

const holds = (phone, chat) => patiently(() => assert.deepEqual(phone.chat(), chat));
const reports = (machine, status) =>
    patiently(async () => assert.deepEqual(await machine.as().get('/health'), { status }));

describe('outages', { concurrency: 3 }, () => {
    for (const fault of ['cut', 'silence']) {
        scenario(`Redis, ${fault}: all is served, and chats catch up`, async (world) => {
            const { a, b, amina, baraka } = world;
            a.links.redis[fault]();
            await amina.say('Sent while the sender was cut off');
            await a.as().post('/auth/login', { email: amina.email, password: PASSWORD });
            await reports(a, 'degraded');
            await amina.put('/me/expert-mode', { on: false });
            await patiently(async () => assert.equal((await baraka.assertMapIsCurrent()).total, 1));
            await baraka.say('Sent while the reader was cut off');

            a.links.redis.mend();
            const chat = await amina.storedChat();
            assert.equal(chat.length, 2);
            await Promise.all([holds(amina, chat), holds(baraka, chat)]);
            await Promise.all([reports(a, 'ok'), reports(b, 'ok')]);
        });

        scenario(`PostgreSQL, ${fault}: the map stays, and the rest is refused`, async (world) => {
            const { a, amina, baraka } = world;
            await patiently(amina.assertMapIsCurrent);
            a.links.database[fault]();
            // More than the pool has connections, so that some wait for one.
            const calls = Array.from({ length: 30 }, () =>
                amina.patch('/me', { displayName: 'A' }),
            );
            await Promise.all(calls.map((call) => assertRefused(call, 'SERVER_UNAVAILABLE')));
            await assert.rejects(amina.ask('message:send', amina.draft('No')), /UNAVAILABLE/);
            await patiently(() => assertRefused(a.as().get('/health'), 'SERVER_UNAVAILABLE'));
            assert.equal((await amina.get('/experts', VIEW)).total, 2);

            await baraka.put('/me/expert-mode', { on: false });
            await baraka.say('Its receipt is refused');
            await holds(amina, ['Its receipt is refused']);
            a.links.database.mend();
            await patiently(() => assert.equal(baraka.partnerHasReceived, 1));
            await patiently(async () => assert.equal((await amina.assertMapIsCurrent()).total, 1));
            await reports(a, 'ok');
        });

        scenario(`the bucket, ${fault}: only files are refused`, async ({ a, amina, baraka }) => {
            const photo = await uploadPhoto(amina, 'avatar');
            a.links.bucket[fault]();
            const [download] = await Promise.all([
                fetchMedia(amina, photo.url),
                assertRefused(uploadPhoto(amina, 'avatar'), 'SERVER_UNAVAILABLE'),
                amina.say('Still here'),
            ]);
            assert.equal(download.status, 503);
            await holds(baraka, ['Still here']);
            a.links.bucket.mend();
            assert.equal((await fetchMedia(amina, photo.url)).status, 200);
        });
    }

    scenario('a server dies between a commit and its news', async ({ a, amina, baraka }) => {
        a.links.redis.cut();
        await amina.say('Last words');
        await a.stop('SIGKILL');
        await holds(baraka, ['Last words']);
        await amina.say('From the other server');
        await holds(baraka, ['Last words', 'From the other server']);
    });

    scenario('the answer to a commit is lost', async ({ a, amina, baraka }) => {
        a.links.database.loseCommitOf('Stored, though');
        await amina.say('Stored, though the server was not told so');
        await holds(baraka, ['Stored, though the server was not told so']);
        assert.deepEqual(await amina.storedChat(), baraka.chat());
        assert.ok(baraka.connections > 1, 'It came by catching up');
    });

    scenario('a machine loses power while it holds a lock', async (world) => {
        const { a, amina, baraka, settings, onEnd } = world;
        const admin = new pg.Client(settings.DATABASE_URL);
        await admin.connect();
        onEnd(() => admin.end());
        // Amina's write queues for this lock, and is given it once her server has gone.
        await admin.query('begin; lock table conversations in exclusive mode');
        const sending = amina.say('Sent again');
        await patiently(async () => {
            const { rowCount } = await admin.query(
                "select from pg_locks where relation = 'conversations'::regclass and not granted",
            );
            assert.ok(rowCount > 0);
        });
        a.links.database.silence();
        await a.stop('SIGKILL');
        await admin.query('commit');
        await sending;
        await holds(baraka, ['Sent again']);
    });

    scenario('a server starts while Redis is away, and joins later', async (world) => {
        const { a, baraka, amina } = world;
        assert.equal(await a.stop(), 0);
        a.links.redis.cut();
        await a.start();
        await reports(a, 'degraded');
        const socket = await a.as(amina).connect();
        await socket.emitWithAck('message:send', amina.draft('From the new server'));
        a.links.redis.mend();
        await holds(baraka, ['From the new server']);
        await reports(a, 'ok');
        assert.equal(await a.stop(), 0);
    });
});
