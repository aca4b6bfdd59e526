import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function runAsAdmin(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement);
    await client.end();
}

/** Settings for an empty store: SQLite, or a new database on the server at TEST_DATABASE_URL. */
export async function createDataStore() {
    const settings = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'expert-market-')) };
    const database = `test_${randomUUID().replaceAll('-', '')}`;
    if (process.env.TEST_DATABASE_URL) {
        await runAsAdmin(`create database ${database}`);
        settings.DATABASE_URL = new URL(`/${database}`, process.env.TEST_DATABASE_URL).href;
    }
    async function remove() {
        await rm(settings.DATA_DIR, { recursive: true, force: true });
        if (settings.DATABASE_URL) await runAsAdmin(`drop database ${database} with (force)`);
    }
    return { settings, remove };
}
