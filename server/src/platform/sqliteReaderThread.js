// Answers each message with a query's next rows as JSON, which is the cheapest form to hand over.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const { file, sql, parameters, names, size } = workerData;
const database = new Sqlite(file, { readonly: true });
const columns = names.map((name) => `"${name}"`);
const rows = database
    .prepare(`select json_array(${columns}) from (${sql})`)
    .pluck()
    .iterate(parameters);

parentPort.on('message', () => {
    const batch = [];
    for (let row; batch.length < size && !(row = rows.next()).done;) batch.push(row.value);
    parentPort.postMessage(`[${batch}]`);
});
