import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { lockRow } from '../../platform/locks.js';
import { markChanged } from '../../platform/transaction.js';
import { currencyOfCountry } from '../catalog/index.js';
import { releaseMedia, replaceMedia } from '../media/index.js';
import { readItem } from './queries.js';

export const ITEM_SUBJECT = 'item:';
export const markItemChanged = (trx, id) => markChanged(trx, ITEM_SUBJECT + id);

/** Checks what is being set, swaps the photos, and gives the item's columns. */
async function prepare({ catalog }, trx, viewer, before, changes) {
    catalog.requireCategories(changes.category && [changes.category], 'category');
    catalog.requireCurrency(changes.currency);
    const { photoIds, currency } = { ...before, ...changes };
    await replaceMedia(trx, {
        ownerId: viewer.id,
        purpose: 'showcase',
        before: before.photoIds,
        after: photoIds,
    });
    return {
        ...changes,
        photoIds: JSON.stringify(photoIds),
        currency: currency ?? currencyOfCountry(viewer.countryCode),
    };
}

export async function postItem(ctx, trx, viewer, fields, createdAt = new Date().toISOString()) {
    const id = randomUUID();
    const columns = await prepare(ctx, trx, viewer, { photoIds: [] }, fields);
    await trx
        .insertInto('showcaseItems')
        .values({ ...columns, id, createdAt, ownerId: viewer.id, state: 'active' })
        .execute();
    markItemChanged(trx, id);
    return readItem(trx, viewer, id);
}

async function lockOwnItem(ctx, trx, viewer, id) {
    await lockRow(ctx, trx, 'showcaseItems', id);
    const item = await readItem(trx, viewer, id);
    if (item.ownerId !== viewer.id) throw new Refusal('FORBIDDEN');
    return item;
}

export async function changeItem(ctx, trx, viewer, id, changes) {
    const before = await lockOwnItem(ctx, trx, viewer, id);
    const columns = await prepare(ctx, trx, viewer, before, changes);
    await trx.updateTable('showcaseItems').set(columns).where('id', '=', id).execute();
    markItemChanged(trx, id);
    return readItem(trx, viewer, id);
}

export async function removeItems(trx, match) {
    const removed = await trx
        .deleteFrom('showcaseItems')
        .where((eb) => eb.and(match))
        .returning(['id', 'photoIds'])
        .execute();
    await releaseMedia(
        trx,
        removed.flatMap(({ photoIds }) => photoIds),
    );
    removed.forEach(({ id }) => markItemChanged(trx, id));
}

export async function deleteItem(ctx, trx, viewer, id) {
    await lockOwnItem(ctx, trx, viewer, id);
    await removeItems(trx, { id });
}
