import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { MAX_LIVE_STATUSES, STATUS_LIFETIME_MS } from '@expert-market/domain/statuses';
import { lockRow } from '../../platform/locks.js';
import { transaction } from '../../platform/transaction.js';
import { attachMedia, releaseMedia } from '../media/index.js';
import { notify } from '../notifications/index.js';
import { findLiveStatus, liveStatuses, readStatuses } from './queries.js';

const EXPIRY_BATCH_SIZE = 500;

export async function postStatus(ctx, trx, viewer, { mediaId, caption }) {
    const ownerId = viewer.id;
    await lockRow(ctx, trx, 'users', ownerId);
    const live = await liveStatuses(trx, viewer)
        .select('mediaId')
        .where('ownerId', '=', ownerId)
        .execute();
    if (live.length >= MAX_LIVE_STATUSES) throw new Refusal('TOO_MANY_STATUSES');
    await attachMedia(trx, { ownerId, purpose: 'status', ids: [mediaId] });

    const id = randomUUID();
    const now = Date.now();
    await trx
        .insertInto('statuses')
        .values({
            id,
            ownerId,
            mediaId,
            caption: caption || null,
            createdAt: new Date(now).toISOString(),
            expiresAt: new Date(now + STATUS_LIFETIME_MS).toISOString(),
        })
        .execute();
    const [status] = await readStatuses(trx, viewer, { ownerId, id });
    return status;
}

export const recordView = (ctx, viewer, statusId) =>
    transaction(ctx, async (trx) => {
        // Held, so that the Status cannot be deleted between this check and the insert.
        await lockRow(ctx, trx, 'statuses', statusId);
        const { ownerId } = await findLiveStatus(trx, viewer, statusId);
        if (ownerId === viewer.id) return;
        const firstView = await trx
            .insertInto('statusViews')
            .values({ statusId, viewerId: viewer.id, viewedAt: new Date().toISOString() })
            .onConflict((conflict) => conflict.doNothing())
            .returning('statusId')
            .executeTakeFirst();
        if (!firstView) return;
        await notify(ctx, trx, {
            userId: ownerId,
            actorId: viewer.id,
            type: 'status_view',
            targetId: statusId,
        });
    });

export async function requireOwnStatus(db, viewer, id) {
    const { ownerId } = await findLiveStatus(db, viewer, id);
    if (ownerId !== viewer.id) throw new Refusal('FORBIDDEN');
}

/** Deletes the matching Statuses with their views and photos, and gives how many there were. */
export async function removeStatuses(trx, ...condition) {
    const removed = await trx
        .deleteFrom('statuses')
        .where(...condition)
        .returning('mediaId')
        .execute();
    await releaseMedia(
        trx,
        removed.map((status) => status.mediaId),
    );
    return removed.length;
}

export async function removeExpired(ctx) {
    const removeBatch = (trx) => {
        const expired = trx
            .selectFrom('statuses')
            .select('id')
            .where('expiresAt', '<=', new Date().toISOString());
        return removeStatuses(trx, 'id', 'in', expired.limit(EXPIRY_BATCH_SIZE));
    };
    while ((await transaction(ctx, removeBatch)) === EXPIRY_BATCH_SIZE);
}

/** A deleted person's views are out of sight, and have mostly gone with their Statuses by now. */
export const removeViewsBy = (trx, { userId }) =>
    trx.deleteFrom('statusViews').where('viewerId', '=', userId).execute();
