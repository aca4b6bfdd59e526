import * as z from 'zod';
import { id, latitude, longitude, text } from './fields.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const TYPING_MS = 5000;
export const MESSAGE_KINDS = ['text', 'photo', 'video', 'audio', 'location'];
export const CONTEXT_TYPES = ['profile', 'job', 'showcase'];
export const MAX_SEQ = 2 ** 31 - 1;

/** A chat begun from a job or an item is an inquiry, and its message carries a card. */
export const isInquiry = ({ contextType }) => contextType === 'job' || contextType === 'showcase';

const context = { contextType: z.enum(CONTEXT_TYPES).nullish(), contextId: id.nullish() };
const namesItsListing = [
    (fields) => !isInquiry(fields) || Boolean(fields.contextId),
    { path: ['contextId'], message: 'REQUIRED' },
];

export const newConversation = z.object({ userId: id, ...context }).refine(...namesItsListing);

export const inConversation = z.object({ conversationId: id });
export const receipt = inConversation.extend({ seq: z.int().min(0).max(MAX_SEQ) });

const envelope = inConversation.extend({ clientId: id, ...context });
const caption = text(MAX_MESSAGE_LENGTH).nullish();

export const newMessage = z
    .discriminatedUnion('kind', [
        envelope.extend({ kind: z.literal('text'), body: text(MAX_MESSAGE_LENGTH, 1) }),
        envelope.extend({ kind: z.enum(['photo', 'video', 'audio']), mediaId: id, body: caption }),
        envelope.extend({
            kind: z.literal('location'),
            lat: latitude,
            lng: longitude,
            body: caption,
        }),
    ])
    .refine(...namesItsListing);

/** The state of the message at `seq`, given how far its recipient has got. */
export function stateAt(seq, { deliveredSeq, readSeq }) {
    if (seq <= readSeq) return 'read';
    return seq <= deliveredSeq ? 'delivered' : 'sent';
}
