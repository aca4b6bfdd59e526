import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually } from '../../server/src/testing/client.js';

const START_MS = 90_000;
const LOG_KEPT = 4000;

export const LOOPBACK = '127.0.0.1';

export async function freePorts(count) {
    const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
    await Promise.all(servers.map((server) => once(server, 'listening')));
    const ports = servers.map((server) => server.address().port);
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
}

export const scratchFolder = (name) => mkdtemp(path.join(tmpdir(), `expert-market-${name}-`));

/**
 * Runs a server until `stop()` or the end of this process, and then deletes its `folder`.
 * `probe` throws while it is not ready. `restart` keeps its port and its data, and stays down
 * until its `meanwhile()` is done.
 */
export async function startService({ program, args, options, folder, stopSignal, probe }) {
    let child;
    let exited;
    const kill = () => child.kill(stopSignal);

    async function start() {
        let log = '';
        child = spawn(program, args, { cwd: folder, ...options });
        exited = once(child, 'exit');
        for (const output of [child.stdout, child.stderr]) {
            output.on('data', (text) => (log = (log + text).slice(-LOG_KEPT)));
        }
        await eventually(probe, Date.now() + START_MS).catch((cause) => {
            kill();
            throw new Error(`${program} did not start:\n${log}`, { cause });
        });
    }

    async function halt(signal = stopSignal) {
        child.kill(signal);
        await exited;
    }

    function discard() {
        kill();
        rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    }

    process.on('exit', discard);
    await start();
    return {
        restart: ({ signal, meanwhile } = {}) => halt(signal).then(meanwhile).then(start),
        async stop() {
            await halt();
            process.off('exit', discard);
            discard();
        },
    };
}
