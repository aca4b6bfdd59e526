import { copyFile, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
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
    return {
        async put(key, file) {
            const location = path.join(root, key);
            await mkdir(path.dirname(location), { recursive: true });
            await copyFile(file, location);
            // A file survives a power cut only once each folder that leads to it is flushed too.
            await Promise.all([location, path.dirname(location), root, DATA_DIR].map(flush));
        },
        read: async (key, range) => (await open(path.join(root, key))).createReadStream(range),
        remove: (key) => rm(path.join(root, key), { force: true }),
        close() {},
    };
}

/**
 * Where files live: under DATA_DIR, or in a bucket once any S3 setting is given. `put(key, file)`
 * resolves when the copy is durable. `read(key, { start, end })` gives a stream, both ends included.
 */
export async function openStorage(config) {
    const wantsBucket = Object.keys(s3Settings.shape).some((name) => config.env[name]);
    if (!wantsBucket) return onDisk(config);
    const settings = readSettings(s3Settings, config.env);
    // Loaded on demand: the SDK adds much to the start-up time of a server that has no bucket.
    const { openBucket } = await import('./bucket.js');
    return openBucket(settings);
}

export const isMissingFile = (error) => error.code === 'ENOENT' || error.name === 'NoSuchKey';
