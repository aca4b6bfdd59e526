import * as z from 'zod';
import { accountChanges } from './accounts.js';
import { amount, categoryKey, currency, isOrdered, text } from './fields.js';

export const MAX_TITLES = 5;
const MAX_CATEGORIES = 5;
const MAX_BIO_LENGTH = 1000;
export const MAX_YEARS = 60;

const withoutRepeats = (values) => [...new Set(values)];

export const profileChanges = z
    .object({
        ...accountChanges.pick({ displayName: true, photoId: true }).shape,
        titles: z.array(text(80, 1)).max(MAX_TITLES).overwrite(withoutRepeats),
        bio: text(MAX_BIO_LENGTH),
        categories: z.array(categoryKey).min(1).max(MAX_CATEGORIES).overwrite(withoutRepeats),
        yearsExperience: z.int().min(0).max(MAX_YEARS).nullable(),
        priceMin: amount.nullable(),
        priceMax: amount.nullable(),
        currency,
        globalVisible: z.boolean(),
        exactPin: z.boolean(),
    })
    .partial()
    .refine(({ priceMin, priceMax }) => isOrdered(priceMin, priceMax), {
        path: ['priceMin'],
        error: 'MIN_ABOVE_MAX',
    });

/** The average as it is shown and filtered. Whole hundredths keep 4.35 from rounding down. */
export const shownRating = (ratingAvg) => Math.round(Math.round(ratingAvg * 100) / 10) / 10;
