import { sql } from 'kysely';
import { addIndex, childOf, createRecords, primary, required, zeroByDefault } from './columns.js';

export async function up(db) {
    await createRecords(db, 'notifications')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('actorId', 'text')
        .addColumn('type', 'text', required)
        .addColumn('targetId', 'text', required)
        .addColumn('read', 'smallint', zeroByDefault)
        .addColumn('json', 'text')
        .execute();
    await addIndex(db, 'notifications', 'userId', 'createdAt', 'id');
    await addIndex(db, 'notifications', 'userId', 'read', 'type', 'targetId');
    await addIndex(db, 'notifications', 'actorId');
    await db.schema
        .createIndex('notifications_one_a_conversation')
        .on('notifications')
        .columns(['userId', 'targetId'])
        .unique()
        .where(sql.ref('type'), '=', 'message')
        .execute();

    await db.schema
        .createTable('deviceTokens')
        .addColumn('token', 'text', primary)
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('sessionId', 'text', childOf('sessions'))
        .addColumn('platform', 'text', required)
        .execute();
    await addIndex(db, 'deviceTokens', 'sessionId');

    await addIndex(db, 'statuses', 'mediaId');
    await addIndex(db, 'statusViews', 'statusId', 'viewedAt', 'viewerId');
    await addIndex(db, 'statusViews', 'viewerId');
}
