import { invalidField } from '@expert-market/domain/errors';
import { isOrdered } from '@expert-market/domain/fields';
import { markChanged, transaction } from '../../platform/transaction.js';
import { currencyOfCountry } from '../catalog/index.js';
import { lockProfile } from './queries.js';

export function changeProfile(ctx, viewer, changes) {
    ctx.catalog.requireCategories(changes.categories, 'categories');
    ctx.catalog.requireCurrency(changes.currency);

    return transaction(ctx, async (trx) => {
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
