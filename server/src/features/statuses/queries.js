import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';
import { visibleTo } from '../../platform/visibility.js';
import { selectPartnerIds } from '../chat/index.js';
import { describeStatus, withPhotoUrl } from './answers.js';

const MAX_RINGS = 50;

/** Every read starts here, so a Status is gone the moment it expires, whenever the job runs. */
export const liveStatuses = (db, viewer) =>
    db
        .selectFrom('statuses')
        .innerJoin('users', 'users.id', 'statuses.ownerId')
        .where('statuses.expiresAt', '>', new Date().toISOString())
        .where('statuses.hiddenAt', 'is', null)
        .where(visibleTo(viewer));

export const findLiveStatus = (db, viewer, id) =>
    liveStatuses(db, viewer)
        .select(['statuses.id', 'ownerId'])
        .where('statuses.id', '=', id)
        .executeTakeFirstOrThrow(notFound);

const withOwnViews = (db, viewer) =>
    liveStatuses(db, viewer).leftJoin('statusViews as own', (join) =>
        join.onRef('own.statusId', '=', 'statuses.id').on('own.viewerId', '=', viewer.id),
    );

const viewsSeenBy = (db, owner) =>
    db
        .selectFrom('statusViews')
        .innerJoin('users as viewers', 'viewers.id', 'statusViews.viewerId')
        .where(visibleTo(owner, 'viewers'));

/** One person's Statuses, oldest first, or just the one with `id`. Only they get view counts. */
export async function readStatuses(db, viewer, { ownerId, id }) {
    const countViews = (eb) =>
        viewsSeenBy(eb, viewer)
            .select(eb.fn.countAll().as('count'))
            .whereRef('statusViews.statusId', '=', 'statuses.id')
            .as('viewCount');
    const rows = await withOwnViews(db, viewer)
        .select(['statuses.id', 'ownerId', 'mediaId', 'caption', 'statuses.createdAt', 'expiresAt'])
        .select(['displayName', 'photoId', 'own.viewedAt'])
        .$if(ownerId === viewer.id, (query) => query.select(countViews))
        .where('ownerId', '=', ownerId)
        .$if(id !== undefined, (query) => query.where('statuses.id', '=', id))
        .orderBy('statuses.createdAt')
        .orderBy('statuses.id')
        .execute();
    return rows.map(describeStatus);
}

export async function readViews(db, owner, statusId, page) {
    const query = viewsSeenBy(db, owner)
        .select(['statusId', 'viewerId', 'viewedAt', 'displayName', 'photoId'])
        .where('statusId', '=', statusId);
    const { items, nextPage } = await newestFirst(query, page, ['viewedAt', 'viewerId']);
    return { items: items.map(withPhotoUrl), nextPage };
}

/** The people whom the viewer chats with that have Statuses: unseen first, then the newest. */
export async function readRings(db, viewer) {
    const countUnseen = (eb) => eb(eb.fn.countAll(), '-', eb.fn.count('own.viewedAt'));
    const rows = await withOwnViews(db, viewer)
        .select(['ownerId', 'displayName', 'photoId'])
        .select((eb) => [
            eb.fn.countAll().as('count'),
            countUnseen(eb).as('unseenCount'),
            eb.fn.max('statuses.createdAt').as('latestAt'),
            eb.fn.max('expiresAt').as('expiresAt'),
        ])
        .where('ownerId', 'in', selectPartnerIds(db, viewer.id))
        .groupBy(['ownerId', 'displayName', 'photoId'])
        .orderBy((eb) => eb(countUnseen(eb), '=', 0))
        .orderBy('latestAt', 'desc')
        .limit(MAX_RINGS)
        .execute();
    return rows.map(withPhotoUrl);
}
