import { language } from '@expert-market/domain/accounts';
import { id, latitude, longitude, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';
import { ownProfileAnswer } from '../profiles/index.js';

const optionalText = z.string().nullable();

export const accountAnswer = z.object({
    id,
    email: optionalText,
    displayName: z.string(),
    photoId: id.nullable(),
    photoUrl: optionalText,
    language,
    isModerator: z.boolean(),
    hasPassword: z.boolean(),
    createdAt: timestamp,
    locationMode: z.enum(['gps', 'manual']).nullable(),
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    publicPoint: z.object({ lat: latitude, lng: longitude }).nullable(),
    placeId: optionalText,
    cityName: optionalText,
    countryCode: optionalText,
    localCurrency: z.string(),
    mutedNotifications: z.array(z.string()),
    profile: ownProfileAnswer,
});

export const sessionAnswer = z.object({
    accessToken: z.string(),
    refreshToken: z.string().optional(),
    user: accountAnswer,
});
