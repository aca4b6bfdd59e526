import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { averageOf } from '@expert-market/domain/reviews';
import { notFound } from '../../platform/errors.js';
import { lockRow } from '../../platform/locks.js';
import { markChanged } from '../../platform/transaction.js';
import { canSee } from '../../platform/visibility.js';
import { notify } from '../notifications/index.js';
import { lockProfile } from '../profiles/index.js';
import { findReview } from './queries.js';

/** The lock comes first, so that of two concurrent writers the later counts both reviews. */
export async function recomputeRating(ctx, trx, userId) {
    await lockProfile(ctx, trx, userId);
    const { total, count } = await trx
        .selectFrom('reviews')
        .select(({ fn }) => [fn.sum('stars').as('total'), fn.countAll().as('count')])
        .where('revieweeId', '=', userId)
        .where('hiddenAt', 'is', null)
        .executeTakeFirstOrThrow();
    await trx
        .updateTable('profiles')
        .set({ ratingAvg: averageOf(total, count), ratingCount: count })
        .where('userId', '=', userId)
        .execute();
    markChanged(trx, userId);
}

export async function requireVisible(db, viewer, userId) {
    if (!(await canSee(db, viewer, userId))) throw notFound();
}

export async function addReview(ctx, trx, viewer, { revieweeId, stars, text }) {
    if (revieweeId === viewer.id) throw new Refusal('OWN_PROFILE');
    await requireVisible(trx, viewer, revieweeId);
    const review = { revieweeId, reviewerId: viewer.id, stars, text: text || null };
    await trx
        .insertInto('reviews')
        .values({ ...review, id: randomUUID(), createdAt: new Date().toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('ALREADY_REVIEWED'));
    await recomputeRating(ctx, trx, revieweeId);
    await notify(ctx, trx, {
        userId: revieweeId,
        actorId: viewer.id,
        type: 'review',
        targetId: revieweeId,
        details: { stars },
    });
    return findReview(trx, viewer.id, revieweeId);
}

async function lockOwnReview(ctx, trx, viewer, id) {
    const review = await lockRow(ctx, trx, 'reviews', id);
    // Deleting a hidden review would let its author post it afresh.
    if (review.reviewerId !== viewer.id || review.hiddenAt) throw new Refusal('FORBIDDEN');
    return review;
}

export async function changeReview(ctx, trx, viewer, id, changes) {
    const { revieweeId, stars, text } = {
        ...(await lockOwnReview(ctx, trx, viewer, id)),
        ...changes,
    };
    await requireVisible(trx, viewer, revieweeId);
    await trx
        .updateTable('reviews')
        .set({ stars, text: text || null })
        .where('id', '=', id)
        .execute();
    await recomputeRating(ctx, trx, revieweeId);
    return findReview(trx, viewer.id, revieweeId);
}

export async function removeReview(ctx, trx, viewer, id) {
    const { revieweeId } = await lockOwnReview(ctx, trx, viewer, id);
    await trx.deleteFrom('reviews').where('id', '=', id).execute();
    await recomputeRating(ctx, trx, revieweeId);
}

export async function removeReviewsBy(ctx, trx, userId) {
    const removed = await trx
        .deleteFrom('reviews')
        .where('reviewerId', '=', userId)
        .returning('revieweeId')
        .execute();
    // In one order, so that two deletions cannot deadlock.
    for (const id of removed.map(({ revieweeId }) => revieweeId).sort())
        await recomputeRating(ctx, trx, id);
}
