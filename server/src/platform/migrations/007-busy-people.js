// Lets what is counted for a very busy person be read from an index alone.
import { sql } from 'kysely';
import { addIndex, zeroByDefault } from './columns.js';

const addPartialIndex = (db, table, name, columns, condition) =>
    db.schema.createIndex(`${table}_${name}`).on(table).columns(columns).where(condition).execute();

const dropIndex = (db, name) => db.schema.dropIndex(name).execute();

export async function up(db) {
    await dropIndex(db, 'users_purgedAt_deletedAt');
    await addPartialIndex(
        db,
        'users',
        'unlisted',
        ['id', 'deletedAt', 'suspendedAt', 'hiddenAt', 'purgedAt'],
        sql`"purgedAt" is null and coalesce("deletedAt", "suspendedAt", "hiddenAt") is not null`,
    );

    await dropIndex(db, 'media_releasedAt');
    await addPartialIndex(db, 'media', 'released', ['releasedAt'], sql`"releasedAt" is not null`);

    await dropIndex(db, 'notifications_userId_read_type_targetId');
    await addPartialIndex(
        db,
        'notifications',
        'unread',
        ['userId', 'read', 'targetId', 'actorId'],
        sql`"read" = 0`,
    );

    // The conversation's `lastSeq`, beside `deliveredSeq` so that one index can compare them.
    await db.schema
        .alterTable('conversationMembers')
        .addColumn('listedSeq', 'integer', zeroByDefault)
        .execute();
    await db
        .updateTable('conversationMembers')
        .set((eb) => ({
            listedSeq: eb
                .selectFrom('conversations')
                .select('lastSeq')
                .whereRef('id', '=', 'conversationId'),
        }))
        .execute();
    await addPartialIndex(
        db,
        'conversationMembers',
        'undelivered',
        ['userId', 'listedAt', 'conversationId'],
        sql`"deliveredSeq" < "listedSeq"`,
    );
    await addPartialIndex(
        db,
        'conversationMembers',
        'unread',
        ['userId', 'unreadCount'],
        sql`"unreadCount" > 0`,
    );
    await addIndex(db, 'conversationMembers', 'userId', 'partnerId');

    await dropIndex(db, 'statuses_ownerId_createdAt');
    await addIndex(db, 'statuses', 'ownerId', 'createdAt', 'id', 'expiresAt', 'hiddenAt');
    await addIndex(db, 'applications', 'jobId', 'state', 'createdAt', 'id', 'applicantId');
    await addIndex(db, 'reviews', 'revieweeId', 'stars', 'hiddenAt');
    await addIndex(db, 'verificationRequests', 'userId', 'state');

    // It scattered each Status's views over as many pages, all to be rewritten when the Status went.
    await dropIndex(db, 'statusViews_viewerId');
}
