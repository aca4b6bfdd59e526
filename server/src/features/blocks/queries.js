import { Refusal } from '@expert-market/domain/errors';
import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';

/** Gives the row if the block is new. */
export async function block(trx, pair) {
    if (pair.blockerId === pair.blockedId) throw new Refusal('NOT_YOURSELF');
    await trx
        .selectFrom('users')
        .select('id')
        .where('id', '=', pair.blockedId)
        .where('deletedAt', 'is', null)
        .executeTakeFirstOrThrow(notFound);
    return trx
        .insertInto('blocks')
        .values({ ...pair, createdAt: new Date().toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('blockedId')
        .executeTakeFirst();
}

/** Gives the row if there was a block. */
export const unblock = (trx, pair) =>
    trx
        .deleteFrom('blocks')
        .where((eb) => eb.and(pair))
        .returning('blockedId')
        .executeTakeFirst();

export const listBlocked = (db, blockerId, page) =>
    newestFirst(
        db
            .selectFrom('blocks')
            .innerJoin('users', 'users.id', 'blockedId')
            .select(['users.id', 'displayName', 'blocks.createdAt'])
            .where('blockerId', '=', blockerId)
            .where('deletedAt', 'is', null),
        page,
        ['blocks.createdAt', 'users.id'],
    );

export const removeBlocksOf = (trx, { userId }) =>
    trx
        .deleteFrom('blocks')
        .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
        .execute();
