import { invalidField } from '@expert-market/domain/errors';
import { id, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';

export const PAGE_SIZE = 20;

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
        .limit(PAGE_SIZE + 1)
        .execute();
    return toPage(rows, (row) => [timeColumn, idColumn].map((name) => row[name.split('.').pop()]));
}
