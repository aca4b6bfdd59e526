import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import {
    DeleteObjectCommand,
    GetObjectCommand,
    PutObjectCommand,
    S3Client,
} from '@aws-sdk/client-s3';

const ANSWER_MS = 10_000;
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

    return {
        async put(Key, file) {
            const { size: ContentLength } = await stat(file);
            const Body = createReadStream(file);
            await send(PutObjectCommand, { Key, Body, ContentLength }).finally(() =>
                Body.destroy(),
            );
        },
        async read(Key, range) {
            const Range = range && `bytes=${range.start}-${range.end}`;
            return (await send(GetObjectCommand, { Key, Range })).Body;
        },
        remove: (Key) => send(DeleteObjectCommand, { Key }),
        close: () => client.destroy(),
    };
}
