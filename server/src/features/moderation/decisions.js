import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { notFound } from '../../platform/errors.js';
import { markChanged } from '../../platform/transaction.js';
import { endSessions } from '../accounts/index.js';
import { readTarget, setHidden } from './targets.js';

export const isOwnCase = (moderator, report, target) =>
    [report.ownerId, report.reporterId, target?.revieweeId].includes(moderator.id);

export const recordDecision = (trx, moderator, decision) =>
    trx
        .insertInto('decisions')
        .values({
            id: randomUUID(),
            createdAt: new Date().toISOString(),
            moderatorId: moderator.id,
            ...decision,
        })
        .execute();

const hiding =
    (hidden) =>
    async (ctx, trx, { targetType, targetId }, target) => {
        if (!target) throw notFound();
        await setHidden(trx, { targetType, targetId }, hidden);
        await ctx.events.emit('content:moderated', trx, { targetType, targetId, hidden });
        if (targetType === 'profile') markChanged(trx, targetId);
    };

const suspending =
    (isSuspended) =>
    async (_ctx, trx, { ownerId }) => {
        await trx
            .updateTable('users')
            .set({ suspendedAt: isSuspended ? new Date().toISOString() : null })
            .where('id', '=', ownerId)
            .execute();
        if (isSuspended) await endSessions(trx, ownerId);
        markChanged(trx, ownerId);
    };

const ACTIONS = {
    hide: hiding(true),
    restore: hiding(false),
    suspend: suspending(true),
    reinstate: suspending(false),
    dismiss: async () => {},
};

/** Acts on what was reported, which settles every report of it. */
export async function decideReport(ctx, trx, moderator, reportId, action) {
    const report = await trx
        .selectFrom('reports')
        .selectAll()
        .where('id', '=', reportId)
        .executeTakeFirstOrThrow(notFound);
    const { ownerId, targetType, targetId } = report;
    const target = await readTarget(trx, report);
    if (isOwnCase(moderator, report, target)) throw new Refusal('OWN_CASE');
    await ACTIONS[action](ctx, trx, report, target);
    await trx
        .updateTable('reports')
        .set({ state: 'resolved' })
        .where((eb) => eb.and({ targetId, targetType }))
        .where('reporterId', '!=', moderator.id)
        .execute();
    await recordDecision(trx, moderator, { ownerId, targetType, targetId, action });
}
