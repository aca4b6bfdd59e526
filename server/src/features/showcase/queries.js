import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';
import { visibleTo } from '../../platform/visibility.js';
import { describeItem } from './answers.js';

const existingItems = (db) =>
    db
        .selectFrom('showcaseItems')
        .innerJoin('users', 'users.id', 'showcaseItems.ownerId')
        .where('showcaseItems.hiddenAt', 'is', null);

const visibleItems = (db, viewer) =>
    existingItems(db)
        .where(visibleTo(viewer))
        .where((eb) => eb('state', '=', 'active').or('ownerId', '=', viewer.id));

/** An item has no place of its own: it is wherever its owner's public point is now. */
const selectItems = (db, viewer) =>
    visibleItems(db, viewer)
        .select(['showcaseItems.id', 'showcaseItems.createdAt', 'ownerId', 'kind', 'state'])
        .select(['title', 'description', 'category', 'price', 'currency', 'photoIds'])
        .select(['displayName as ownerName', 'photoId as ownerPhotoId'])
        .select(['pinLat as lat', 'pinLng as lng', 'cityName', 'countryCode']);

export async function readItem(db, viewer, id) {
    const item = selectItems(db, viewer).where('showcaseItems.id', '=', id);
    return describeItem(await item.executeTakeFirstOrThrow(notFound));
}

export async function readOwnItems(db, viewer, page) {
    const own = selectItems(db, viewer).where('ownerId', '=', viewer.id);
    const order = ['showcaseItems.createdAt', 'showcaseItems.id'];
    const { items, nextPage } = await newestFirst(own, page, order);
    return { items: items.map(describeItem), nextPage };
}

export async function isPhotoShownTo(db, viewer, media) {
    const item = await visibleItems(db, viewer)
        .select('showcaseItems.id')
        .where('ownerId', '=', media.ownerId)
        .where('photoIds', 'like', `%${media.id}%`)
        .limit(1)
        .executeTakeFirst();
    return item !== undefined;
}

export const selectForBoard = (db) =>
    existingItems(db)
        .where('state', '=', 'active')
        .select(['title', 'description', 'category', 'currency'])
        .select(['price as priceMin', 'price as priceMax']);

export async function readCards(db, viewer, ids) {
    const active = selectItems(db, viewer).where('state', '=', 'active');
    return (await active.where('showcaseItems.id', 'in', ids).execute()).map(describeItem);
}
