import { notFound } from './errors.js';

/** Reads a row by id, and holds it until the transaction ends so that its writers take turns. */
export const lockRow = ({ dialect }, trx, table, id) =>
    dialect
        .lockRows(trx.selectFrom(table).selectAll().where('id', '=', id))
        .executeTakeFirstOrThrow(notFound);
