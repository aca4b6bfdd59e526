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

    await db.schema
        .createTable('deviceTokens')
        .addColumn('token', 'text', primary)
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('platform', 'text', required)
        .execute();
}
