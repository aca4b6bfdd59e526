import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { findOrInstall } from '../lib/install.js';
import { findProgram } from '../lib/run.js';
import { LOOPBACK, freePorts, scratchFolder, startService } from './service.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findInitdb() {
    const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
    return findProgram(
        ['initdb'],
        versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
    );
}

// PostgreSQL refuses to run as root.
function ownerFor(folder) {
    if (process.getuid?.() !== 0) return {};
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
    chownSync(folder, uid, gid);
    return { uid, gid };
}

/** An empty PostgreSQL on a free loopback port: `{ url, restart, stop }`. */
export async function startPostgres() {
    const initdb = realpathSync(findOrInstall('postgresql', findInitdb));
    const folder = await scratchFolder('postgres');
    const options = { ...ownerFor(folder), cwd: folder };
    const [port] = await freePorts(1);
    const url = `postgres://postgres@${LOOPBACK}:${port}/postgres`;
    const setUp = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
    execFileSync(initdb, [...setUp, '--no-sync', folder], options);

    const service = await startService({
        program: path.join(path.dirname(initdb), 'postgres'),
        args: ['-D', folder, '-h', LOOPBACK, '-p', port, '-k', folder, '-N', 300].map(String),
        options,
        folder,
        // On SIGTERM it would wait for every client to leave.
        stopSignal: 'SIGINT',
        async probe() {
            const client = new pg.Client(url);
            await client.connect();
            await client.end();
        },
    });
    return { url, ...service };
}
