import { Refusal } from '@expert-market/domain/errors';
import { afterCommit } from '../../platform/transaction.js';
import { deleteMedia } from './removal.js';

/**
 * Ties uploads to a record and gives their rows in order. An upload serves one record only, so
 * that removing one record can never take a file from another.
 */
export async function attachMedia(trx, { ownerId, purpose, ids }) {
    const wanted = ids.filter(Boolean);
    if (wanted.length === 0) return [];
    const isOwnUpload = (eb) =>
        eb.and([
            eb('id', 'in', wanted),
            eb.and({ ownerId, purpose }),
            eb('releasedAt', 'is', null),
        ]);
    const rows = await trx
        .updateTable('media')
        .set({ attachedAt: new Date().toISOString() })
        .where(isOwnUpload)
        .where('attachedAt', 'is', null)
        .returningAll()
        .execute();
    if (rows.length === wanted.length) return wanted.map((id) => rows.find((row) => row.id === id));

    const owned = await trx.selectFrom('media').select('id').where(isOwnUpload).execute();
    throw new Refusal(owned.length === new Set(wanted).size ? 'MEDIA_IN_USE' : 'MEDIA_NOT_FOUND');
}

/** Makes the matching files unreadable with the commit, and deletes them straight after. */
export async function releaseMediaWhere(trx, condition) {
    const released = await trx
        .updateTable('media')
        .set({ releasedAt: new Date().toISOString() })
        .where(condition)
        .returning(['id', 'kind'])
        .execute();
    afterCommit(trx, (ctx) => deleteMedia(ctx, released));
}

export async function releaseMedia(trx, ids) {
    const unwanted = ids.filter(Boolean);
    if (unwanted.length > 0) await releaseMediaWhere(trx, (eb) => eb('id', 'in', unwanted));
}

/** For an edit: attaches what is new in `after`, and releases what it no longer has. */
export async function replaceMedia(trx, { ownerId, purpose, before, after }) {
    const without = (ids, others) => ids.filter((id) => !others.includes(id));
    await attachMedia(trx, { ownerId, purpose, ids: without(after, before) });
    await releaseMedia(trx, without(before, after));
}
