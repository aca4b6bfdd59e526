import { lockRow } from '../../platform/locks.js';
import { markChanged, transaction } from '../../platform/transaction.js';
import { startOfToday } from './queries.js';

export async function noteActivity(ctx, viewer) {
    const lastActiveAt = startOfToday();
    if (viewer.lastActiveAt >= lastActiveAt) return;
    await transaction(ctx, async (trx) => {
        await trx
            .updateTable('profiles')
            .set({ lastActiveAt })
            .where('userId', '=', viewer.id)
            .execute();
        markChanged(trx, viewer.id);
    });
}

export async function changeAccount(ctx, trx, userId, changes) {
    const saved = await lockRow(ctx, trx, 'users', userId);
    const before = { displayName: saved.displayName, photoId: saved.photoId };
    const { displayName = before.displayName, photoId = before.photoId, language } = changes;
    const after = { displayName, photoId };
    await trx
        .updateTable('users')
        .set({ ...after, language })
        .where('id', '=', userId)
        .execute();
    await ctx.events.emit('account:edited', trx, { userId, before, after });
    markChanged(trx, userId);
}
