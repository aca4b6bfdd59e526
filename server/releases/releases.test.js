// What each kept release stored must open whole in this one.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as tar from 'tar';
import { ON_DISK, createDataStore } from '../src/testing/dataStore.js';
import { readAllPages } from '../src/testing/listings.js';
import { device } from '../src/testing/nativeModules.js';
import { loadApp } from '../src/testing/phoneApp.js';
import { eventually, startServer } from '../src/testing/server.js';
import { read } from './reads.js';
import { runCommand } from './sampleLives.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' };
// A bucket refuses requests from a clock that has been set back.
const NO_SHARED_SERVICES = { ...ON_DISK, REDIS_URL: '' };

const WAYS_TO_OPEN = {
    async 'data folder'(folder, env) {
        await tar.extract({ file: path.join(folder, 'data.tar.gz'), cwd: env.DATA_DIR });
        return { ...env, DATABASE_URL: '' };
    },
    async backup(folder, env) {
        await runCommand({ env }, 'restore', path.join(folder, 'backup.tar.gz'));
        return env;
    },
};

/** Serves a release with the clock stopped at `now`, since tokens, Statuses and deadlines expire. */
async function serve(t, folder, way, now) {
    const store = await createDataStore();
    const settings = await WAYS_TO_OPEN[way](folder, { ...store.settings, ...NO_SHARED_SERVICES });
    t.mock.timers.enable({ apis: ['Date'], now });
    const server = await startServer(settings);
    t.after(store.remove);
    return server;
}

async function signIn({ visitor, clientWith }, { email, password }) {
    return clientWith((await visitor.post('/auth/login', { email, password })).accessToken);
}

/** `value` without the fields that `model` lacks, since a later release may add fields. */
function trimmed(value, model) {
    if (Array.isArray(value)) return value.map((item, index) => trimmed(item, model?.[index]));
    if (!value || !model || typeof value !== 'object') return value;
    return Object.fromEntries(
        Object.keys(model).map((key) => [key, trimmed(value[key], model[key])]),
    );
}

const assertHolds = (value, model) => assert.deepEqual(trimmed(value, model), model);

function loadPhone({ keychain, storage, files }) {
    const bytes = Object.entries(files).map(([uri, text]) => [uri, Buffer.from(text, 'base64')]);
    const stored = {
        keychain: Object.entries(keychain),
        storage: Object.entries(storage),
        files: bytes,
    };
    for (const [part, entries] of Object.entries(stored)) {
        device[part].clear();
        entries.forEach(([key, value]) => device[part].set(key, value));
    }
}

async function assertDelivered(sender, drafts) {
    for (const conversationId of new Set(drafts.map((draft) => draft.conversationId))) {
        const own = drafts.filter((draft) => draft.conversationId === conversationId);
        const all = await readAllPages(sender, `/conversations/${conversationId}/messages`, {
            after: 0,
        });
        const sent = all.filter(({ clientId }) => own.some((draft) => draft.clientId === clientId));
        assertHolds(
            sent,
            own.map(({ failure, mediaId, ...draft }) => draft),
        );
        for (const { kind, mediaUrl } of sent.filter((message) => message.mediaUrl)) {
            const { contentType } = await read(sender, mediaUrl.replace('/api', ''));
            assert.equal(contentType, CONTENT_TYPES[kind]);
        }
    }
}

const versions = readdirSync(import.meta.dirname).filter((name) => /^\d+\.\d+\.\d+$/.test(name));
assert.ok(versions.length > 0);

for (const version of versions) {
    const folder = path.join(import.meta.dirname, version);
    const readJson = (name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8'));
    const { recordedAt, people, reads, unsent } = readJson('expected.json');
    const then = Date.parse(recordedAt);

    for (const way of Object.keys(WAYS_TO_OPEN)) {
        test(`${version}, ${way}: people are still signed in, and get the same data and files`, async (t) => {
            const server = await serve(t, folder, way, then);
            for (const [role, { refreshToken }] of Object.entries(people)) {
                const { accessToken } = await server.visitor.post('/auth/refresh', {
                    refreshToken,
                });
                const person = server.clientWith(accessToken);
                for (const kept of reads.filter(({ as }) => as === role)) {
                    const { as, path } = kept;
                    assertHolds({ as, path, ...(await read(person, path)) }, kept);
                }
            }
        });

        test(`${version}, ${way}: a year on, passwords work, pins stay put and the Status is gone`, async (t) => {
            const server = await serve(t, folder, way, then + YEAR_MS);
            for (const [role, account] of Object.entries(people)) {
                const person = await signIn(server, account);
                const { body } = reads.find(({ as, path }) => as === role && path === '/me');
                const { locationMode: mode, lat, lng, placeId } = body;
                // Saving the same place again works the pin out afresh, from the stored key.
                const place = mode === 'gps' ? { lat: lat + 1e-5, lng } : { placeId };
                const { publicPoint } = await person.put('/me/location', { mode, ...place });
                assert.deepEqual(publicPoint, body.profile.exactPin ? place : body.publicPoint);
                assert.deepEqual((await person.get('/statuses')).items, []);
            }
        });
    }

    test(`${version}, outbox: pending messages are sent once and in order, and failed ones can be retried`, async (t) => {
        const server = await serve(t, folder, 'backup', then);
        loadPhone(readJson('phone.json'));
        const app = await loadApp(server.address);
        t.after(app.openOutbox(people.client.id, () => {}));
        t.after(app.closeSocket);
        const waiting = () => app.useOutbox.getState().entries;
        const untilWaiting = (drafts) =>
            eventually(() =>
                assert.deepEqual(
                    waiting().map(({ draft, failure }) => [draft.clientId, failure?.code]),
                    drafts.map(({ clientId, failure }) => [clientId, failure]),
                ),
            );
        const failedBy = (...codes) => unsent.filter(({ failure }) => codes.includes(failure));
        await untilWaiting(unsent);

        app.openSocket();
        await untilWaiting(unsent.filter(({ failure }) => failure));
        const sender = await signIn(server, people.client);
        await assertDelivered(sender, failedBy(undefined));

        await (await signIn(server, people.blocker)).delete(`/blocks/${people.client.id}`);
        for (const entry of waiting()) await app.retryMessage(entry);
        await untilWaiting(failedBy('DAMAGED_FILE'));
        await assertDelivered(sender, failedBy('CANNOT_MESSAGE', 'MEDIA_NOT_FOUND'));
        await eventually(() => assert.equal(device.files.size, 1));
    });
}
