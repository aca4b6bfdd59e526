import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import {
    DeleteObjectCommand,
    GetObjectCommand,
    PutObjectCommand,
    S3Client,
} from '@aws-sdk/client-s3';
import { isOutage } from './outages.js';

const ANSWER_MS = 10_000;
const PUT_ATTEMPTS = 4;
const RETRY_MS = 150;
const SLOWEST_BYTES_PER_MS = 200;

export const createBucketClient = (settings) =>
    new S3Client({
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
        // Callers report failures. The SDK would also print them, outside the log.
        logger: { debug() {}, info() {}, warn() {}, error() {} },
        // A slow phone holds its socket for a whole download, so the default 50 would run out.
        requestHandler: { httpAgent: { maxSockets: 2000 }, httpsAgent: { maxSockets: 2000 } },
    });

/** Storage in an S3-compatible bucket. */
export function openBucket(settings) {
    const client = createBucketClient(settings);

    // The limit ends when the answer begins. The SDK's own would also cut off a slow download.
    async function send(Command, input) {
        const limit = new AbortController();
        const sendingMs = (input.ContentLength ?? 0) / SLOWEST_BYTES_PER_MS;
        const timer = setTimeout(() => limit.abort(), ANSWER_MS + sendingMs);
        const command = new Command({ Bucket: settings.S3_BUCKET, ...input });
        try {
            return await client.send(command, { abortSignal: limit.signal });
        } catch (error) {
            if (!limit.signal.aborted) throw error;
            throw Object.assign(new Error('The bucket is not answering'), { code: 'ETIMEDOUT' });
        } finally {
            clearTimeout(timer);
        }
    }

    // Stores ask for a retry of their passing faults, which the SDK makes for all but a stream.
    async function put(Key, file, attempt = 1) {
        const { size: ContentLength } = await stat(file);
        const Body = createReadStream(file);
        try {
            await send(PutObjectCommand, { Key, Body, ContentLength }).finally(() =>
                Body.destroy(),
            );
        } catch (error) {
            if (attempt === PUT_ATTEMPTS || !isOutage(error) || error.code === 'ETIMEDOUT')
                throw error;
            await sleep(attempt * RETRY_MS);
            await put(Key, file, attempt + 1);
        }
    }

    return {
        put: (key, file) => put(key, file),
        async read(Key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`;
            return (await send(GetObjectCommand, { Key, Range })).Body;
        },
        remove: (Key) => send(DeleteObjectCommand, { Key }),
        close: () => client.destroy(),
    };
}
