import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { NAIROBI, eventually, startServer } from '../testing/server.js';
import { operate, spawnServer } from '../testing/serverProcess.js';

const { env, address, visitor, signUp } = await startServer();

async function succeed(...args) {
    const { exitCode, output } = await operate(env, ...args);
    assert.equal(exitCode, 0, output);
    return output;
}

async function assertExplains(running, message) {
    const { exitCode, output } = await running;
    assert.match(output, message);
    assert.doesNotMatch(output, /^\s+at /m);
    assert.equal(exitCode, 1);
}

async function fileOf(contents) {
    const file = path.join(env.DATA_DIR, `${randomUUID()}.json`);
    await writeFile(file, contents);
    return file;
}

test('help names every command', async () => {
    const help = await succeed('--help');
    for (const name of ['serve', 'seed', 'moderator', 'category', 'rates', 'backup', 'restore']) {
        assert.match(help, new RegExp(`^  ${name} `, 'm'));
    }
});

test('bad settings are explained without a stack', async () => {
    const serveWith = (settings) => operate({ ...env, ...settings }, 'serve');
    await assertExplains(serveWith({ PORT: 'eighty' }), /Bad setting. PORT/);
    await assertExplains(serveWith({ PORT: new URL(address).port }), /Port \d+ is in use/);
    await assertExplains(serveWith({ DATA_DIR: await fileOf('') }), /Cannot use a file or folder/);
    const gone = await startServer();
    await gone.app.close();
    const DATABASE_URL = `postgres://user:secret@${new URL(gone.address).host}/market`;
    await assertExplains(serveWith({ DATABASE_URL }), /^Cannot reach [\d.:]+ Check DATABASE_URL/);
});

test('seed shows progress, reaches a running server, and refuses to run twice', async () => {
    const empty = await startServer();
    const seed = (count) => operate(empty.env, 'seed', '--experts', count);
    await assertExplains(seed('1.5'), /whole number/);
    assert.match((await seed('3,000')).output, /Experts: 2,000 of 3,000\n[^]*Added 3,000/);
    await assertExplains(seed('5'), /already has people/);
    const viewer = await empty.signUp({ at: NAIROBI });
    await eventually(async () => {
        assert.equal((await viewer.get('/experts', { bbox: '-180,-90,180,90' })).total, 3000);
    });
});

test('a moderator is made and unmade while serving, however the email is typed', async () => {
    const person = await signUp();
    await succeed('moderator', 'add', ` ${person.email.toUpperCase()} `);
    assert.equal((await person.get('/me')).isModerator, true);
    assert.ok((await succeed('moderator', 'list')).includes(person.email));
    await succeed('moderator', 'remove', person.id);
    assert.equal((await person.get('/me')).isModerator, false);
    await assertExplains(operate(env, 'moderator', 'add', 'nobody@example.com'), /No account/);
});

test('an added category can be chosen at once, and corrected later', async () => {
    await succeed(
        'category',
        'add',
        'Pet care',
        '--en',
        'Pets',
        '--fr',
        'Animaux',
        '--icon',
        'paw',
    );
    await succeed('category', 'add', 'pet_care', '--en', 'Pet care', '--sw', 'Wanyama');
    await eventually(async () => {
        assert.deepEqual((await visitor.get('/catalog')).categories.slice(14), [
            {
                key: 'pet_care',
                icon: 'paw',
                labels: { en: 'Pet care', fr: 'Animaux', sw: 'Wanyama' },
            },
        ]);
    });
    const person = await signUp({ profile: { categories: ['pet_care'] } });
    assert.deepEqual((await person.get('/me')).profile.categories, ['pet_care']);
    await assertExplains(operate(env, 'category', 'add', 'legal', '--en', 'Law'), /built in/);
    await assertExplains(
        operate(env, 'category', 'add', '3d', '--en', '3D'),
        /starts with a letter/,
    );
    await assertExplains(operate(env, 'category', 'add', 'farming', '--en', ' '), /--en needs/);
});

test('imported rates apply at once, and currencies left out keep theirs', async () => {
    const { rates: before } = await visitor.get('/catalog');
    const savedOnWindows = '\ufeff{"date": "2027-01-31",\r\n"perUsd": {" kes": 150.5}}';
    await succeed('rates', 'import', await fileOf(savedOnWindows));
    await eventually(async () => {
        assert.deepEqual((await visitor.get('/catalog')).rates, {
            date: '2027-01-31',
            perUsd: { ...before.perUsd, KES: 150.5 },
        });
    });
});

test('a bad rates file changes nothing, and its fault is named', async () => {
    const { rates } = await visitor.get('/catalog');
    const dated = (perUsd) => JSON.stringify({ date: '2027-02-28', perUsd });
    const faults = [
        ['KES;129', /must be JSON/],
        ['{"date": "01/02/2027", "perUsd": {"KES": 1}}', /year-month-day/],
        [dated({ KES: '1,500' }), /"KES": "1,500" needs a number/],
        [dated({ EUR: 0.9, KES: 0 }), /"KES": 0 needs a number above 0/],
        [dated({ EUR: 1, USD: 1.1 }), /one US dollar/],
        [dated({ KES: 1, kes: 2 }), /two different rates/],
    ];
    for (const [contents, message] of faults) {
        await assertExplains(operate(env, 'rates', 'import', await fileOf(contents)), message);
    }
    assert.deepEqual((await visitor.get('/catalog')).rates, rates);
});

test('serve answers a request that is open when it is told to stop, then exits cleanly', async () => {
    const server = await spawnServer(env);
    const request = http.request(`${server.address}/api/auth/login`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', expect: '100-continue' },
        agent: new http.Agent({ keepAlive: true }),
    });
    await once(request, 'continue');
    const stopping = server.stop();
    await eventually(() => assert.rejects(fetch(`${server.address}/api/health`)));
    request.end('{}');
    const [response] = await once(request, 'response');
    assert.equal(response.resume().statusCode, 400);
    assert.equal(await stopping, 0);
});
