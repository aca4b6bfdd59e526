import { storageKeysOf } from './keys.js';

const BATCH_SIZE = 200;
// Longer than an Idempotency-Key is kept, so that a retry is never given a file that was swept.
const UNATTACHED_DAYS = 3;

/** Files go first: while its row remains, a file that could not be deleted is tried again. */
export async function deleteMedia({ db, storage }, rows) {
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
        const batch = rows.slice(start, start + BATCH_SIZE);
        await Promise.all(batch.flatMap(storageKeysOf).map(storage.remove));
        const ids = batch.map((row) => row.id);
        await db.deleteFrom('media').where('id', 'in', ids).execute();
    }
}

/** For an upload that nobody was told of. */
export const discardMedia = (ctx, media) =>
    deleteMedia(ctx, [media]).catch((err) => ctx.log.warn({ err }, 'left to the sweep'));

/** Deletes uploads that were never attached, and finishes deletions that were interrupted. */
export async function sweepMedia(ctx) {
    const cutoff = new Date(Date.now() - UNATTACHED_DAYS * 24 * 60 * 60 * 1000).toISOString();
    await ctx.db
        .updateTable('media')
        .set({ releasedAt: new Date().toISOString() })
        .where('attachedAt', 'is', null)
        .where('createdAt', '<', cutoff)
        .execute();
    const released = ctx.db
        .selectFrom('media')
        .select(['id', 'kind'])
        .where('releasedAt', 'is not', null);
    await deleteMedia(ctx, await released.execute());
}
