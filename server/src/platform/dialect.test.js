import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { startServer } from '../testing/server.js';
import { markChanged, transaction } from './transaction.js';

const { ctx } = await startServer();
const { db, dialect } = ctx;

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

test('a query that ran before a migration gives the new columns after it', async () => {
    await db.schema.createTable('notes').addColumn('first', 'integer').execute();
    await db.insertInto('notes').values({ first: 1 }).execute();
    const read = () => db.selectFrom('notes').selectAll().execute();
    assert.deepEqual(await read(), [{ first: 1 }]);
    await db.schema.alterTable('notes').addColumn('second', 'integer').execute();
    assert.deepEqual(await read(), [{ first: 1, second: null }]);
});

test('a burst of writes does not hold the event loop until the last is done', async () => {
    let written = 0;
    const write = async (trx) => markChanged(trx, `subject ${written++}`);
    const burst = Promise.all(Array.from({ length: 50 }, () => transaction(ctx, write)));
    while (written === 0) await nextTurn();
    assert.ok(written < 50);
    await burst;
    assert.equal(written, 50);
});
