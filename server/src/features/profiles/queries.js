import { notFound } from '../../platform/errors.js';
import { markChanged } from '../../platform/transaction.js';
import { visibleTo } from '../../platform/visibility.js';
import { mediaUrl, thumbnailUrl } from '../media/index.js';
import { ownProfileAnswer } from './answers.js';

const PROFILE_COLUMNS = Object.keys(ownProfileAnswer.shape);

const SECTION_COLUMNS = {
    services: ['name', 'description', 'price', 'priceUnit'],
    credentials: ['title', 'issuer', 'year'],
    portfolioItems: ['mediaId', 'caption', 'position'],
};

const selectOwnProfile = (db, userId) =>
    db.selectFrom('profiles').select(PROFILE_COLUMNS).where('userId', '=', userId);

export const readOwnProfile = (db, userId) =>
    selectOwnProfile(db, userId).executeTakeFirstOrThrow();

/** Also makes concurrent writes to one profile take turns. */
export const lockProfile = (ctx, trx, userId) =>
    ctx.dialect.lockRows(selectOwnProfile(trx, userId)).executeTakeFirstOrThrow(notFound);

export async function setBadge(trx, userId, verified) {
    await trx.updateTable('profiles').set({ verified }).where('userId', '=', userId).execute();
    markChanged(trx, userId);
}

export const readSection = (db, table, profileId) =>
    db
        .selectFrom(table)
        .select(['id', ...SECTION_COLUMNS[table]])
        .where('profileId', '=', profileId)
        .orderBy(table === 'portfolioItems' ? 'position' : 'createdAt')
        .orderBy('id')
        .execute();

export async function readPublicProfile(db, viewer, id) {
    const { photoId, ...profile } = await db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['id', 'displayName', 'photoId', 'cityName', 'countryCode', 'locationMode'])
        .select(PROFILE_COLUMNS)
        .where('id', '=', id)
        .where(visibleTo(viewer))
        .executeTakeFirstOrThrow(notFound);
    const withUrls = (item) => ({
        ...item,
        mediaUrl: mediaUrl(item.mediaId),
        thumbnailUrl: thumbnailUrl(item.mediaId),
    });
    // Only someone who has chosen to be found tells strangers where they are.
    const isPlaced = profile.expertMode || profile.globalVisible || id === viewer.id;
    return {
        ...profile,
        ...(!isPlaced && { cityName: null, countryCode: null, locationMode: null }),
        photoUrl: mediaUrl(photoId),
        services: await readSection(db, 'services', id),
        portfolio: (await readSection(db, 'portfolioItems', id)).map(withUrls),
        credentials: await readSection(db, 'credentials', id),
    };
}
