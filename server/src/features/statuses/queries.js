import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';
import { namesVisibleTo, visibleTo } from '../../platform/visibility.js';
import { selectPartnerIds } from '../chat/index.js';
import { describeStatus, withPhotoUrl } from './answers.js';

const MAX_RINGS = 50;

/** Every read starts here, so a Status is gone the moment it expires, whenever the job runs. */
const unexpired = (db) =>
    db
        .selectFrom('statuses')
        .where('statuses.expiresAt', '>', new Date().toISOString())
        .where('statuses.hiddenAt', 'is', null);

export const liveStatuses = (db, viewer) =>
    unexpired(db).innerJoin('users', 'users.id', 'statuses.ownerId').where(visibleTo(viewer));

export const findLiveStatus = (db, viewer, id) =>
    liveStatuses(db, viewer)
        .select(['statuses.id', 'ownerId'])
        .where('statuses.id', '=', id)
        .executeTakeFirstOrThrow(notFound);

const isViewedBy = (eb, viewer) =>
    eb.exists(
        eb
            .selectFrom('statusViews')
            .select('viewerId')
            .whereRef('statusId', '=', 'statuses.id')
            .where('viewerId', '=', viewer.id),
    );

/** One person's Statuses, oldest first, or just the one with `id`. Only they get view counts. */
export async function readStatuses(db, viewer, { ownerId, id }) {
    const countViews = (eb) =>
        eb
            .selectFrom('statusViews')
            .select(eb.fn.countAll().as('count'))
            .whereRef('statusViews.statusId', '=', 'statuses.id')
            .where(namesVisibleTo(viewer, 'viewerId'))
            .as('viewCount');
    const rows = await liveStatuses(db, viewer)
        .select(['statuses.id', 'ownerId', 'mediaId', 'caption', 'statuses.createdAt', 'expiresAt'])
        .select((eb) => ['displayName', 'photoId', isViewedBy(eb, viewer).as('viewed')])
        .$if(ownerId === viewer.id, (query) => query.select(countViews))
        .where('ownerId', '=', ownerId)
        .$if(id !== undefined, (query) => query.where('statuses.id', '=', id))
        .orderBy('statuses.createdAt')
        .orderBy('statuses.id')
        .execute();
    return rows.map(describeStatus);
}

export async function readViews(db, owner, statusId, page) {
    const query = db
        .selectFrom('statusViews')
        .innerJoin('users', 'users.id', 'statusViews.viewerId')
        .select(['statusId', 'viewerId', 'viewedAt', 'displayName', 'photoId'])
        .where('statusId', '=', statusId)
        .where(visibleTo(owner));
    const { items, nextPage } = await newestFirst(query, page, ['viewedAt', 'viewerId']);
    return { items: items.map(withPhotoUrl), nextPage };
}

/** The people whom the viewer chats with that have Statuses: unseen first, then the newest. */
export async function readRings(db, viewer) {
    const inOrder = (query) =>
        query.orderBy((eb) => eb('unseenCount', '=', 0)).orderBy('latestAt', 'desc');
    const rings = unexpired(db)
        .innerJoin(selectPartnerIds(db, viewer.id).as('partners'), 'partnerId', 'ownerId')
        .select((eb) => [
            'partnerId as ownerId',
            eb.fn.countAll().as('count'),
            eb.fn
                .countAll()
                .filterWhere(eb.not(isViewedBy(eb, viewer)))
                .as('unseenCount'),
            eb.fn.max('createdAt').as('latestAt'),
            eb.fn.max('expiresAt').as('expiresAt'),
        ])
        .groupBy('partnerId');
    // Names are looked up last, and only for those who are shown.
    const shown = inOrder(db.selectFrom(rings.as('rings')).selectAll())
        .where(namesVisibleTo(viewer, 'ownerId'))
        .limit((eb) => eb.lit(MAX_RINGS));
    const rows = await inOrder(db.selectFrom(shown.as('shown')))
        .innerJoin('users', 'users.id', 'ownerId')
        .selectAll('shown')
        .select(['displayName', 'photoId'])
        .execute();
    return rows.map(withPhotoUrl);
}
