// A server process whose SQLite database, media and log share one small disk, which really fills.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after, afterEach, before, describe, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { say, startChat } from '../testing/chat.js';
import { NAIROBI, assertRefused, createClient, eventually, signUpAt } from '../testing/client.js';
import { listStoredFiles } from '../testing/dataStore.js';
import { postJob } from '../testing/listings.js';
import { PDF, fetchMedia, fixture, upload, uploadPhoto } from '../testing/media.js';
import { COMMAND, operate } from '../testing/serverProcess.js';
import { mountSmallDisk } from './smallDisk.js';

const BLOCK = 4096;
const disk = mountSmallDisk();

describe('on a full disk', { skip: !disk && 'needs the right to mount a tmpfs' }, () => {
    const inDisk = (name) => path.join(disk.folder, name);
    const readLog = () => readFileSync(inDisk('log'), 'utf8');
    const listFiles = () => listStoredFiles({ DATA_DIR: disk.folder });
    const sockets = [];
    let server, address, person, partner, conversation, photo;

    async function start(PORT = '0') {
        const log = openSync(inDisk('log'), 'a');
        const env = { PORT, DATA_DIR: disk.folder, LOG_LEVEL: 'debug', RATE_LIMIT_FACTOR: '1000' };
        server = spawn(process.execPath, [COMMAND, 'serve'], { env, stdio: ['ignore', log, log] });
        server.exited = once(server, 'exit');
        await eventually(async () => {
            address ??= readLog().match(/ready at (\S+)/)[1];
            await createClient(address).get('/health');
        }, Date.now() + 90_000);
    }

    function stop(signal) {
        server.kill(signal);
        return server.exited;
    }

    function inDatabase(work) {
        const database = new Sqlite(inDisk('expert-market.sqlite'));
        try {
            return work(database);
        } finally {
            database.close();
        }
    }

    /** Writes go on while SQLite's log has room to reuse, so that room is given up too. */
    function fill(spareBytes) {
        disk.makeRoom();
        inDatabase((database) => database.pragma('wal_checkpoint(truncate)'));
        disk.fill(spareBytes);
    }

    async function assertReadsWork(reader) {
        assert.equal((await reader.get('/me')).id, person.id);
        assert.equal((await reader.get('/experts', { bbox: '36,-2,37,-1' })).total, 1);
        assert.equal((await reader.get('/conversations')).items.length, 1);
        const file = await fetchMedia(reader, photo.url);
        assert.equal((await file.arrayBuffer()).byteLength, photo.bytes);
    }

    before(async () => {
        await start();
        person = await signUpAt(address, { at: NAIROBI, expertMode: true }, sockets);
        partner = await signUpAt(address, {}, sockets);
        conversation = await startChat(person, partner);
        await say(await partner.connect(), conversation, 'Hello');
        photo = await uploadPhoto(person, 'chat');
    });

    afterEach(() => {
        disk.makeRoom();
        assert.equal(server.exitCode, null, readLog().slice(-1000));
        const integrity = inDatabase((database) => database.pragma('integrity_check'));
        assert.deepEqual(integrity, [{ integrity_check: 'ok' }]);
    });

    after(async () => {
        sockets.forEach((socket) => socket.close());
        await stop('SIGKILL');
        disk.unmount();
    });

    test('writes are refused by name and change nothing, and work again once there is room', async () => {
        const socket = await person.connect();
        const readAll = () =>
            Promise.all(
                ['/me', '/me/jobs', `/conversations/${conversation.id}/messages`].map((list) =>
                    person.get(list),
                ),
            );
        const stored = await readAll();
        const writes = [
            () => person.patch('/me', { displayName: 'Renamed' }),
            () => postJob(person),
            () => signUpAt(address),
            () => say(socket, conversation, 'Are you there?'),
            () => uploadPhoto(person, 'chat'),
        ];
        fill();
        for (const write of writes) await assert.rejects(write, { code: 'STORAGE_FULL' });
        assert.deepEqual(await readAll(), stored);
        await assertReadsWork(person);

        disk.makeRoom();
        for (const write of writes) await write();
    });

    test('a person stays signed in past the end of their access token', async () => {
        const refresh = ({ refreshToken }) =>
            createClient(address).post('/auth/refresh', { refreshToken });
        fill();
        const session = await refresh(await refresh(person));
        await assertReadsWork(createClient(address, session.accessToken));

        disk.makeRoom();
        await refresh(await refresh(session));
    });

    test('wherever an upload runs out of room, it leaves no part of itself', async () => {
        const raw = { width: 200, height: 200, channels: 3 };
        const files = [
            [
                'chat',
                await sharp(randomBytes(200 * 200 * 3), { raw })
                    .jpeg()
                    .toBuffer(),
            ],
            ['chat', fixture('clip.mp4')],
            ['application', Buffer.concat([PDF, Buffer.alloc(5 * BLOCK)])],
        ];
        for (const [purpose, bytes] of files) {
            const stored = await listFiles();
            let outcome;
            for (let spare = 0; !outcome?.id; spare += 2 * BLOCK) {
                fill(spare);
                outcome = await upload(person, purpose, bytes, 'a', {
                    'idempotency-key': randomUUID(),
                }).catch((error) => error);
                assert.equal(outcome.code, outcome.id ? undefined : 'STORAGE_FULL');
                assert.deepEqual(readdirSync(inDisk('incoming')), []);
                if (!outcome.id) assert.deepEqual(await listFiles(), stored);
            }
            const file = await fetchMedia(person, outcome.url);
            assert.equal((await file.arrayBuffer()).byteLength, outcome.bytes);
        }
    });

    test('a large upload is told so while it is still being sent', async () => {
        fill(100 * BLOCK);
        await assertRefused(upload(person, 'chat', Buffer.alloc(30e6)), 'STORAGE_FULL');
    });

    test('a log that cannot be written stops nothing, and goes on once there is room', async () => {
        const refusals = 1500;
        const countLogged = () => readLog().split('request failed').length;
        const loggedBefore = countLogged();
        fill();
        for (let turn = 0; turn < refusals; turn++) {
            await assertRefused(person.patch('/me', { language: 'fr' }), 'STORAGE_FULL');
        }
        disk.makeRoom();
        await eventually(async () => {
            await person.get('/blocks');
            assert.match(readLog(), /\/api\/blocks/);
        });
        const kept = countLogged() - loggedBefore;
        assert.ok(kept > 0 && kept < refusals, `${kept} lines waited in memory`);
    });

    test('a server that was killed starts again, and serves what it had', async () => {
        fill();
        await stop('SIGKILL');
        await start(new URL(address).port);
        await assertReadsWork(person);
    });

    test('a server that was stopped needs a little room to start, and says so', async () => {
        fill();
        await stop('SIGTERM');
        disk.fill();
        const { exitCode, output } = await operate({ DATA_DIR: disk.folder, PORT: '0' }, 'serve');
        assert.deepEqual(
            [exitCode, output.trim()],
            [1, 'A disk is full. Make room, and try again.'],
        );
        disk.makeRoom();
        await start(new URL(address).port);
        await assertReadsWork(person);
    });
});
