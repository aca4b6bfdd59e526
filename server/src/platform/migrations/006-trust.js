import {
    addIndex,
    addUniqueIndex,
    childOf,
    createRecords,
    required,
    zeroByDefault,
} from './columns.js';

export async function up(db) {
    await createRecords(db, 'reports')
        .addColumn('reporterId', 'text', childOf('users'))
        .addColumn('ownerId', 'text', childOf('users'))
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', 'text', required)
        .addColumn('reason', 'text', required)
        .addColumn('state', 'text', required)
        .execute();
    await addUniqueIndex(db, 'reports', 'targetId', 'targetType', 'reporterId');
    await addIndex(db, 'reports', 'state', 'createdAt', 'id');
    await addIndex(db, 'reports', 'ownerId');
    await addIndex(db, 'reports', 'reporterId');

    await createRecords(db, 'decisions')
        .addColumn('moderatorId', 'text', childOf('users'))
        .addColumn('ownerId', 'text', childOf('users'))
        .addColumn('targetType', 'text', required)
        .addColumn('targetId', 'text', required)
        .addColumn('action', 'text', required)
        .execute();
    await addIndex(db, 'decisions', 'targetId', 'createdAt');

    await db.schema
        .createTable('passwordResets')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('codeHash', 'text', required)
        .addColumn('tries', 'integer', zeroByDefault)
        .addColumn('expiresAt', 'text', required)
        .addPrimaryKeyConstraint('passwordResets_key', ['userId'])
        .execute();

    await createRecords(db, 'socialSignIns')
        .addColumn('provider', 'text', required)
        .addColumn('nonce', 'text', required)
        .addColumn('codeVerifier', 'text', required)
        .addColumn('appAddress', 'text', required)
        .addColumn('appState', 'text', required)
        .addColumn('appChallenge', 'text', required)
        .addColumn('subject', 'text')
        .addColumn('email', 'text')
        .execute();

    await addIndex(db, 'blocks', 'blockerId', 'createdAt', 'blockedId');
    await addIndex(db, 'users', 'purgedAt', 'deletedAt');
}
