import {
    addIndex,
    addUniqueIndex,
    childOf,
    createRecords,
    required,
    zeroByDefault,
} from './columns.js';

export async function up(db) {
    await createRecords(db, 'conversations')
        .addColumn('contextType', 'text')
        .addColumn('contextId', 'text')
        .addColumn('lastMessageAt', 'text')
        .addColumn('lastSeq', 'integer', zeroByDefault)
        .addColumn('pairKey', 'text')
        .execute();
    await addUniqueIndex(db, 'conversations', 'pairKey');

    await db.schema
        .createTable('conversationMembers')
        .addColumn('conversationId', 'text', childOf('conversations'))
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('partnerId', 'text')
        .addColumn('listedAt', 'text')
        .addColumn('unreadCount', 'integer', zeroByDefault)
        .addColumn('deliveredSeq', 'integer', zeroByDefault)
        .addColumn('readSeq', 'integer', zeroByDefault)
        .addPrimaryKeyConstraint('conversationMembers_key', ['conversationId', 'userId'])
        .execute();
    await addIndex(db, 'conversationMembers', 'userId', 'listedAt', 'conversationId');

    await createRecords(db, 'messages')
        .addColumn('conversationId', 'text', childOf('conversations'))
        .addColumn('senderId', 'text', childOf('users'))
        .addColumn('seq', 'integer', required)
        .addColumn('clientId', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('body', 'text')
        .addColumn('mediaId', 'text')
        .addColumn('lat', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('contextType', 'text')
        .addColumn('contextId', 'text')
        .addColumn('erasedAt', 'text')
        .addColumn('hiddenAt', 'text')
        .execute();
    await addUniqueIndex(db, 'messages', 'conversationId', 'seq');
    await addUniqueIndex(db, 'messages', 'senderId', 'clientId');
    await addIndex(db, 'messages', 'mediaId');

    await createRecords(db, 'statuses')
        .addColumn('ownerId', 'text', childOf('users'))
        .addColumn('mediaId', 'text', required)
        .addColumn('caption', 'text')
        .addColumn('expiresAt', 'text', required)
        .addColumn('hiddenAt', 'text')
        .execute();
    await addIndex(db, 'statuses', 'ownerId', 'createdAt');
    await addIndex(db, 'statuses', 'expiresAt');

    await db.schema
        .createTable('statusViews')
        .addColumn('statusId', 'text', childOf('statuses'))
        .addColumn('viewerId', 'text', childOf('users'))
        .addColumn('viewedAt', 'text', required)
        .addPrimaryKeyConstraint('statusViews_key', ['statusId', 'viewerId'])
        .execute();
}
