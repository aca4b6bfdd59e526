import { id, timestamp } from '@expert-market/domain/fields';
import { ITEM_KINDS, ITEM_STATES } from '@expert-market/domain/showcase';
import * as z from 'zod';
import { mediaUrl, thumbnailUrl } from '../media/index.js';

export const itemAnswer = z.object({
    id,
    ownerId: id,
    ownerName: z.string(),
    ownerPhotoUrl: z.string().nullable(),
    kind: z.enum(ITEM_KINDS),
    title: z.string(),
    description: z.string(),
    category: z.string(),
    price: z.number().nullable(),
    currency: z.string(),
    photoIds: z.array(id),
    photos: z.array(z.string()),
    thumbnails: z.array(z.string()),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    cityName: z.string().nullable(),
    countryCode: z.string().nullable(),
    state: z.enum(ITEM_STATES),
    createdAt: timestamp,
});

export const describeItem = ({ ownerPhotoId, ...row }) => ({
    ...row,
    ownerPhotoUrl: thumbnailUrl(ownerPhotoId),
    photos: row.photoIds.map(mediaUrl),
    thumbnails: row.photoIds.map(thumbnailUrl),
});
