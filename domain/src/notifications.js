import * as z from 'zod';
import { text } from './fields.js';

export const NOTIFICATION_TYPES = [
    'message',
    'application',
    'application_state',
    'review',
    'verification',
    'status_view',
];

export const notificationType = z.enum(NOTIFICATION_TYPES);

export const notificationSettings = z.object({
    muted: z
        .array(notificationType)
        .max(50)
        .transform((types) => [...new Set(types)]),
});

export const deviceRegistration = z.object({
    // ASCII, as every push service's tokens are, so that its size in an index is bounded.
    token: text(1024, 1).regex(/^[ -~]*$/),
    platform: z.enum(['ios', 'android', 'web']),
});
