import { createReadStream } from 'node:fs';
import { access, mkdir, readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import * as tar from 'tar';
import * as z from 'zod';
import { hasPeople } from '../features/accounts/index.js';
import { OperatorError, readConfig } from '../platform/config.js';
import { appliedMigrations, connect, knownMigrations, migrate } from '../platform/database.js';
import { openDialect } from '../platform/dialect.js';
import { createLogger } from '../platform/logger.js';
import { openStorage } from '../platform/storage.js';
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

const BATCH_SIZE = 2000;
const NEW_PLACE = 'Set DATA_DIR or DATABASE_URL to a new, empty place.';

const manifestSchema = z.object({
    format: z.literal(FORMAT),
    createdAt: z.iso.datetime(),
    migration: z.string(),
    rows: z.record(z.string(), z.int()),
    files: z.array(z.string().regex(/^\w+\/[\w-]+$/)),
});

async function unpack(file, folder) {
    await access(file);
    console.error('Unpacking…');
    try {
        const filter = (_, { type }) => type === 'File';
        // Checked apart from unpacking: tar stops at its end marker, before gzip's checksum.
        await pipeline(createReadStream(file), createGunzip(), (chunks) =>
            chunks.forEach(() => {}),
        );
        await tar.extract({ file, cwd: folder, strict: true, filter, preserveOwner: false });
        return manifestSchema.parse(JSON.parse(await readFile(manifestFile(folder), 'utf8')));
    } catch (error) {
        if (error.code === 'ENOSPC') throw error;
        throw new OperatorError(`${file} is damaged, or is not an Expert Market backup.`);
    }
}

/** Rows go into the schema that they came from; later migrations then convert them as usual. */
async function prepareSchema(db, dialect, { migration }) {
    if (!(await knownMigrations()).includes(migration)) {
        throw new OperatorError('This backup is from a later release. Upgrade, then restore it.');
    }
    const applied = await appliedMigrations(db, dialect);
    if (applied.length > 0 && (await hasPeople(db))) {
        throw new OperatorError(`This database already has people in it. ${NEW_PLACE}`);
    }
    if (applied.some((name) => name > migration)) {
        throw new OperatorError(`This database was set up by a later release. ${NEW_PLACE}`);
    }
    await migrate(db, dialect, migration);
}

async function* batchesIn(file) {
    let batch = [];
    for await (const line of createInterface(createReadStream(file))) {
        if (batch.push(JSON.parse(line)) < BATCH_SIZE) continue;
        yield batch;
        batch = [];
    }
    yield batch;
}

async function restoreTables(db, dialect, folder, manifest) {
    const tables = (await listTables(db, dialect)).filter(({ name }) => name in manifest.rows);
    const [report, total] = [showProgress('Rows'), sumOf(manifest.rows)];
    let done = 0;
    await db.transaction().execute(async (trx) => {
        // A server that has only been started there has left keys of its own.
        for (const { name } of tables.toReversed()) await trx.deleteFrom(name).execute();
        for (const { name, columns } of tables) {
            for await (const rows of batchesIn(tableFile(folder, name))) {
                await dialect.insertRows(trx, name, rows);
                report((done += rows.length), total);
            }
            for (const column of columns.filter((each) => each.isAutoIncrementing)) {
                await dialect.resumeSerialKey(trx, name, column.name);
            }
        }
        if (done !== total) throw new OperatorError('The backup lacks some of its rows.');
    });
}

async function restoreFiles(config, folder, { files }) {
    const storage = await openStorage(config);
    const report = showProgress('Media files');
    for (const [index, key] of files.entries()) {
        await storage.put(key, mediaFile(folder, key));
        report(index + 1, files.length);
    }
    storage.close();
}

export async function restore(file) {
    const config = readConfig(process.env);
    await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
    const dialect = openDialect(config, createLogger(config.LOG_LEVEL));
    const db = connect(dialect);
    return withStaging(config.DATA_DIR, async (folder) => {
        const manifest = await unpack(file, folder);
        await prepareSchema(db, dialect, manifest);
        // Files first: until the rows commit the database is empty, so a failed run can be repeated.
        await restoreFiles(config, folder, manifest);
        await restoreTables(db, dialect, folder, manifest);
        await migrate(db, dialect);
        return `Restored ${summarize(manifest)}, as they were at ${manifest.createdAt}.`;
    }).finally(() => db.destroy());
}
