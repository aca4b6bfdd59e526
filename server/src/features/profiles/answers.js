import { id, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';

export const ownProfileAnswer = z.object({
    userId: id,
    titles: z.array(z.string()),
    bio: z.string(),
    categories: z.array(z.string()),
    yearsExperience: z.int().nullable(),
    priceMin: z.number().nullable(),
    priceMax: z.number().nullable(),
    currency: z.string().nullable(),
    expertMode: z.boolean(),
    globalVisible: z.boolean(),
    exactPin: z.boolean(),
    verified: z.boolean(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    lastActiveAt: timestamp,
});
