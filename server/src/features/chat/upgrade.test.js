import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readConfig } from '../../platform/config.js';
import { connect, migrate } from '../../platform/database.js';
import { openDialect } from '../../platform/dialect.js';
import { createLogger } from '../../platform/logger.js';
import { createDataStore } from '../../testing/dataStore.js';
import { readConversations } from './queries.js';

test('a chat that awaited delivery before `listedSeq` existed still does', async () => {
    const store = await createDataStore();
    const dialect = openDialect(readConfig(store.settings), createLogger('error'));
    const db = connect(dialect);
    after(() => db.destroy().then(store.remove));
    await migrate(db, dialect, '006-trust');
    const createdAt = new Date().toISOString();
    const insert = (table, rows) => db.insertInto(table).values(rows).execute();
    await insert(
        'users',
        ['amina', 'baraka'].map((id) => ({ id, createdAt })),
    );
    await insert('conversations', { id: 'chat', createdAt, lastSeq: 3 });
    const member = { conversationId: 'chat', listedAt: createdAt };
    await insert('conversationMembers', [
        { ...member, userId: 'amina', partnerId: 'baraka', deliveredSeq: 3 },
        { ...member, userId: 'baraka', partnerId: 'amina', deliveredSeq: 2 },
    ]);

    await migrate(db, dialect);
    const waiting = async (id) =>
        (await readConversations(db, { id }, { undelivered: true })).items.length;
    assert.deepEqual([await waiting('amina'), await waiting('baraka')], [0, 1]);
});
