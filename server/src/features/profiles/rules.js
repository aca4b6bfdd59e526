import { invalidField } from '@expert-market/domain/errors';
import { isOrdered } from '@expert-market/domain/fields';
import { markChanged, transaction } from '../../platform/transaction.js';
import { changeAccount } from '../accounts/index.js';
import { currencyOfCountry } from '../catalog/index.js';
import { lockProfile } from './queries.js';

/** The name and photo are the account's, and are saved with the rest or not at all. */
export function changeProfile(ctx, viewer, { displayName, photoId, ...changes }) {
    ctx.catalog.requireCategories(changes.categories, 'categories');
    ctx.catalog.requireCurrency(changes.currency);

    return transaction(ctx, async (trx) => {
        if (displayName !== undefined || photoId !== undefined) {
            await changeAccount(ctx, trx, viewer.id, { displayName, photoId });
        }
        const before = await lockProfile(ctx, trx, viewer.id);
        const after = { ...before, ...changes };
        if (!isOrdered(after.priceMin, after.priceMax))
            throw invalidField('priceMin', 'MIN_ABOVE_MAX');
        // Fixed with the first price, so that moving abroad never changes what a price means.
        if ((after.priceMin ?? after.priceMax) !== null) {
            after.currency ??= currencyOfCountry(viewer.countryCode);
        }
        const { userId, titles, categories, ...columns } = after;
        await trx
            .updateTable('profiles')
            .set({
                ...columns,
                titles: JSON.stringify(titles),
                categories: JSON.stringify(categories),
            })
            .where('userId', '=', userId)
            .execute();
        await ctx.events.emit('profile:edited', trx, { userId, before, after });
        markChanged(trx, userId);
        return after;
    });
}
