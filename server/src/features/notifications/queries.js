import { newestFirst } from '../../platform/pages.js';
import { blockBetween, isListed, namesVisibleTo, visibleTo } from '../../platform/visibility.js';
import { describeNotification } from './answers.js';

// No badge shows more, and counting to the end would slow with the size of the feed.
const MAX_UNREAD_COUNT = 1000;

// Not bound, so that the database can tell that the index of unread entries applies.
export const isUnread = (eb) => eb('read', '=', eb.lit(0));

/** Leaves out what was caused by someone whom the reader may no longer see. */
const feedOf = (db, viewer, isActorVisible) =>
    db
        .selectFrom('notifications')
        .where('userId', '=', viewer.id)
        .where((eb) => eb.or([eb('actorId', 'is', null), isActorVisible(eb)]));

export async function readFeed(db, viewer, page) {
    const query = feedOf(db, viewer, visibleTo(viewer))
        .leftJoin('users', 'users.id', 'notifications.actorId')
        .selectAll('notifications')
        .select('displayName as actorName');
    const order = ['notifications.createdAt', 'notifications.id'];
    const { items, nextPage } = await newestFirst(query, page, order);
    return { items: items.map(describeNotification), nextPage };
}

export function countUnread(db, viewer) {
    const unread = feedOf(db, viewer, namesVisibleTo(viewer, 'actorId'))
        .select('userId')
        .where(isUnread)
        .limit((eb) => eb.lit(MAX_UNREAD_COUNT));
    return db
        .selectFrom(unread.as('unread'))
        .select((eb) => eb.fn.countAll().as('unreadCount'))
        .executeTakeFirstOrThrow();
}

export const findRecipient = (db, userId) =>
    db
        .selectFrom('users')
        .select('mutedNotifications')
        .where('id', '=', userId)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();

export const findActorVisibleTo = (db, userId, actorId) =>
    db
        .selectFrom('users')
        .select('displayName')
        .where('id', '=', actorId)
        .where(isListed)
        .where((eb) => eb.not(eb.exists(blockBetween(eb, { id: userId }, 'users'))))
        .executeTakeFirst();
