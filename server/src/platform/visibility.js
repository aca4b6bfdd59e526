// Who may see whom. Every read of a person, or of something that a person owns, goes through here.

/** SQL: the joined users row is not deleted, suspended or hidden by a moderator. */
export const isListed = (eb, users = 'users') =>
    eb.and(['deletedAt', 'suspendedAt', 'hiddenAt'].map((at) => eb(`${users}.${at}`, 'is', null)));

/** For rows already known to be listed, such as those of the map index. */
export const isBlocked = (viewer, userId) => viewer.blockedIds.has(userId);

/** SQL: the blocks, either way, between `viewer.id` and the joined users row. */
export const blockBetween = (eb, viewer, users) =>
    eb
        .selectFrom('blocks')
        .select('blockerId')
        .where((block) =>
            block.or([
                block.and({ blockerId: viewer.id, blockedId: block.ref(`${users}.id`) }),
                block.and({ blockedId: viewer.id, blockerId: block.ref(`${users}.id`) }),
            ]),
        );

/** SQL: `query.where(visibleTo(viewer))`. People always see themselves. */
export const visibleTo =
    (viewer, users = 'users') =>
    (eb) => {
        const conditions = [isListed(eb, users)];
        if (viewer.blockedIds.size > 0) {
            conditions.push(eb.not(eb.exists(blockBetween(eb, viewer, users))));
        }
        return eb.or([eb(`${users}.id`, '=', viewer.id), eb.and(conditions)]);
    };

/** The few who are not listed and may still have rows. The wording is that of their index. */
export const selectUnlisted = (db) =>
    db
        .selectFrom('users')
        .select('users.id')
        .where('users.purgedAt', 'is', null)
        .where((eb) =>
            eb(
                eb.fn.coalesce('users.deletedAt', 'users.suspendedAt', 'users.hiddenAt'),
                'is not',
                null,
            ),
        );

/**
 * SQL: `visibleTo` for a column of ids, with no join. It first gathers everyone who is hidden, so it
 * suits counting many rows, where a look at each person would cost far more.
 */
export const namesVisibleTo = (viewer, column) => (eb) => {
    let hidden = selectUnlisted(eb).where('users.id', '!=', viewer.id);
    if (viewer.blockedIds.size > 0) {
        hidden = hidden
            .unionAll(
                eb.selectFrom('blocks').select('blockedId').where('blockerId', '=', viewer.id),
            )
            .unionAll(
                eb.selectFrom('blocks').select('blockerId').where('blockedId', '=', viewer.id),
            );
    }
    return eb(column, 'not in', hidden);
};

export async function canSee(db, viewer, userId) {
    const person = db.selectFrom('users').select('id').where('id', '=', userId);
    return (await person.where(visibleTo(viewer)).executeTakeFirst()) !== undefined;
}
