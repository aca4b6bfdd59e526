import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import pg from 'pg';
import { fillSampleWorld } from '../features/samples/index.js';
import { readConfig } from '../platform/config.js';
import { openData } from '../platform/context.js';
import { ON_DISK, createDataStore } from '../testing/dataStore.js';
import { uploadPhoto } from '../testing/media.js';
import { NAIROBI, PASSWORD, startServer } from '../testing/server.js';
import { operate } from '../testing/serverProcess.js';
import { writeBackup } from './backup.js';
import { listTables } from './backupLayout.js';

const folder = await mkdtemp(path.join(tmpdir(), 'expert-market-backups-'));
const stores = [];
after(async () => {
    await rm(folder, { recursive: true });
    for (const store of stores) await store.remove();
});

/** Where the default is PostgreSQL and a bucket, asking for SQLite moves between the two kinds. */
async function emptyPlace(kind) {
    const store = await createDataStore();
    stores.push(store);
    return { ...store.settings, ...(kind === 'sqlite' && { DATABASE_URL: '', ...ON_DISK }) };
}

async function succeed(settings, ...args) {
    const { exitCode, output } = await operate(settings, ...args);
    assert.equal(exitCode, 0, output);
}

async function contentsOf(settings) {
    const { db, dialect, close } = await openData(readConfig(settings));
    const contents = {};
    for (const { name } of await listTables(db, dialect)) {
        const rows = await db.selectFrom(name).selectAll().execute();
        contents[name] = rows.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
    }
    await close();
    return contents;
}

async function setPhoto(person) {
    const { id } = await uploadPhoto(person, 'avatar');
    await person.patch('/me', { photoId: id });
    return id;
}

async function photoOf(person) {
    const { photoId } = await person.get('/me');
    const response = await person.send('GET', `/media/${photoId}`);
    assert.equal(response.status, 200);
    return Buffer.from(await response.arrayBuffer());
}

test('every row of every table survives a move to SQLite and back', async () => {
    const { ctx, env, signUp } = await startServer();
    await ctx.scheduler.stop();
    await fillSampleWorld(ctx);
    await signUp({
        name: 'Zoë "🙂"\u2028\\',
        at: NAIROBI,
        profile: { bio: 'a\r\nb', priceMin: 0.1 + 0.2 },
    });
    const original = await contentsOf(env);

    let source = env;
    for (const [step, kind] of ['sqlite', 'default'].entries()) {
        const file = path.join(folder, `move-${step}.tar.gz`);
        await succeed(source, 'backup', file);
        source = await emptyPlace(kind);
        await succeed(source, 'restore', file);
        assert.deepEqual(await contentsOf(source), original);
    }
});

test('a backup taken amid writes restores to a server that carries on', async () => {
    const first = await startServer();
    const amina = await first.signUp({ at: NAIROBI, expertMode: true });
    await setPhoto(amina);
    const file = path.join(folder, 'busy.tar.gz');
    let isDone = false;
    const backingUp = succeed(first.env, 'backup', file).finally(() => (isDone = true));
    while (!isDone) await first.signUp({ at: NAIROBI });
    await backingUp;
    assert.equal((await stat(file)).mode & 0o777, 0o600);

    const settings = await emptyPlace();
    await succeed(settings, 'restore', file);
    const second = await startServer(settings);
    const aminaAgain = second.clientWith(amina.accessToken);
    assert.deepEqual(await photoOf(aminaAgain), await photoOf(amina));
    await second.visitor.post('/auth/login', { email: amina.email, password: PASSWORD });
    const viewer = await second.signUp({ at: NAIROBI, expertMode: true });
    assert.equal((await viewer.get('/experts', { bbox: '36,-2,37,-1' })).total, 2);
    await second.app.close();
});

test('a photo replaced in the middle of a backup leaves no row without its file', async () => {
    const first = await startServer();
    const amina = await first.signUp();
    const oldId = await setPhoto(amina);
    const data = await openData(readConfig(first.env));
    let newId;
    const storage = {
        async read(key) {
            newId ??= await setPhoto(amina);
            await first.ctx.storage.remove(key.replace(newId, oldId));
            return data.storage.read(key);
        },
    };
    const file = path.join(folder, 'replaced.tar.gz');
    const { files, lostFiles } = await writeBackup({ ...data, storage }, file).finally(data.close);
    assert.deepEqual([files.map((key) => key.includes(newId)), lostFiles], [[true, true], []]);
});

test('nothing is overwritten, and a damaged or incomplete backup is not taken for whole', async () => {
    const { env, signUp } = await startServer(ON_DISK);
    const file = path.join(folder, 'guarded.tar.gz');
    const assertFails = async (settings, args, message) => {
        const { exitCode, output } = await operate(settings, ...args);
        assert.match(output, message);
        assert.equal(exitCode, 1);
    };
    await assertFails(env, ['backup', file], /database is empty/);
    await setPhoto(await signUp());
    await succeed(env, 'backup', file);
    await assertFails(env, ['backup', file], /already exists/);
    await assertFails(env, ['restore', file], /already has people/);

    const settings = await emptyPlace();
    const cutShort = path.join(folder, 'cut-short.tar.gz');
    await writeFile(cutShort, (await readFile(file)).subarray(0, -6));
    await assertFails(settings, ['restore', cutShort], /damaged/);
    await succeed(settings, 'restore', file);

    await rm(path.join(env.DATA_DIR, 'media'), { recursive: true });
    await assertFails(env, ['backup', `${file}.2`], /2 media files are not in storage/);
    assert.ok((await readdir(folder)).every((name) => !name.includes('staging')));
});

test('on PostgreSQL, tables in the schema of their role are backed up like those in public', async () => {
    const source = await emptyPlace();
    if (source.DATABASE_URL) {
        const client = new pg.Client(source.DATABASE_URL);
        await client.connect();
        await client.query('create schema authorization current_user').finally(() => client.end());
    }
    await succeed(source, 'seed', '--experts', '5');
    const [file, target] = [path.join(folder, 'schema.tar.gz'), await emptyPlace('sqlite')];
    await succeed(source, 'backup', file);
    await succeed(target, 'restore', file);
    const restored = await contentsOf(target);
    assert.ok(restored.users.length >= 5);
    assert.deepEqual(restored, await contentsOf(source));
});

test('an interrupted backup or restore leaves no unpacked copy behind', async () => {
    const parent = await mkdtemp(path.join(folder, 'interrupted-'));
    const endless = `
        import { withStaging } from '${new URL('./backupLayout.js', import.meta.url)}';
        await withStaging(process.argv[1], () => new Promise(() => setInterval(console.log, 10)));`;
    const child = spawn(process.execPath, ['--input-type=module', '-e', endless, parent]);
    await once(child.stdout, 'data');
    assert.equal((await readdir(parent)).length, 1);
    child.kill('SIGINT');
    assert.deepEqual(await once(child, 'exit'), [null, 'SIGINT']);
    assert.deepEqual(await readdir(parent), []);
});
