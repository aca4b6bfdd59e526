import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const COMMAND = path.resolve(import.meta.dirname, '../../bin/expert-market.js');

/** Runs `expert-market serve` as an operator would, on a free port unless PORT is given. */
export async function spawnServer(settings, args = [COMMAND, 'serve']) {
    const child = spawn(process.execPath, args, {
        env: { PORT: '0', RATE_LIMIT_FACTOR: '1000', LOG_LEVEL: 'error', ...settings },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    const exited = once(child, 'exit');
    const address = await new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const ready = line.match(/ready at (\S+)/);
            if (ready) resolve(ready[1]);
            else console.error(line);
        });
        exited.then(() => reject(new Error('The server stopped before it was ready')));
    });
    return {
        address,
        child,
        pid: child.pid,
        port: new URL(address).port,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            const [exitCode] = await exited;
            return exitCode;
        },
    };
}

/** Runs one of the operator's commands to its end. Gives its exit code and all that it printed. */
export const operate = (settings, ...args) =>
    new Promise((resolve) => {
        execFile(process.execPath, [COMMAND, ...args], { env: settings }, (error, stdout, stderr) =>
            resolve({ exitCode: error?.code ?? 0, output: stderr + stdout }),
        );
    });
