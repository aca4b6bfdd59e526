import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;
const discard = (folder) => rm(folder, { recursive: true, force: true });

// Not the system's temporary folder, which may be held in memory.
async function openRoot({ DATA_DIR }) {
    const root = path.join(DATA_DIR, 'incoming');
    await mkdir(root, { recursive: true });
    return root;
}

/** Runs `work(file)` with a path to write an upload to. Its folder is removed afterwards. */
export async function withWorkFile(config, work) {
    const folder = await mkdtemp(path.join(await openRoot(config), `${Date.now()}-`));
    return work(path.join(folder, 'upload')).finally(() => discard(folder));
}

/** Removes what a killed server left behind. */
export async function sweepWorkFolders(config) {
    const root = await openRoot(config);
    for (const name of await readdir(root)) {
        if (parseInt(name) < Date.now() - ABANDONED_AFTER_MS) await discard(path.join(root, name));
    }
}
