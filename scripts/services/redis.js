import Redis from 'ioredis';
import { findOrInstall } from '../lib/install.js';
import { findProgram } from '../lib/run.js';
import { LOOPBACK, freePorts, scratchFolder, startService } from './service.js';

/** An empty Redis on a free loopback port: `{ url, restart, stop }`. */
export async function startRedis() {
    const program = findOrInstall('redis-server', () => findProgram(['redis-server']));
    const [port] = await freePorts(1);
    const url = `redis://${LOOPBACK}:${port}`;
    const service = await startService({
        program,
        args: ['--bind', LOOPBACK, '--port', String(port)],
        folder: await scratchFolder('redis'),
        async probe() {
            const client = new Redis(url, { retryStrategy: null }).on('error', () => {});
            await client.ping().finally(() => client.disconnect());
        },
    });
    return { url, ...service };
}
