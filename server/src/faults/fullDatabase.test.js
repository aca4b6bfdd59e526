// Needs no special rights, and runs on either database. fullDisk.test.js fills a real disk.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { postJob, readAllPages } from '../testing/listings.js';
import { startServer } from '../testing/server.js';

/** PostgreSQL has no quota, so a trigger raises its error for a full disk. */
const LIMITS = {
    sqlite: {
        impose: 'pragma max_page_count = 1',
        lift: 'pragma max_page_count = 1000000',
    },
    postgres: {
        impose: `create function refuse() returns trigger language plpgsql
                as 'begin raise disk_full; end';
            create trigger is_full before insert on changes execute function refuse()`,
        lift: 'drop function refuse cascade',
    },
};

test('a database that cannot grow names the cause, keeps no half write, and recovers', async () => {
    const { ctx, signUp } = await startServer({ LOG_LEVEL: 'silent' });
    const { impose, lift } = LIMITS[ctx.dialect.name];
    const poster = await signUp();
    const posted = [];
    async function post() {
        posted.push((await postJob(poster, { description: 'x'.repeat(5000) })).id);
    }
    async function assertListsArePosted() {
        for (const list of ['/me/jobs', '/boards/jobsGlobal']) {
            const ids = (await readAllPages(poster, list)).map(({ id }) => id);
            assert.deepEqual(ids.sort(), posted.toSorted());
        }
    }
    await post();

    await sql.raw(impose).execute(ctx.db);
    await assert.rejects(
        async () => {
            while (posted.length < 100) await post();
        },
        { code: 'STORAGE_FULL', status: 507 },
    );
    await assertListsArePosted();

    await sql.raw(lift).execute(ctx.db);
    await post();
    await assertListsArePosted();
});
