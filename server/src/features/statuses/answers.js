import { id, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';
import { mediaUrl } from '../media/index.js';

const person = { displayName: z.string(), photoUrl: z.string().nullable() };

export const statusAnswer = z.object({
    id,
    ownerId: id,
    ...person,
    mediaUrl: z.string(),
    caption: z.string().nullable(),
    createdAt: timestamp,
    expiresAt: timestamp,
    viewed: z.boolean(),
    viewCount: z.int().nullable(),
});

export const viewAnswer = z.object({ statusId: id, viewerId: id, viewedAt: timestamp, ...person });

export const ringAnswer = z.object({
    ownerId: id,
    ...person,
    count: z.int(),
    unseenCount: z.int(),
    latestAt: timestamp,
    expiresAt: timestamp,
});

export const withPhotoUrl = ({ photoId, ...row }) => ({ ...row, photoUrl: mediaUrl(photoId) });

export const describeStatus = ({ mediaId, viewed, viewCount = null, ...row }) => ({
    ...withPhotoUrl(row),
    mediaUrl: mediaUrl(mediaId),
    viewed: Boolean(viewed),
    viewCount,
});
