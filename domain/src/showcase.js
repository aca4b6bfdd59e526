import * as z from 'zod';
import { amount, categoryKey, currency, id, text } from './fields.js';

export const MAX_ITEM_PHOTOS = 8;
export const ITEM_KINDS = ['product', 'service'];
export const ITEM_STATES = ['active', 'hidden'];

export const newItem = z.object({
    kind: z.enum(ITEM_KINDS),
    title: text(100, 1),
    description: text(5000, 1),
    category: categoryKey,
    photoIds: z
        .array(id)
        .min(1)
        .max(MAX_ITEM_PHOTOS)
        .overwrite((ids) => [...new Set(ids)]),
    price: amount.nullish(),
    currency: currency.nullish(),
});

export const itemChanges = newItem.extend({ state: z.enum(ITEM_STATES) }).partial();
