// A backup is a gzipped tar of manifest.json, tables/<name>.jsonl and media/<storage key>.
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

export const FORMAT = 'expert-market-backup-1';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

export const manifestFile = (folder) => path.join(folder, 'manifest.json');
export const tableFile = (folder, table) => path.join(folder, 'tables', `${table}.jsonl`);
export const mediaFile = (folder, key) => path.join(folder, 'media', key);

export const sumOf = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

export const summarize = ({ rows, files }) =>
    `${sumOf(rows).toLocaleString('en')} rows and ${files.length.toLocaleString('en')} media files`;

/** Lends `work` a private folder inside `parent`, for a backup's contents while they are unpacked. */
export async function withStaging(parent, work) {
    const folder = await mkdtemp(path.join(parent, '.expert-market-staging-'));
    function remove() {
        STOP_SIGNALS.forEach((signal) => process.off(signal, removeAndStop));
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }
    function removeAndStop(signal) {
        remove();
        process.kill(process.pid, signal);
    }
    STOP_SIGNALS.forEach((signal) => process.on(signal, removeAndStop));
    try {
        return await work(folder);
    } finally {
        remove();
    }
}

/** Every table of ours, each after the tables that it refers to. */
export async function listTables(db, dialect) {
    const ours = await dialect.currentSchema(db);
    const tables = (await db.introspection.getTables()).filter(
        ({ isView, schema }) => !isView && schema === ours,
    );
    const references = await dialect.listReferences(db);
    const ordered = new Set();
    function place(name) {
        for (const { child, parent } of references) {
            if (child === name && parent !== name) place(parent);
        }
        ordered.add(tables.find((table) => table.name === name));
    }
    for (const { name } of tables) place(name);
    return [...ordered];
}
