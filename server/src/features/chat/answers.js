import { CONTEXT_TYPES, MESSAGE_KINDS, stateAt } from '@expert-market/domain/chat';
import { id, listOf, timestamp } from '@expert-market/domain/fields';
import * as z from 'zod';
import { mediaAnswer, mediaUrl, thumbnailUrl } from '../media/index.js';

const DELETED_USER = 'Deleted user';
const PREVIEW_CHARACTERS = 120;

const kind = z.enum(MESSAGE_KINDS);
const context = { contextType: z.enum(CONTEXT_TYPES).nullable(), contextId: id.nullable() };
const progress = z.object({ deliveredSeq: z.int(), readSeq: z.int() });

const messageAnswer = z.object({
    id,
    conversationId: id,
    senderId: id,
    senderName: z.string(),
    seq: z.int(),
    clientId: id,
    kind,
    body: z.string().nullable(),
    mediaUrl: z.string().nullable(),
    media: mediaAnswer.nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    ...context,
    contextTitle: z.string().nullable(),
    isErased: z.boolean(),
    state: z.enum(['sent', 'delivered', 'read']),
    createdAt: timestamp,
});

export const conversationAnswer = progress.extend({
    id,
    memberIds: z.array(id),
    ...context,
    contextTitle: z.string().nullable().optional(),
    lastMessageAt: timestamp.nullable(),
    lastSeq: z.int(),
    unreadCount: z.int(),
    canMessage: z.boolean(),
    partner: progress.extend({
        id,
        displayName: z.string(),
        thumbnailUrl: z.string().nullable(),
        isDeleted: z.boolean(),
    }),
});

const lastMessage = messageAnswer.pick({ senderId: true, kind: true, body: true, isErased: true });

export const conversationsAnswer = listOf(
    conversationAnswer.extend({ lastMessage: lastMessage.nullable() }),
).extend({ unreadCount: z.int() });

export const historyAnswer = listOf(messageAnswer).extend({ conversation: conversationAnswer });

export function describeConversation(row) {
    const canMessage = Boolean(row.canMessage);
    return {
        id: row.conversationId,
        memberIds: [row.userId, row.partnerId].sort(),
        contextType: row.contextType,
        contextId: row.contextId,
        lastMessageAt: row.lastMessageAt,
        lastSeq: row.lastSeq,
        unreadCount: row.unreadCount,
        deliveredSeq: row.deliveredSeq,
        readSeq: row.readSeq,
        canMessage,
        partner: {
            id: row.partnerId,
            displayName: row.partnerDeletedAt ? DELETED_USER : row.partnerName,
            thumbnailUrl: canMessage ? thumbnailUrl(row.partnerPhotoId) : null,
            isDeleted: row.partnerDeletedAt !== null,
            deliveredSeq: row.partnerDeliveredSeq,
            readSeq: row.partnerReadSeq,
        },
    };
}

export const describeLastMessage = ({ senderId, kind, body, erasedAt }) =>
    senderId && {
        senderId,
        kind,
        body: body && [...body].slice(0, PREVIEW_CHARACTERS).join(''),
        isErased: erasedAt !== null,
    };

/** `membership` is a row of `findMembership`, of either member. */
export function describeMessage(row, membership, { media, titles }) {
    const conversation = describeConversation(membership);
    const isOwn = row.senderId === membership.userId;
    return {
        id: row.id,
        conversationId: row.conversationId,
        senderId: row.senderId,
        senderName: isOwn ? membership.ownName : conversation.partner.displayName,
        seq: row.seq,
        clientId: row.clientId,
        kind: row.kind,
        body: row.body,
        mediaUrl: mediaUrl(row.mediaId),
        media: media.get(row.mediaId) ?? null,
        lat: row.lat,
        lng: row.lng,
        contextType: row.contextType,
        contextId: row.contextId,
        contextTitle: titles.get(row.contextId) ?? null,
        isErased: row.erasedAt !== null,
        state: stateAt(row.seq, isOwn ? conversation.partner : conversation),
        createdAt: row.createdAt,
    };
}
