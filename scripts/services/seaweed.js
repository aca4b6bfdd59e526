import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { ROOT, findProgram, run, stopWith } from '../lib/run.js';
import { LOOPBACK, freePorts, scratchFolder, startService } from './service.js';

const HOME = path.join(ROOT, '.cache/seaweedfs');
const BUCKET = 'media';
const KEYS = { accessKey: 'test', secretKey: 'test-secret' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `-${part}.port`,
    `-${part}.port.grpc`,
]);

const findWeed = () => findProgram(['weed'], [path.join(HOME, 'bin')]);

function installWeed() {
    if (!findProgram(['micromamba']))
        stopWith('Install SeaweedFS or micromamba, then run this again.');
    run('micromamba', ['create', '-y', '-q', '-p', HOME, '-c', 'conda-forge', 'seaweedfs']);
    return findWeed();
}

/** SeaweedFS on loopback with one bucket. `settings` are the S3 settings that name it. */
export async function startObjectStore() {
    const program = findWeed() ?? installWeed();
    const folder = await scratchFolder('seaweedfs');
    const ports = await freePorts(PORT_FLAGS.length);
    const identities = [{ name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write'] }];
    await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

    const settings = {
        S3_ENDPOINT: `http://${LOOPBACK}:${ports[0]}`,
        S3_BUCKET: BUCKET,
        S3_ACCESS_KEY_ID: KEYS.accessKey,
        S3_SECRET_ACCESS_KEY: KEYS.secretKey,
    };
    const client = new S3Client({
        region: 'us-east-1',
        endpoint: settings.S3_ENDPOINT,
        forcePathStyle: true,
        credentials: { accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey },
    });
    const service = await startService({
        program,
        args: [
            'server',
            ...[`-dir=${folder}`, `-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`],
            ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
            ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=100'],
            ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
        ],
        folder,
        stopSignal: 'SIGKILL',
        async probe() {
            await client.send(new CreateBucketCommand({ Bucket: BUCKET })).catch((error) => {
                if (!error.name.startsWith('BucketAlready')) throw error;
            });
            await client.send(new PutObjectCommand({ Bucket: BUCKET, Key: 'ready', Body: 'yes' }));
        },
    });
    return { settings, ...service };
}
