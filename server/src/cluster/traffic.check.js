// Real restarts under traffic, on a PostgreSQL and a Redis of this test's own.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../../scripts/services/postgres.js';
import { startRedis } from '../../../scripts/services/redis.js';
import { NAIROBI } from '../testing/client.js';
import { JOB, readAllPages } from '../testing/listings.js';
import { startCluster } from './cluster.js';
import { openPhones, patiently } from './phone.js';

const PAIRS = 3;
const PAUSE_MS = 100;
const ROUNDS_BETWEEN_FAULTS = 3;

const numbered = (phone, count) => Array.from({ length: count }, (_, at) => `${phone.id} ${at}`);
const pointOf = (round) => ({ lat: NAIROBI.lat + (round % 10) / 200, lng: NAIROBI.lng });

/** Each round is a message, a job and a move, all acknowledged. */
function keepBusy(phone) {
    let isBusy = true;
    phone.rounds = 0;
    const work = (async () => {
        for (; isBusy; phone.rounds++) {
            const text = `${phone.id} ${phone.rounds}`;
            const once = { 'idempotency-key': randomUUID() };
            const move = { mode: 'gps', ...pointOf(phone.rounds) };
            await Promise.all([
                phone.say(text),
                phone.persist(() => phone.post('/jobs', { ...JOB, title: text }, once)),
                phone.persist(() => phone.put('/me/location', move)),
            ]);
            await sleep(PAUSE_MS);
        }
    })();
    return () => {
        isBusy = false;
        return work;
    };
}

async function assertChatWhole(pair) {
    const stored = await pair[0].storedChat();
    for (const phone of pair) {
        const own = stored.filter((body) => body.startsWith(phone.id));
        assert.deepEqual(own, numbered(phone, phone.rounds));
        await patiently(() => assert.deepEqual(phone.chat(), stored));
        await patiently(() => assert.equal(phone.partnerHasReceived, stored.length));
    }
}

async function assertJobsWhole(phones, machines) {
    const titles = phones.flatMap((phone) => numbered(phone, phone.rounds)).sort();
    for (const machine of machines) {
        await patiently(async () => {
            const jobs = await readAllPages(machine.as(phones[0]), '/boards/jobsGlobal');
            assert.deepEqual(jobs.map(({ title }) => title).sort(), titles);
        });
    }
}

async function assertPinsWhole(phones) {
    for (const phone of phones) {
        const { lat, publicPoint } = await phone.get('/me');
        assert.equal(lat, pointOf(phone.rounds - 1).lat);
        await patiently(async () => {
            const card = await phones[0].get(`/experts/${phone.id}`);
            assert.deepEqual([card.lat, card.lng], [publicPoint.lat, publicPoint.lng]);
            assert.equal((await phone.assertMapIsCurrent()).total, phones.length);
        });
    }
}

test(
    'no write is lost or doubled, and all converges, through kills and restarts',
    { timeout: 600_000 },
    async (t) => {
        const [postgres, redis] = [await startPostgres(), await startRedis()];
        const starting = startCluster(t, {
            services: { TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url },
            settings: { LOG_LEVEL: 'silent' },
        });
        const cluster = await starting.finally(() =>
            t.after(() => Promise.all([postgres.stop(), redis.stop()])),
        );
        const { a, b } = cluster;
        const pairs = [];
        while (pairs.length < PAIRS) pairs.push(Object.values(await openPhones(cluster)));
        const phones = pairs.flat();
        const stops = phones.map(keepBusy);
        cluster.onEnd(() => stops.forEach((stop) => stop()));

        async function everyoneGetsOn() {
            const goals = phones.map(({ rounds }) => rounds + ROUNDS_BETWEEN_FAULTS);
            await patiently(() => assert.ok(phones.every(({ rounds }, at) => rounds >= goals[at])));
        }
        const whileDatabaseIsDown = () =>
            patiently(async () => {
                for (const on of [a, b])
                    assert.equal((await on.as().send('GET', '/health')).status, 503);
            });
        const faults = [
            () => redis.restart({ signal: 'SIGKILL', meanwhile: everyoneGetsOn }),
            () => postgres.restart({ meanwhile: whileDatabaseIsDown }),
            () => a.stop('SIGKILL').then(everyoneGetsOn).then(a.start),
            // SIGQUIT is a crash: it writes no checkpoint, and recovers from its log.
            () => Promise.all([postgres.restart({ signal: 'SIGQUIT' }), redis.restart()]),
            async () => {
                assert.equal(await b.stop(), 0);
                await everyoneGetsOn().then(b.start);
            },
        ];
        for (const fault of faults) {
            await everyoneGetsOn();
            await fault();
        }
        await everyoneGetsOn();
        await Promise.all(stops.map((stop) => stop()));

        [a, b].forEach((machine) => machine.assertRunning());
        for (const pair of pairs) await assertChatWhole(pair);
        await assertJobsWhole(phones, [a, b]);
        await assertPinsWhole(phones);
        assert.deepEqual(
            new Set(phones.flatMap(({ refusals }) => [...refusals])),
            new Set(['SERVER_UNAVAILABLE']),
        );
        t.diagnostic(`${3 * phones.reduce((sum, { rounds }) => sum + rounds, 0)} writes`);
    },
);
