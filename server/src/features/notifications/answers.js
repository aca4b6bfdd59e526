import { id, listOf, timestamp } from '@expert-market/domain/fields';
import { notificationType } from '@expert-market/domain/notifications';
import * as z from 'zod';

const notificationAnswer = z.object({
    id,
    userId: id,
    type: notificationType,
    targetId: z.string(),
    read: z.boolean(),
    createdAt: timestamp,
    actorId: id.nullable(),
    actorName: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
});

export const unreadAnswer = z.object({ unreadCount: z.int() });
export const feedAnswer = listOf(notificationAnswer).extend(unreadAnswer.shape);

export const describeNotification = ({ json, ...row }) => ({ ...row, details: json ?? {} });
