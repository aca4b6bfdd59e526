import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startServer } from '../testing/server.js';

const { db, dialect } = (await startServer()).ctx;

test('a query read in batches gives the same rows as one read whole, to the last digit', async () => {
    const row = fc.record({
        amount: fc.option(fc.double({ min: 1e-9, max: 1e12, noNaN: true })),
        lng: fc.noBias(fc.integer({ min: -180e6, max: 180e6 })).map((steps) => steps / 1000003),
        words: fc.string({ unit: 'grapheme' }).map((text) => `"\\\n${text}`),
        verified: fc.boolean(),
    });
    const rows = fc.sample(row, { seed: 6, numRuns: 5000 }).map((values, n) => ({ n, ...values }));
    await db.schema
        .createTable('samples')
        .addColumn('n', 'integer')
        .addColumn('amount', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('words', 'text')
        .addColumn('verified', 'smallint')
        .execute();
    await db.transaction().execute((trx) => dialect.insertRows(trx, 'samples', rows));

    for (const count of [0, 1, 2500, 4999]) {
        const query = db.selectFrom('samples').selectAll().where('n', '<', count).orderBy('n');
        const read = [];
        for await (const batch of dialect.readInBatches(db, query)) read.push(...batch);
        assert.deepEqual(read, rows.slice(0, count));
    }
});
