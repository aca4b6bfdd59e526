// node server/releases/record.js: keeps what this version stores, for later versions to open.
import assert from 'node:assert/strict';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import * as tar from 'tar';
import manifest from '../../package.json' with { type: 'json' };
import { listTables } from '../src/commands/backupLayout.js';
import { startIdentityProvider } from '../src/testing/identityProvider.js';
import { PASSWORD, startServer } from '../src/testing/server.js';
import { read } from './reads.js';
import { RATES, liveSampleLives, runCommand } from './sampleLives.js';
import { fillOutbox } from './sampleOutbox.js';

const AROUND_NAIROBI = 'bbox=36.78,-1.32,36.85,-1.25';

const LISTS = [
    ...['', '/jobs', '/applications', '/showcase', '/verification-requests'].map(
        (own) => `/me${own}`,
    ),
    ...['expertsGlobal', 'jobsLocal', 'jobsGlobal', 'showcase'].map((board) => `/boards/${board}`),
    ...['/blocks', '/conversations', '/notifications', '/statuses/rings'],
    `/experts?${AROUND_NAIROBI}`,
    `/experts/list?${AROUND_NAIROBI}&category=farming&priceMax=12&currency=USD`,
    '/moderation/verification-requests',
    '/moderation/reports?state=open',
    '/moderation/reports?state=resolved',
];

const PATHS_OF_A_ROW = {
    users: (id) => [`/profiles/${id}`, `/profiles/${id}/reviews`, `/statuses?ownerId=${id}`],
    jobs: (id) => [`/jobs/${id}`, `/jobs/${id}/applications`],
    showcaseItems: (id) => [`/showcase/${id}`],
    statuses: (id) => [`/statuses/${id}/views`],
    conversations: (id) => [`/conversations/${id}/messages`],
    media: (id) => [`/media/${id}`, `/media/${id}/thumbnail`],
};

/** Every list and record as each person gets it, refusals included. */
async function readEverything({ ctx }, people) {
    const paths = [...LISTS];
    for (const [table, pathsOf] of Object.entries(PATHS_OF_A_ROW)) {
        const rows = await ctx.db.selectFrom(table).select('id').execute();
        paths.push(...rows.flatMap(({ id }) => pathsOf(id)));
    }
    const reads = [{ as: 'client', path: '/catalog', status: 200, body: { rates: RATES } }];
    for (const [as, person] of Object.entries(people)) {
        for (const path of paths) reads.push({ as, path, ...(await read(person, path)) });
    }
    return reads;
}

function startSocialSignIn({ address }) {
    const query = new URLSearchParams({
        provider: 'google',
        redirect_uri: 'expertmarket://auth',
        state: 'sample',
        code_challenge: 'A'.repeat(43),
    });
    return fetch(`${address}/api/auth/social/start?${query}`, { redirect: 'manual' });
}

async function assertNoEmptyTable({ db, dialect }) {
    for (const { name } of await listTables(db, dialect)) {
        const row = await db.selectFrom(name).selectAll().executeTakeFirst();
        assert.ok(row, `Give the table ${name} a row in sampleLives.js`);
    }
}

test(`record ${manifest.version}`, async (t) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'expert-market-release-'));
    const provider = await startIdentityProvider();
    t.after(() => Promise.all([provider.stop(), rm(folder, { recursive: true })]));
    const inRelease = (name) => path.join(folder, name);
    const server = await startServer({
        DATABASE_URL: '',
        OIDC_PROVIDERS: 'google',
        ...provider.settingsAs('GOOGLE'),
    });

    const people = await liveSampleLives(server);
    const { unsent, ...phone } = await fillOutbox(server, people);
    await startSocialSignIn(server);
    await assertNoEmptyTable(server.ctx);
    const signInOf = ([role, { id, email, refreshToken }]) => [
        role,
        { id, email, password: PASSWORD, refreshToken },
    ];
    const expected = {
        recordedAt: new Date().toISOString(),
        people: Object.fromEntries(Object.entries(people).map(signInOf)),
        unsent,
        reads: await readEverything(server, people),
    };
    await server.app.close();

    await runCommand(server, 'backup', inRelease('backup.tar.gz'));
    const archive = { file: inRelease('data.tar.gz'), gzip: { level: 9 }, portable: true };
    await tar.create({ ...archive, cwd: server.env.DATA_DIR }, ['.']);
    await writeFile(inRelease('phone.json'), `${JSON.stringify(phone, null, 4)}\n`);
    const aReadALine = JSON.stringify(expected).replaceAll('{"as":', '\n{"as":');
    await writeFile(inRelease('expected.json'), `${aReadALine}\n`);
    const kept = path.join(import.meta.dirname, manifest.version);
    await cp(folder, kept, { recursive: true, force: false, errorOnExist: true });
});
