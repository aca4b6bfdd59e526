// Services, portfolio and credentials are each saved as a whole list, so a retry changes nothing.
import { randomUUID } from 'node:crypto';
import { areSameCredentials } from '@expert-market/domain/profileSections';
import { markChanged } from '../../platform/transaction.js';
import { currencyOfCountry } from '../catalog/index.js';
import { replaceMedia } from '../media/index.js';
import { readSection } from './queries.js';

async function replaceRows(trx, table, profileId, items) {
    await trx.deleteFrom(table).where('profileId', '=', profileId).execute();
    if (items.length === 0) return;
    // A millisecond apart, so that they read back in this order.
    const now = Date.now();
    const rows = items.map((item, index) => ({
        ...item,
        id: randomUUID(),
        profileId,
        createdAt: new Date(now + index).toISOString(),
    }));
    await trx.insertInto(table).values(rows).execute();
}

export async function saveServices(_ctx, trx, owner, items) {
    await replaceRows(trx, 'services', owner.id, items);
    if (items.some(({ price }) => price !== null)) {
        await trx
            .updateTable('profiles')
            .set({ currency: currencyOfCountry(owner.countryCode) })
            .where('userId', '=', owner.id)
            .where('currency', 'is', null)
            .execute();
    }
    markChanged(trx, owner.id);
}

export async function savePortfolio(_ctx, trx, owner, items) {
    const mediaIds = (list) => list.map(({ mediaId }) => mediaId);
    const before = mediaIds(await readSection(trx, 'portfolioItems', owner.id));
    await replaceMedia(trx, {
        ownerId: owner.id,
        purpose: 'portfolio',
        before,
        after: mediaIds(items),
    });
    await replaceRows(
        trx,
        'portfolioItems',
        owner.id,
        items.map((item, position) => ({ ...item, position })),
    );
}

export async function saveCredentials(ctx, trx, owner, items) {
    if (areSameCredentials(await readSection(trx, 'credentials', owner.id), items)) return;
    await replaceRows(trx, 'credentials', owner.id, items);
    await ctx.events.emit('credentials:edited', trx, { userId: owner.id });
}
