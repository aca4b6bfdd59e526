import { accountChanges } from '@expert-market/domain/accounts';
import { markChanged, transaction } from '../../platform/transaction.js';
import { accountAnswer } from './answers.js';
import { addAuthRoutes } from './authRoutes.js';
import { readAccount, startOfToday } from './queries.js';

async function noteActivity(ctx, viewer) {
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

async function changeAccount(ctx, trx, userId, changes) {
    const query = trx
        .selectFrom('users')
        .select(['displayName', 'photoId'])
        .where('id', '=', userId);
    const before = await ctx.dialect.lockRows(query).executeTakeFirstOrThrow();
    await trx
        .updateTable('users')
        .set({ ...before, ...changes })
        .where('id', '=', userId)
        .execute();
    await ctx.events.emit('account:edited', trx, {
        userId,
        before,
        after: { ...before, ...changes },
    });
    markChanged(trx, userId);
    return readAccount(trx, userId);
}

export default function accountsPlugin(api, ctx) {
    const response = { 200: accountAnswer };
    addAuthRoutes(api, ctx);

    api.get('/me', { schema: { response } }, ({ viewer }) => readAccount(ctx.db, viewer.id));

    api.patch('/me', { schema: { body: accountChanges, response } }, ({ viewer, body }) =>
        transaction(ctx, (trx) => changeAccount(ctx, trx, viewer.id, body)),
    );

    // An open app always holds a socket, so this sees every visit at no cost to requests.
    ctx.realtime.io.on('connection', ({ viewer }) =>
        noteActivity(ctx, viewer).catch((err) => ctx.log.error({ err }, 'activity not saved')),
    );
}
