import { randomUUID } from 'node:crypto';
import { isInquiry } from '@expert-market/domain/chat';
import { Refusal, invalidField } from '@expert-market/domain/errors';
import { notFound } from '../../platform/errors.js';
import { lockRow } from '../../platform/locks.js';
import { afterCommit } from '../../platform/transaction.js';
import { canSee } from '../../platform/visibility.js';
import { attachMedia } from '../media/index.js';
import { markNotificationsRead, notify } from '../notifications/index.js';
import { describeConversation } from './answers.js';
import { readTitles } from './listings.js';
import { describeMessages, findMembership } from './queries.js';

const now = () => new Date().toISOString();

export const tell = (trx, userIds, name, payload) =>
    afterCommit(trx, ({ realtime }) => userIds.forEach((id) => realtime.emitTo(id, name, payload)));

/** Writers to one conversation take turns, which keeps its sequence and counts exact. */
export const lockConversation = (ctx, trx, id) => lockRow(ctx, trx, 'conversations', id);

export const updateMembers = (trx, match) =>
    trx.updateTable('conversationMembers').where((eb) => eb.and(match));

/** SQL, in an update of members: how many of the partner's messages come after `seq`. */
export const countUnread = (eb, seq) =>
    eb
        .selectFrom('messages')
        .select((messages) => messages.fn.countAll().as('count'))
        .whereRef('messages.conversationId', '=', 'conversationMembers.conversationId')
        .where('seq', '>', seq)
        .whereRef('senderId', '!=', 'conversationMembers.userId')
        .where('hiddenAt', 'is', null);

async function requireTitle(trx, pair, context) {
    const title = (await readTitles(trx, pair, [context])).get(context.contextId);
    if (title === undefined) throw notFound();
    return title;
}

/** Gives the pair's one conversation. The other person sees it only once it has a message. */
export async function startConversation(
    trx,
    viewer,
    { userId: partnerId, contextType = null, contextId = null },
) {
    if (partnerId === viewer.id) throw invalidField('userId', 'INVALID');
    if (!(await canSee(trx, viewer, partnerId))) throw new Refusal('CANNOT_MESSAGE');
    const pair = { userId: viewer.id, partnerId };
    const context = { contextType, contextId };
    const contextTitle = isInquiry(context) ? await requireTitle(trx, pair, context) : null;

    const pairKey = [viewer.id, partnerId].sort().join(' ');
    const { id: conversationId } = await trx
        .insertInto('conversations')
        .values({ id: randomUUID(), createdAt: now(), pairKey, ...context })
        .onConflict((conflict) => conflict.column('pairKey').doUpdateSet(context))
        .returning('id')
        .executeTakeFirstOrThrow();
    await trx
        .insertInto('conversationMembers')
        .values([
            { conversationId, ...pair },
            { conversationId, userId: partnerId, partnerId: viewer.id },
        ])
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await updateMembers(trx, { conversationId, userId: viewer.id })
        .set({ listedAt: now() })
        .where('listedAt', 'is', null)
        .execute();
    return {
        ...describeConversation(await findMembership(trx, viewer, conversationId)),
        contextTitle,
    };
}

async function checkContents(trx, membership, draft) {
    if (draft.mediaId) {
        const upload = { ownerId: membership.userId, purpose: 'chat', ids: [draft.mediaId] };
        const [media] = await attachMedia(trx, upload);
        if (media.kind !== draft.kind) throw invalidField('kind', 'INVALID');
    }
    // A listing that was checked when the chat began may go while the inquiry waits in an outbox.
    if (isInquiry(draft) && draft.contextId !== membership.contextId) {
        await requireTitle(trx, membership, draft);
    }
}

/** A repeated `clientId` gets the first message back, whatever has happened since. */
export async function sendMessage(ctx, trx, viewer, draft, sentAt) {
    const { conversationId, clientId, kind } = draft;
    await lockConversation(ctx, trx, conversationId);
    const earlier = await trx
        .selectFrom('messages')
        .selectAll()
        .where((eb) => eb.and({ senderId: viewer.id, clientId }))
        .executeTakeFirst();
    const membership = await findMembership(trx, viewer, (earlier ?? draft).conversationId);
    const describe = async (row) => (await describeMessages(trx, membership, [row]))[0];
    if (earlier) return describe(earlier);
    if (!membership.canMessage) throw new Refusal('CANNOT_MESSAGE');
    await checkContents(trx, membership, draft);

    const { partnerId } = membership;
    const seq = membership.lastSeq + 1;
    const createdAt = sentAt ?? now();
    const row = await trx
        .insertInto('messages')
        .values({
            ...draft,
            ...(!isInquiry(draft) && { contextType: null, contextId: null }),
            id: randomUUID(),
            senderId: viewer.id,
            seq,
            createdAt,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    await trx
        .updateTable('conversations')
        .set({ lastSeq: seq, lastMessageAt: createdAt })
        .where('id', '=', conversationId)
        .execute();
    await updateMembers(trx, { conversationId })
        .set((eb) => ({
            listedAt: createdAt,
            listedSeq: seq,
            unreadCount: eb
                .case()
                .when('userId', '=', partnerId)
                .then(eb('unreadCount', '+', 1))
                .else(eb.ref('unreadCount'))
                .end(),
        }))
        .execute();

    const message = await describe(row);
    tell(trx, [partnerId, viewer.id], 'message:new', message);
    await notify(ctx, trx, {
        userId: partnerId,
        actorId: viewer.id,
        type: 'message',
        targetId: conversationId,
        details: { kind },
    });
    return message;
}

async function takeReceipt(ctx, trx, viewer, { conversationId, seq }) {
    await lockConversation(ctx, trx, conversationId);
    const membership = await findMembership(trx, viewer, conversationId);
    if (seq > membership.lastSeq) throw invalidField('seq', `TOO_BIG:${membership.lastSeq}`);
    return { ...membership, update: updateMembers(trx, { conversationId, userId: viewer.id }) };
}

export async function markDelivered(ctx, trx, viewer, receipt) {
    const { deliveredSeq, partnerId, update } = await takeReceipt(ctx, trx, viewer, receipt);
    if (receipt.seq <= deliveredSeq) return;
    await update.set({ deliveredSeq: receipt.seq }).execute();
    tell(trx, [partnerId], 'message:delivered', receipt);
}

export async function markRead(ctx, trx, viewer, receipt) {
    const { conversationId, seq } = receipt;
    const { deliveredSeq, readSeq, partnerId, update } = await takeReceipt(
        ctx,
        trx,
        viewer,
        receipt,
    );
    if (seq <= readSeq) return;
    const { unreadCount } = await update
        .set((eb) => ({
            readSeq: seq,
            deliveredSeq: Math.max(seq, deliveredSeq),
            unreadCount: countUnread(eb, seq),
        }))
        .returning('unreadCount')
        .executeTakeFirstOrThrow();
    tell(trx, [partnerId], 'message:read', receipt);
    tell(trx, [viewer.id], 'conversation:seen', receipt);
    if (unreadCount > 0) return;
    await markNotificationsRead(ctx, trx, {
        userId: viewer.id,
        type: 'message',
        targetId: conversationId,
    });
}
