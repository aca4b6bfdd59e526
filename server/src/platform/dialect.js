// All that differs between SQLite and PostgreSQL.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { PostgresDialect, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import pg from 'pg';

const CHANGE_LOG_LOCK = 7001;

// SQLite can roll back schema changes, so a killed migration need not leave half a schema.
class AtomicMigrationsDialect extends SqliteDialect {
    createAdapter() {
        return Object.create(new SqliteAdapter(), { supportsTransactionalDdl: { value: true } });
    }
}

function sqlite({ DATA_DIR }) {
    const database = new Sqlite(path.join(DATA_DIR, 'expert-market.sqlite'), { timeout: 10_000 });
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    // A deferred transaction fails at once if another process wrote since its first read.
    const prepare = (text) => database.prepare(text === 'begin' ? 'begin immediate' : text);
    return {
        name: 'sqlite',
        kysely: new AtomicMigrationsDialect({
            database: { prepare, close: () => database.close() },
        }),
        addSerialKey: (table, name) =>
            table.addColumn(name, 'integer', (column) => column.primaryKey().autoIncrement()),
        // Writers already take turns.
        lockRows: (query) => query,
        orderCommits: async () => {},
    };
}

function postgres({ DATABASE_URL }, log) {
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
    const reportLoss = (error) => log.warn({ code: error.code }, 'database connection lost');
    pool.on('error', reportLoss);
    pool.on('connect', (client) => client.on('error', reportLoss));
    return {
        name: 'postgres',
        kysely: new PostgresDialect({ pool }),
        addSerialKey: (table, name) =>
            table.addColumn(name, 'bigserial', (column) => column.primaryKey()),
        lockRows: (query) => query.forNoKeyUpdate(),
        // Without this a later sequence number can commit first, and a reader skips the earlier.
        orderCommits: (trx) => sql`select pg_advisory_xact_lock(${CHANGE_LOG_LOCK})`.execute(trx),
    };
}

export const openDialect = (config, log) => (config.DATABASE_URL ? postgres : sqlite)(config, log);
