import { LRUCache } from 'lru-cache';

/** The driver takes twice as long to make rows as objects as to make them as arrays. */
function readRows(statement, parameters) {
    const rows = statement.raw().all(parameters);
    if (rows.length === 0) return rows;
    const names = statement.columns().map(({ name }) => name);
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    return rows.map((values) => {
        const row = { ...blank };
        for (let at = 0; at < names.length; at++) row[names[at]] = values[at];
        return row;
    });
}

/** Gives `prepare(text)` for Kysely, which would otherwise have SQLite plan each query afresh. */
export function keepStatements(database) {
    const statements = new LRUCache({
        max: 500,
        memoMethod(text) {
            const statement = database.prepare(text);
            if (!statement.reader) return statement;
            return { reader: true, all: (parameters) => readRows(statement, parameters) };
        },
    });
    return (text) => statements.memo(text);
}
