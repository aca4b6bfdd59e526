import { readdir } from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';
import { columnTypes } from './columnTypes.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

async function loadMigrations(dialect) {
    const files = (await readdir(MIGRATIONS)).filter((file) => /^\d+-.+\.js$/.test(file));
    const migrations = {};
    for (const file of files) {
        const { up } = await import(new URL(file, MIGRATIONS));
        migrations[file.slice(0, -3)] = { up: (db) => up(db, dialect) };
    }
    return migrations;
}

export async function openDatabase(dialect) {
    const db = new Kysely({ dialect: dialect.kysely, plugins: [columnTypes] });
    const provider = { getMigrations: () => loadMigrations(dialect) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
