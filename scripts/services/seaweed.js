import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openBucket } from '../../server/src/platform/bucket.js';
import { createBucket } from '../../server/src/testing/dataStore.js';
import { ROOT, findProgram, run, stopWith } from '../lib/run.js';
import { LOOPBACK, freePorts, scratchFolder, startService } from './service.js';

const HOME = path.join(ROOT, '.cache/seaweedfs');
const KEYS = { accessKey: 'test', secretKey: 'test-secret' };
const ONLY_CONDA_FORGE = ['--override-channels', '-c', 'conda-forge'];
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `-${part}.port`,
    `-${part}.port.grpc`,
]);

const findWeed = () => findProgram(['weed'], [path.join(HOME, 'bin')]);

function installWeed() {
    if (!findProgram(['micromamba']))
        stopWith(
            'Put SeaweedFS (`weed`) on PATH, or micromamba to install it, then run this again.',
        );
    console.log('Installing SeaweedFS from conda-forge.');
    run('micromamba', ['create', '-y', '-q', '-p', HOME, ...ONLY_CONDA_FORGE, 'seaweedfs']);
    return findWeed();
}

/** SeaweedFS on loopback with no media yet: `{ url, stop }`. The URL carries its two keys. */
export async function startObjectStore() {
    const program = findWeed() ?? installWeed();
    const folder = await scratchFolder('seaweedfs');
    const ports = await freePorts(PORT_FLAGS.length);
    const identities = [
        { name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] },
    ];
    await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));

    const url = `http://${KEYS.accessKey}:${KEYS.secretKey}@${LOOPBACK}:${ports[0]}`;

    async function writeToNewBucket() {
        const bucket = openBucket(await createBucket(url));
        await bucket.put('ready', path.join(folder, 's3.json')).finally(bucket.close);
    }

    const service = await startService({
        program,
        args: [
            'server',
            ...[`-dir=${folder}`, `-ip=${LOOPBACK}`, `-ip.bind=${LOOPBACK}`],
            ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
            ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=2000'],
            ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
        ],
        folder,
        stopSignal: 'SIGKILL',
        // For its first 15 s it finds room for one bucket only, and stalls writes to any other.
        probe: () => writeToNewBucket().then(writeToNewBucket),
    });
    return { url, ...service };
}
