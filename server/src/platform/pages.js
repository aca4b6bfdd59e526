import { invalidField } from '@expert-market/domain/errors';
import { id, timestamp } from '@expert-market/domain/fields';
import { sql } from 'kysely';
import * as z from 'zod';

export const PAGE_SIZE = 20;

/** Written into the statement, since SQLite compiles one afresh each time that its limit is bound. */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

export const encodePage = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodePage(page, schema) {
    try {
        return schema.parse(JSON.parse(Buffer.from(page, 'base64url')));
    } catch {
        throw invalidField('page', 'INVALID');
    }
}

/** Turns up to PAGE_SIZE + 1 rows into a list; the extra row shows that more follow. */
export function toPage(rows, positionOf) {
    const items = rows.slice(0, PAGE_SIZE);
    return {
        items,
        nextPage: rows.length > PAGE_SIZE ? encodePage(positionOf(items.at(-1))) : null,
    };
}

export const timeAndId = z.tuple([timestamp, id]);

/** Pages by position, not by offset, so rows added meanwhile cause no repeats or gaps. */
export async function newestFirst(query, page, [timeColumn, idColumn]) {
    let rest = query;
    if (page) {
        const position = decodePage(page, timeAndId);
        rest = rest.where((eb) =>
            eb(eb.refTuple(timeColumn, idColumn), '<', eb.tuple(...position)),
        );
    }
    const rows = await rest
        .orderBy(timeColumn, 'desc')
        .orderBy(idColumn, 'desc')
        .limit(PAGE_LIMIT)
        .execute();
    return toPage(rows, (row) => [timeColumn, idColumn].map((name) => row[name.split('.').pop()]));
}
