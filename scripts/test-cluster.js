// npm run test:cluster [-- api | cluster]: the server's tests on PostgreSQL, Redis and a bucket,
// then the tests of several servers and their outages.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { installDependencies } from './lib/install.js';
import { ROOT, stopWith } from './lib/run.js';

const CLUSTER_TESTS = ['outages', 'traffic', 'sharing', 'relay'];
const PARTS = { api: [], cluster: CLUSTER_TESTS.map((name) => `src/cluster/${name}.check.js`) };

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!chosen.every((name) => Object.hasOwn(PARTS, name))) {
    stopWith(`The parts are: ${Object.keys(PARTS).join(', ')}.`);
}

installDependencies();
const { startPostgres } = await import('./services/postgres.js');
const { startRedis } = await import('./services/redis.js');
const { startObjectStore } = await import('./services/seaweed.js');

const postgres = await startPostgres();
const redis = await startRedis();
const objectStore = await startObjectStore();
const env = {
    ...process.env,
    TEST_DATABASE_URL: postgres.url,
    TEST_REDIS_URL: redis.url,
    TEST_S3_URL: objectStore.url,
};

const failed = [];
for (const name of chosen) {
    console.log(`\n── ${name} ──`);
    const tests = spawn(process.execPath, ['--test', '--test-reporter=spec', ...PARTS[name]], {
        cwd: path.join(ROOT, 'server'),
        env,
        stdio: 'inherit',
    });
    const [exitCode] = await once(tests, 'exit');
    if (exitCode !== 0) failed.push(name);
}
await Promise.all([postgres, redis, objectStore].map((service) => service.stop()));
if (failed.length > 0) stopWith(`Failed: ${failed.join(', ')}`);
