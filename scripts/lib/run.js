// The files in this folder run before anything is installed, so they import only from Node.
import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program with its output showing, and tells whether it succeeded. */
export function succeeds(command, args, { folder = '.', env } = {}) {
    const { status, error } = spawnSync(command, args, {
        cwd: path.resolve(ROOT, folder),
        env: { ...process.env, ...env },
        stdio: 'inherit',
    });
    if (error) console.error(error.message);
    return status === 0;
}

export function stopWith(message) {
    console.error(message);
    process.exit(1);
}

export function run(command, args, options) {
    if (!succeeds(command, args, options)) stopWith(`Failed: ${command} ${args.join(' ')}`);
}

function isProgram(file) {
    try {
        accessSync(file, constants.X_OK);
        return true;
    } catch {
        return false;
    }
}

/** The path of the first of these programs that is on PATH or in one of `moreFolders`. */
export function findProgram(names, moreFolders = []) {
    const folders = [...process.env.PATH.split(path.delimiter), ...moreFolders];
    return names
        .flatMap((name) => folders.map((folder) => path.join(folder, name)))
        .find(isProgram);
}
