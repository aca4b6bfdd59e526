// What can be reported: its table, and the columns that a moderator is shown.
const TARGETS = {
    profile: {
        table: 'users',
        from: (db) =>
            db
                .selectFrom('users')
                .innerJoin('profiles', 'userId', 'id')
                .where('deletedAt', 'is', null),
        columns: ['id as ownerId', 'displayName as title', 'titles', 'bio as text'],
        files: 'photoId as mediaId',
    },
    job: {
        table: 'jobs',
        from: (db) => db.selectFrom('jobs').where('deletedAt', 'is', null),
        columns: ['posterId as ownerId', 'title', 'description as text'],
    },
    item: {
        table: 'showcaseItems',
        columns: ['ownerId', 'title', 'description as text'],
        files: 'photoIds',
    },
    review: { table: 'reviews', columns: ['reviewerId as ownerId', 'revieweeId', 'stars', 'text'] },
    status: { table: 'statuses', columns: ['ownerId', 'caption as text'], files: 'mediaId' },
    message: {
        table: 'messages',
        columns: ['senderId as ownerId', 'conversationId', 'body as text'],
        files: 'mediaId',
    },
};

/** Those of the targets that still exist. */
export async function readTargets(db, targetType, ids) {
    const { table, from = () => db.selectFrom(table), columns, files } = TARGETS[targetType];
    const rows = await from(db)
        .select(['id', 'hiddenAt', ...columns, ...(files ? [files] : [])])
        .where('id', 'in', ids)
        .execute();
    return rows.map(({ photoIds, mediaId, ...row }) => ({
        ...row,
        mediaIds: photoIds ?? (mediaId ? [mediaId] : []),
    }));
}

export const readTarget = async (db, { targetType, targetId }) =>
    (await readTargets(db, targetType, [targetId]))[0];

export const setHidden = (trx, { targetType, targetId }, hidden) =>
    trx
        .updateTable(TARGETS[targetType].table)
        .set({ hiddenAt: hidden ? new Date().toISOString() : null })
        .where('id', '=', targetId)
        .execute();
