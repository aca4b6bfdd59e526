import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { openBucket } from './bucket.js';
import { isOutage } from './outages.js';

const FILE = import.meta.filename;

/** A bucket on a stand-in that gives these statuses in turn, and then the last for ever. */
async function bucketAnswering(t, ...statuses) {
    const bodies = [];
    const server = createServer(async (request, response) => {
        bodies.push(await text(request));
        response.writeHead(statuses[bodies.length - 1] ?? statuses.at(-1)).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const bucket = openBucket({
        S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
        S3_BUCKET: 'media',
        S3_REGION: 'us-east-1',
        S3_ACCESS_KEY_ID: 'test',
        S3_SECRET_ACCESS_KEY: 'test',
    });
    t.after(() => {
        bucket.close();
        server.close();
    });
    return { bucket, bodies };
}

test('a file is sent again, whole, after a passing fault of the store', async (t) => {
    const { bucket, bodies } = await bucketAnswering(t, 500, 503, 200);
    await bucket.put('key', FILE);
    assert.deepEqual(bodies, Array(3).fill(await readFile(FILE, 'utf8')));
});

test('a store that keeps failing counts as an outage', async (t) => {
    const { bucket } = await bucketAnswering(t, 500);
    await assert.rejects(bucket.put('key', FILE), isOutage);
});

test('a refusal is neither an outage nor tried again', async (t) => {
    const { bucket, bodies } = await bucketAnswering(t, 403);
    await assert.rejects(bucket.put('key', FILE), (error) => !isOutage(error));
    assert.equal(bodies.length, 1);
});
