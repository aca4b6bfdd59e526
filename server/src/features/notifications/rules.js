import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterCommit } from '../../platform/transaction.js';
import { describeNotification } from './answers.js';
import { findActorVisibleTo, findRecipient, isUnread } from './queries.js';

/**
 * Adds to a person's feed with the write that caused it, then tells their devices. A conversation
 * has one entry, which each message makes the newest and unread again.
 */
export async function notify(ctx, trx, { userId, actorId = null, type, targetId, details = {} }) {
    if (userId === actorId) return;
    const recipient = await findRecipient(trx, userId);
    const actor = actorId && (await findActorVisibleTo(trx, userId, actorId));
    if (!recipient || (actorId && !actor)) return;

    const news = {
        createdAt: new Date().toISOString(),
        read: false,
        json: JSON.stringify(details),
    };
    const row = await trx
        .insertInto('notifications')
        .values({ id: randomUUID(), userId, actorId, type, targetId, ...news })
        .onConflict((conflict) =>
            conflict
                .columns(['userId', 'targetId'])
                .where('type', '=', sql.lit('message'))
                .doUpdateSet(news),
        )
        .returningAll()
        .executeTakeFirstOrThrow();

    afterCommit(trx, () =>
        ctx.realtime.emitTo(userId, 'notification:new', {
            ...describeNotification({ ...row, actorName: actor?.displayName ?? null }),
            muted: recipient.mutedNotifications.includes(type),
        }),
    );
}

/** `match` has the `userId`, and any of `id`, `type` and `targetId` to narrow it. */
export async function markNotificationsRead(ctx, trx, match) {
    const { numUpdatedRows } = await trx
        .updateTable('notifications')
        .set({ read: true })
        .where((eb) => eb.and(match))
        .where(isUnread)
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
        afterCommit(trx, () => ctx.realtime.emitTo(match.userId, 'notification:read', {}));
    }
}

/** A token ends with the sign-in that gave it, and moves to whoever next signs in on its device. */
export async function registerDevice(trx, { token, ...device }) {
    await trx.deleteFrom('deviceTokens').where('sessionId', '=', device.sessionId).execute();
    await trx
        .insertInto('deviceTokens')
        .values({ token, ...device })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
        .execute();
}

/** Until the purge they are only out of sight, as is all that a deleted person caused. */
export const removeNotificationsOf = (trx, { userId }) =>
    trx
        .deleteFrom('notifications')
        .where((eb) => eb('userId', '=', userId).or('actorId', '=', userId))
        .execute();
