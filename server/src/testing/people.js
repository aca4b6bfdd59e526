import { markChanged, transaction } from '../platform/transaction.js';

/** Writes a block directly, for tests of the features that must honour one. */
export const addBlock = (ctx, blocker, blocked) =>
    transaction(ctx, async (trx) => {
        const createdAt = new Date().toISOString();
        await trx
            .insertInto('blocks')
            .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt })
            .execute();
        [blocker, blocked].forEach(({ id }) => markChanged(trx, id));
    });

/** Raises `account:deleted` or `account:purged`, to test a feature's answer to it alone. */
export const raiseAccountEvent = (ctx, name, { id }) =>
    transaction(ctx, (trx) => ctx.events.emit(name, trx, { userId: id }));

/** Signs a person up and gives them the right, as the operator's command does. */
export async function signUpModerator({ ctx, signUp }, fields = { name: 'Mo Derator' }) {
    const moderator = await signUp(fields);
    await transaction(ctx, async (trx) => {
        await trx
            .updateTable('users')
            .set({ isModerator: true })
            .where('id', '=', moderator.id)
            .execute();
        markChanged(trx, moderator.id);
    });
    return moderator;
}
