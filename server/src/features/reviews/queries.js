import { newestFirst } from '../../platform/pages.js';
import { mediaUrl } from '../media/index.js';

const selectReviews = (db) =>
    db
        .selectFrom('reviews')
        .innerJoin('users', 'users.id', 'reviews.reviewerId')
        .select(['reviews.id', 'reviews.createdAt', 'revieweeId', 'reviewerId', 'stars', 'text'])
        .select(['displayName as reviewerName', 'photoId']);

const describe = ({ photoId, ...review }) => ({ ...review, reviewerPhotoUrl: mediaUrl(photoId) });

export async function findReview(db, reviewerId, revieweeId) {
    const row = await selectReviews(db)
        .where((eb) => eb.and({ reviewerId, revieweeId }))
        .executeTakeFirst();
    return row ? describe(row) : null;
}

export async function listReviews(db, revieweeId, page) {
    const query = selectReviews(db)
        .where('revieweeId', '=', revieweeId)
        .where('reviews.hiddenAt', 'is', null);
    const list = await newestFirst(query, page, ['reviews.createdAt', 'reviews.id']);
    return { ...list, items: list.items.map(describe) };
}
