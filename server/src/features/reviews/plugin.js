import { id, idParams, listOf, pageQuery, timestamp } from '@expert-market/domain/fields';
import { newReview, reviewContent } from '@expert-market/domain/reviews';
import * as z from 'zod';
import { createOnce, transaction } from '../../platform/transaction.js';
import { findReview, listReviews } from './queries.js';
import {
    addReview,
    changeReview,
    recomputeRating,
    removeReview,
    removeReviewsBy,
    requireVisible,
} from './rules.js';

const reviewAnswer = z.object({
    id,
    revieweeId: id,
    reviewerId: id,
    reviewerName: z.string(),
    reviewerPhotoUrl: z.string().nullable(),
    stars: z.int(),
    text: z.string().nullable(),
    createdAt: timestamp,
});
const reviewsAnswer = listOf(reviewAnswer).extend({ mine: reviewAnswer.nullable() });

export default function reviewsPlugin(api, ctx) {
    const response = { 200: reviewAnswer };

    api.get(
        '/profiles/:id/reviews',
        { schema: { params: idParams, querystring: pageQuery, response: { 200: reviewsAnswer } } },
        async ({ viewer, params, query }) => {
            await requireVisible(ctx.db, viewer, params.id);
            const list = await listReviews(ctx.db, params.id, query.page);
            return { ...list, mine: await findReview(ctx.db, viewer.id, params.id) };
        },
    );

    api.post('/reviews', { schema: { body: newReview, response } }, (request) =>
        createOnce(ctx, request, (trx) => addReview(ctx, trx, request.viewer, request.body)),
    );

    api.patch(
        '/reviews/:id',
        { schema: { params: idParams, body: reviewContent.partial(), response } },
        ({ viewer, params, body }) =>
            transaction(ctx, (trx) => changeReview(ctx, trx, viewer, params.id, body)),
    );

    api.delete(
        '/reviews/:id',
        { schema: { params: idParams } },
        async ({ viewer, params }, reply) => {
            await transaction(ctx, (trx) => removeReview(ctx, trx, viewer, params.id));
            return reply.code(204).send();
        },
    );

    ctx.events.on('content:moderated', async (trx, { targetType, targetId }) => {
        if (targetType !== 'review') return;
        const review = await trx
            .selectFrom('reviews')
            .select('revieweeId')
            .where('id', '=', targetId)
            .executeTakeFirst();
        if (review) await recomputeRating(ctx, trx, review.revieweeId);
    });
    ctx.events.on('account:deleted', (trx, { userId }) => removeReviewsBy(ctx, trx, userId));
    ctx.events.on('account:purged', (trx, { userId }) =>
        trx.deleteFrom('reviews').where('revieweeId', '=', userId).execute(),
    );
}
