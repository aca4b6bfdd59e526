import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LRUCache } from 'lru-cache';
import { reviveRows } from './columnTypes.js';

const READER_THREAD = new URL('./sqliteReaderThread.js', import.meta.url);
const BATCHES_AHEAD = 8;

const namesOf = (statement) => statement.columns().map(({ name }) => name);

/** The driver takes twice as long to make rows as objects as to make them as arrays. */
function toObjects(rows, names) {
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
            const names = namesOf(statement.raw());
            const all = (parameters) => toObjects(statement.all(parameters), names);
            return { reader: true, all };
        },
    });
    return (text) => {
        // A kept statement would go on naming the columns as they were.
        if (/^(alter|drop) /i.test(text)) statements.clear();
        return statements.memo(text);
    };
}

/** A compiled query's rows in batches. Another thread reads on while this one uses the last batch. */
export async function* readOnThread(database, { sql, parameters }, size) {
    const names = namesOf(database.prepare(sql));
    const workerData = { file: database.name, sql, parameters, names, size };
    const reader = new Worker(READER_THREAD, { workerData, execArgv: [] });
    try {
        for (let ahead = 0; ahead < BATCHES_AHEAD; ahead++) reader.postMessage('next');
        for await (const [json] of on(reader, 'message')) {
            const rows = JSON.parse(json);
            yield reviveRows(toObjects(rows, names));
            if (rows.length < size) return;
            reader.postMessage('next');
        }
    } finally {
        await reader.terminate();
    }
}
