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

export const knownMigrations = async () => Object.keys(await loadMigrations()).sort();

const migratorFor = (db, dialect) =>
    new Migrator({ db, provider: { getMigrations: () => loadMigrations(dialect) } });

export async function appliedMigrations(db, dialect) {
    const migrations = await migratorFor(db, dialect).getMigrations();
    return migrations.filter(({ executedAt }) => executedAt).map(({ name }) => name);
}

export const connect = (dialect) => new Kysely({ dialect: dialect.kysely, plugins: [columnTypes] });

/** Brings the schema up to the migration named, or else to the latest. */
export async function migrate(db, dialect, name) {
    const migrator = migratorFor(db, dialect);
    const { error } = await (name ? migrator.migrateTo(name) : migrator.migrateToLatest());
    if (error) throw error;
}

export async function openDatabase(dialect) {
    const db = connect(dialect);
    await migrate(db, dialect).catch(async (error) => {
        await db.destroy();
        throw error;
    });
    return db;
}
