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

const optionalText = z.string().nullable();

export const credentialAnswer = z.object({
    id,
    title: z.string(),
    issuer: z.string(),
    year: z.int().nullable(),
});

export const publicProfileAnswer = ownProfileAnswer.extend({
    id,
    displayName: z.string(),
    photoUrl: optionalText,
    cityName: optionalText,
    countryCode: optionalText,
    locationMode: optionalText,
    services: z.array(
        z.object({
            id,
            name: z.string(),
            description: z.string(),
            price: z.number().nullable(),
            priceUnit: z.string(),
        }),
    ),
    portfolio: z.array(
        z.object({
            id,
            mediaId: id,
            mediaUrl: z.string(),
            thumbnailUrl: z.string(),
            caption: optionalText,
            position: z.int(),
        }),
    ),
    credentials: z.array(credentialAnswer),
});
