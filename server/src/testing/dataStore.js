import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** Settings that keep media under DATA_DIR, for a test of the disk itself. */
export const ON_DISK = {
    S3_BUCKET: '',
    S3_ENDPOINT: '',
    S3_REGION: '',
    S3_ACCESS_KEY_ID: '',
    S3_SECRET_ACCESS_KEY: '',
};

// On Node 20 every process that loads the SDK would print eight lines about its future releases.
const QUIET_SDK = { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' };
Object.assign(process.env, QUIET_SDK);

async function runAsAdmin(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement);
    await client.end();
}

async function askBucket(settings, command) {
    const sdk = await import('@aws-sdk/client-s3');
    const { createBucketClient } = await import('../platform/bucket.js');
    const client = createBucketClient(settings);
    const request = new sdk[`${command}Command`]({ Bucket: settings.S3_BUCKET });
    return client.send(request).finally(() => client.destroy());
}

/** A new bucket on the server at `url`, which carries the two keys as its user and password. */
export async function createBucket(url) {
    const { origin, username, password } = new URL(url);
    const settings = {
        S3_BUCKET: randomUUID(),
        S3_ENDPOINT: origin,
        S3_REGION: 'us-east-1',
        S3_ACCESS_KEY_ID: username,
        S3_SECRET_ACCESS_KEY: password,
        ...QUIET_SDK,
    };
    await askBucket(settings, 'CreateBucket');
    return settings;
}

/** The names of the media files in the store that the settings name. */
export async function listStoredFiles(settings) {
    if (settings.S3_BUCKET) {
        const { Contents = [] } = await askBucket(settings, 'ListObjectsV2');
        return Contents.map(({ Key }) => path.basename(Key));
    }
    const folder = path.join(settings.DATA_DIR, 'media');
    const entries = await readdir(folder, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/**
 * Settings for an empty store: SQLite and a folder, or else a new database at TEST_DATABASE_URL,
 * a new bucket at TEST_S3_URL, and the Redis at TEST_REDIS_URL.
 */
export async function createDataStore(services = process.env) {
    const { TEST_DATABASE_URL, TEST_REDIS_URL, TEST_S3_URL } = services;
    const settings = {
        DATA_DIR: await mkdtemp(path.join(tmpdir(), 'expert-market-')),
        ...(TEST_REDIS_URL && { REDIS_URL: TEST_REDIS_URL }),
        ...(TEST_S3_URL && (await createBucket(TEST_S3_URL))),
    };
    const database = `test_${randomUUID().replaceAll('-', '')}`;
    if (TEST_DATABASE_URL) {
        await runAsAdmin(TEST_DATABASE_URL, `create database ${database}`);
        settings.DATABASE_URL = new URL(`/${database}`, TEST_DATABASE_URL).href;
    }
    async function remove() {
        await rm(settings.DATA_DIR, { recursive: true, force: true });
        if (TEST_DATABASE_URL) {
            await runAsAdmin(TEST_DATABASE_URL, `drop database ${database} with (force)`);
        }
    }
    return { settings, remove };
}
