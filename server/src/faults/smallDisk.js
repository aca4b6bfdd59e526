import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, rmdirSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MEGABYTES = 16;

/** A file system of its own, in memory, so that filling it harms nothing. Null without the right to mount. */
export function mountSmallDisk() {
    const folder = mkdtempSync(path.join(tmpdir(), 'expert-market-disk-'));
    const options = ['-t', 'tmpfs', '-o', `size=${MEGABYTES}m`, 'tmpfs', folder];
    if (spawnSync('mount', options).status !== 0) {
        rmdirSync(folder);
        return null;
    }
    const ballast = path.join(folder, 'ballast');
    const makeRoom = () => rmSync(ballast, { force: true });
    return {
        folder,
        makeRoom,
        /** Takes all the free space but `spareBytes`. */
        fill(spareBytes = 0) {
            makeRoom();
            const { bavail, bsize } = statfsSync(folder);
            writeFileSync(ballast, Buffer.alloc(bavail * bsize - spareBytes));
        },
        unmount() {
            execFileSync('umount', ['--lazy', folder]);
            rmdirSync(folder);
        },
    };
}
