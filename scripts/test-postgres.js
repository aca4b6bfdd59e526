// npm run test:postgres: the server's tests again, on a PostgreSQL started for them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { installDependencies } from './lib/install.js';
import { ROOT } from './lib/run.js';

installDependencies();
const { startPostgres } = await import('./services/postgres.js');

const postgres = await startPostgres();
const tests = spawn(process.execPath, ['scripts/test.js', 'server'], {
    cwd: ROOT,
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    stdio: 'inherit',
});
const [exitCode] = await once(tests, 'exit');
await postgres.stop();
process.exitCode = exitCode ?? 1;
