import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { FSDriver } from 'flydrive/drivers/fs';
import * as z from 'zod';
import { readSettings } from './config.js';

const s3Settings = z.object({
    S3_BUCKET: z.string(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
});

async function flush(location) {
    const handle = await open(location);
    await handle.sync().finally(() => handle.close());
}

function onDisk({ DATA_DIR }) {
    const root = path.join(DATA_DIR, 'media');
    const driver = new FSDriver({ location: root, visibility: 'private' });
    return {
        async put(key, file) {
            await driver.putStream(key, createReadStream(file));
            // A file survives a power cut only once each folder that leads to it is flushed too.
            const location = path.join(root, key);
            await Promise.all([location, path.dirname(location), root, DATA_DIR].map(flush));
        },
        read: async (key, range) => (await open(path.join(root, key))).createReadStream(range),
        remove: (key) => driver.delete(key),
        close() {},
    };
}

async function inBucket(settings) {
    // Loaded on demand: the SDK adds much to the start-up time of a server that has no bucket.
    const { GetObjectCommand, S3Client } = await import('@aws-sdk/client-s3');
    const { S3Driver } = await import('flydrive/drivers/s3');
    const bucket = settings.S3_BUCKET;
    const client = new S3Client({
        region: settings.S3_REGION,
        endpoint: settings.S3_ENDPOINT,
        forcePathStyle: settings.S3_ENDPOINT !== undefined,
        credentials: {
            accessKeyId: settings.S3_ACCESS_KEY_ID,
            secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        },
        // Many S3-compatible servers refuse the checksum trailers that the SDK adds by default.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        // A slow phone holds its socket for a whole download, so the default 50 would run out.
        requestHandler: { httpAgent: { maxSockets: 2000 }, httpsAgent: { maxSockets: 2000 } },
    });
    const driver = new S3Driver({ client, bucket, visibility: 'private', supportsACL: false });
    return {
        async put(key, file) {
            const { size } = await stat(file);
            await driver.putStream(key, createReadStream(file), { contentLength: size });
        },
        async read(key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`;
            const object = await client.send(
                new GetObjectCommand({ Bucket: bucket, Key: key, Range }),
            );
            return object.Body;
        },
        remove: (key) => driver.delete(key),
        close: () => client.destroy(),
    };
}

/**
 * Where files live: under DATA_DIR, or in a bucket once any S3 setting is given. `put(key, file)`
 * resolves when the copy is durable. `read(key, { start, end })` gives a stream, both ends included;
 * flydrive reads whole files only, so it goes to the store itself.
 */
export async function openStorage(config) {
    const wantsBucket = Object.keys(s3Settings.shape).some((name) => config.env[name]);
    return wantsBucket ? inBucket(readSettings(s3Settings, config.env)) : onDisk(config);
}

export const isMissingFile = (error) => error.code === 'ENOENT' || error.name === 'NoSuchKey';
