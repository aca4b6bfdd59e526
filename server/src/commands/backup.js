import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import * as tar from 'tar';
import { hasPeople } from '../features/accounts/index.js';
import { storageKeysOf } from '../features/media/index.js';
import { OperatorError } from '../platform/config.js';
import { appliedMigrations } from '../platform/database.js';
import { isMissingFile } from '../platform/storage.js';
import {
    FORMAT,
    listTables,
    manifestFile,
    mediaFile,
    sumOf,
    summarize,
    tableFile,
    withStaging,
} from './backupLayout.js';
import { showProgress } from './progress.js';
import { withData } from './withData.js';

const CHUNK_LENGTH = 256 * 1024;

async function save(file, source) {
    await mkdir(path.dirname(file), { recursive: true });
    await pipeline(source, createWriteStream(file));
}

const inSnapshot = ({ db, dialect }, work) =>
    db
        .withoutPlugins()
        .connection()
        .execute(async (snapshot) => {
            await dialect.beginSnapshot(snapshot);
            try {
                return await work(snapshot);
            } finally {
                await sql`rollback`.execute(snapshot);
            }
        });

/** Copies each file not tried before, noting in `isCopied` how it went. True if none was missing. */
async function copyNewFiles(storage, folder, keys, isCopied) {
    const untried = keys.filter((key) => !isCopied.has(key));
    const report = showProgress('Media files');
    for (const [index, key] of untried.entries()) {
        const contents = await storage.read(key).catch((error) => {
            if (!isMissingFile(error)) throw error;
        });
        if (contents) await save(mediaFile(folder, key), contents);
        isCopied.set(key, contents !== undefined);
        report(index + 1, untried.length);
    }
    return untried.every((key) => isCopied.get(key));
}

async function copyTables(dialect, snapshot, folder, tables) {
    const rows = {};
    for (const { name } of tables) {
        const counting = snapshot.selectFrom(name).select((eb) => eb.fn.countAll().as('count'));
        rows[name] = (await counting.executeTakeFirstOrThrow()).count;
    }
    const [report, total] = [showProgress('Rows'), sumOf(rows)];
    let done = 0;
    async function* linesOf(table) {
        let chunk = '';
        for await (const row of dialect.readAllRows(snapshot, table)) {
            chunk += `${JSON.stringify(row)}\n`;
            report(++done, total);
            if (chunk.length < CHUNK_LENGTH) continue;
            yield chunk;
            chunk = '';
        }
        yield chunk;
    }
    for (const { name } of tables) await save(tableFile(folder, name), linesOf(name));
    return rows;
}

/**
 * Files are outside the snapshot, so one may be deleted before it is copied. A newer snapshot no
 * longer lists it, so this starts again, keeping its copies, until a snapshot has all its files.
 */
async function copyEverything(data, folder) {
    const tables = await listTables(data.db, data.dialect);
    const isCopied = new Map();
    for (;;) {
        const contents = await inSnapshot(data, async (snapshot) => {
            const media = await snapshot
                .selectFrom('media')
                .select(['id', 'kind'])
                .where('releasedAt', 'is', null)
                .execute();
            const keys = media.flatMap(storageKeysOf);
            // An upload has its row before its file, so what was missing may be there by now.
            const missed = keys.filter((key) => isCopied.get(key) === false);
            missed.forEach((key) => isCopied.delete(key));
            await copyNewFiles(data.storage, folder, missed, isCopied);
            if (!(await copyNewFiles(data.storage, folder, keys, isCopied))) return null;
            return {
                rows: await copyTables(data.dialect, snapshot, folder, tables),
                files: keys.filter((key) => isCopied.get(key)),
                lostFiles: keys.filter((key) => !isCopied.get(key)),
            };
        });
        if (contents) return contents;
    }
}

async function pack(folder, { files }, archive) {
    const entries = ['manifest.json', 'tables', ...files.map((key) => mediaFile('', key))];
    console.error('Compressing…');
    await pipeline(
        tar.create({ cwd: folder, portable: true }, entries),
        createGzip({ level: 1 }),
        createWriteStream(archive, { mode: 0o600, flush: true }),
    );
}

export async function writeBackup(data, file) {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
    if (!existsSync(path.dirname(file)))
        throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
    if (!(await hasPeople(data.db))) {
        throw new OperatorError('This database is empty. Check DATA_DIR or DATABASE_URL.');
    }
    return withStaging(path.dirname(file), async (folder) => {
        const manifest = {
            format: FORMAT,
            createdAt: new Date().toISOString(),
            migration: (await appliedMigrations(data.db, data.dialect)).at(-1),
            ...(await copyEverything(data, folder)),
        };
        await writeFile(manifestFile(folder), JSON.stringify(manifest));
        // Under its final name only once whole.
        const archive = path.join(folder, 'archive');
        await pack(folder, manifest, archive);
        await rename(archive, file);
        return manifest;
    });
}

export async function backUp(file) {
    const manifest = await withData((data) => writeBackup(data, file));
    const { length: lost } = manifest.lostFiles;
    if (lost > 0) {
        console.error(
            `${lost} media files are not in storage, and so not in the backup. Check DATA_DIR and the S3 settings.`,
        );
        process.exitCode = 1;
    }
    return `Wrote ${summarize(manifest)} to ${file}.`;
}
