// All that differs between SQLite and PostgreSQL.
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { PostgresDialect, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import pg from 'pg';
import { storedForm } from './columnTypes.js';
import { openPool } from './postgresPool.js';
import { keepStatements, readOnThread } from './sqliteStatements.js';

const CHANGE_LOG_LOCK = 7001;
const BULK_CACHE_KIB = 512 * 1024;
const ROWS_PER_FETCH = 2500;

const blankRow = (columns) => Object.fromEntries(columns.map((column) => [column, null]));
const rowsOf = async (query, db) => (await query.execute(db)).rows;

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
    // A checkpoint holds up every request. At the default of 1,000 pages one takes over 50 ms.
    database.pragma('wal_autocheckpoint = 100');
    let lastTurn = Promise.resolve();
    const statementOf = keepStatements(database);
    function prepare(text) {
        // A deferred transaction fails at once if another process wrote since its first read.
        if (text === 'begin') return statementOf('begin immediate');
        // On a full disk SQLite has rolled back already. A second try would fail and hide the cause.
        return statementOf(text === 'rollback' && !database.inTransaction ? 'select 1' : text);
    }
    return {
        name: 'sqlite',
        kysely: new AtomicMigrationsDialect({
            database: { prepare, close: () => database.close() },
        }),
        // A file has no outages.
        isUp: () => true,
        watch() {},
        addSerialKey: (table, name) =>
            table.addColumn(name, 'integer', (column) => column.primaryKey().autoIncrement()),
        /** A commit blocks this thread, so a burst of writes lets other requests in between. */
        awaitTurn: () => (lastTurn = lastTurn.then(() => nextTurn())),
        // Writers already take turns.
        lockRows: (query) => query,
        orderCommits: async () => {},
        /** Bulk insert, inside a transaction, of rows that all have the same columns. */
        async insertRows(trx, table, rows) {
            if (rows.length === 0) return;
            database.pragma(`cache_size = -${BULK_CACHE_KIB}`);
            // One statement run many times is several times faster than one with many rows.
            const columns = Object.keys(rows[0]);
            const insert = database.prepare(
                trx.insertInto(table).values(blankRow(columns)).compile().sql,
            );
            for (const row of rows) insert.run(columns.map((column) => storedForm(row[column])));
        },
        /** Until `rollback`, the connection sees the database as it is now, and blocks no writer. */
        beginSnapshot: (connection) => sql`begin deferred`.execute(connection),
        async *readAllRows(_connection, table) {
            yield* database.prepare(`select * from "${table}"`).iterate();
        },
        currentSchema: async () => undefined,
        /** All of a long query's rows, in one or more lists, as they were at one moment. */
        readInBatches: (_db, query) => readOnThread(database, query.compile(), ROWS_PER_FETCH),
        listReferences: (db) =>
            rowsOf(
                sql`select name as child, "table" as parent
                    from sqlite_schema, pragma_foreign_key_list(name) where type = 'table'`,
                db,
            ),
        // Its counter follows inserted keys by itself.
        resumeSerialKey: async () => {},
    };
}

async function* fetchInBatches(trx, query) {
    await sql`declare all_rows cursor for ${query}`.execute(trx);
    let rows;
    do {
        rows = await rowsOf(sql`fetch ${sql.lit(ROWS_PER_FETCH)} from all_rows`, trx);
        yield rows;
    } while (rows.length === ROWS_PER_FETCH);
    await sql`close all_rows`.execute(trx);
}

function postgres(config, log) {
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = openPool(config, log);
    return {
        name: 'postgres',
        awaitTurn() {},
        kysely: new PostgresDialect({ pool }),
        isUp: pool.isUp,
        watch: pool.watch,
        addSerialKey: (table, name) =>
            table.addColumn(name, 'bigserial', (column) => column.primaryKey()),
        lockRows: (query) => query.forNoKeyUpdate(),
        // Without this a later sequence number can commit first, and a reader skips the earlier.
        orderCommits: (trx) => sql`select pg_advisory_xact_lock(${CHANGE_LOG_LOCK})`.execute(trx),
        async insertRows(trx, table, rows) {
            if (rows.length === 0) return;
            const columns = sql.join(Object.keys(rows[0]).map((column) => sql.id(column)));
            const json = JSON.stringify(rows, (_, value) => storedForm(value));
            await sql`insert into ${sql.id(table)} (${columns}) select ${columns}
                from json_populate_recordset(null::${sql.id(table)}, ${json})`.execute(trx);
        },
        beginSnapshot: (connection) =>
            sql`begin isolation level repeatable read read only`.execute(connection),
        async *readAllRows(connection, table) {
            const query = sql`select * from ${sql.id(table)}`;
            for await (const rows of fetchInBatches(connection, query)) yield* rows;
        },
        async *readInBatches(db, query) {
            const trx = await db.startTransaction().execute();
            try {
                yield* fetchInBatches(trx, query);
            } finally {
                await trx.rollback().execute();
            }
        },
        currentSchema: async (db) =>
            (await rowsOf(sql`select current_schema() as name`, db))[0].name,
        listReferences: (db) =>
            rowsOf(
                sql`select child.relname as child, parent.relname as parent from pg_constraint
                    join pg_class child on child.oid = conrelid
                    join pg_class parent on parent.oid = confrelid
                    where child.relnamespace = (select oid from pg_namespace where nspname = current_schema())`,
                db,
            ),
        resumeSerialKey: (trx, table, column) =>
            sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}),
                max(${sql.id(column)})) from ${sql.id(table)}`.execute(trx),
    };
}

export const openDialect = (config, log) => (config.DATABASE_URL ? postgres : sqlite)(config, log);
