// Released migrations depend on these: add to this file, but never change what a helper makes.
import { sql } from 'kysely';

export const required = (column) => column.notNull();
export const primary = (column) => column.primaryKey().notNull();
export const zeroByDefault = (column) => column.notNull().defaultTo(0);
export const textByDefault = (value) => (column) => column.notNull().defaultTo(sql.lit(value));
export const childOf = (table) => (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** A table with a UUID key and an ISO 8601 creation time. */
export const createRecords = (db, name) =>
    db.schema
        .createTable(name)
        .addColumn('id', 'text', primary)
        .addColumn('createdAt', 'text', required);

const indexOn = (db, table, columns) =>
    db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns);

export const addIndex = (db, table, ...columns) => indexOn(db, table, columns).execute();
export const addUniqueIndex = (db, table, ...columns) =>
    indexOn(db, table, columns).unique().execute();
