import { MAX_SEQ } from '@expert-market/domain/chat';
import * as z from 'zod';
import { notFound } from '../../platform/errors.js';
import { PAGE_LIMIT, decodePage, newestFirst, toPage } from '../../platform/pages.js';
import { blockBetween, isListed } from '../../platform/visibility.js';
import { readMedia } from '../media/index.js';
import { describeConversation, describeLastMessage, describeMessage } from './answers.js';
import { readTitles } from './listings.js';

const seqPosition = z.int().min(0).max(MAX_SEQ);

export const selectPartnerIds = (db, userId) =>
    db.selectFrom('conversationMembers').select('partnerId').where('userId', '=', userId);

const selectMemberships = (db, viewer) =>
    db
        .selectFrom('conversationMembers as mine')
        .innerJoin('conversations', 'conversations.id', 'mine.conversationId')
        .innerJoin('conversationMembers as theirs', (join) =>
            join
                .onRef('theirs.conversationId', '=', 'mine.conversationId')
                .onRef('theirs.userId', '=', 'mine.partnerId'),
        )
        .innerJoin('users as partner', 'partner.id', 'mine.partnerId')
        .innerJoin('users as self', 'self.id', 'mine.userId')
        .selectAll('mine')
        .select((eb) => [
            'conversations.contextType',
            'conversations.contextId',
            'lastMessageAt',
            'lastSeq',
            'self.displayName as ownName',
            'partner.displayName as partnerName',
            'partner.photoId as partnerPhotoId',
            'partner.deletedAt as partnerDeletedAt',
            'theirs.deliveredSeq as partnerDeliveredSeq',
            'theirs.readSeq as partnerReadSeq',
            // Asked of the database, not of the cached viewer, so a block bites at once on every server.
            eb
                .and([
                    isListed(eb, 'partner'),
                    eb.not(eb.exists(blockBetween(eb, viewer, 'partner'))),
                ])
                .as('canMessage'),
        ])
        .where('mine.userId', '=', viewer.id);

/** A conversation as one of its members sees it. To anybody else it does not exist. */
export const findMembership = (db, viewer, conversationId) =>
    selectMemberships(db, viewer)
        .where('mine.conversationId', '=', conversationId)
        .executeTakeFirstOrThrow(notFound);

const lastShownSeq = (eb) =>
    eb
        .selectFrom('messages')
        .select('seq')
        .whereRef('messages.conversationId', '=', 'mine.conversationId')
        .where('messages.hiddenAt', 'is', null)
        .orderBy('seq', 'desc')
        .limit(eb.lit(1));

async function readListed(db, viewer, ids) {
    if (ids.length === 0) return [];
    const rows = await selectMemberships(db, viewer)
        .leftJoin('messages as last', (join) =>
            join
                .onRef('last.conversationId', '=', 'mine.conversationId')
                .on('last.seq', '=', lastShownSeq),
        )
        .select(['last.senderId', 'last.kind', 'last.body', 'last.erasedAt'])
        .where('mine.conversationId', 'in', ids)
        .execute();
    return rows.sort((a, b) => ids.indexOf(a.conversationId) - ids.indexOf(b.conversationId));
}

export async function readConversations(db, viewer, { page, undelivered }) {
    // The page is chosen first. In one query, PostgreSQL would join all of a person's chats.
    const listed = db
        .selectFrom('conversationMembers')
        .select(['listedAt', 'conversationId'])
        .where('userId', '=', viewer.id)
        .where('listedAt', 'is not', null)
        .$if(Boolean(undelivered), (query) => query.whereRef('deliveredSeq', '<', 'listedSeq'));
    const { items, nextPage } = await newestFirst(listed, page, ['listedAt', 'conversationId']);
    const rows = await readListed(
        db,
        viewer,
        items.map((item) => item.conversationId),
    );
    const { total } = await db
        .selectFrom('conversationMembers')
        .select((eb) => eb.fn.sum('unreadCount').as('total'))
        .where('userId', '=', viewer.id)
        .where((eb) => eb('unreadCount', '>', eb.lit(0)))
        .executeTakeFirstOrThrow();
    return {
        items: rows.map((row) => ({
            ...describeConversation(row),
            lastMessage: describeLastMessage(row),
        })),
        nextPage,
        unreadCount: total ?? 0,
    };
}

export async function describeMessages(db, membership, rows) {
    const mediaIds = rows.map((row) => row.mediaId);
    const media = await readMedia(db, mediaIds);
    const titles = await readTitles(db, membership, rows);
    return rows.map((row) => describeMessage(row, membership, { media, titles }));
}

/** Later messages oldest first if `after` is given; otherwise newest first, from `before` back. */
export async function readHistory(db, viewer, conversationId, { after, before, page }) {
    // Read first, so that the messages reach at least as far as the conversation's `lastSeq`.
    const membership = await findMembership(db, viewer, conversationId);
    const [comparison, order] = after === undefined ? ['<', 'desc'] : ['>', 'asc'];
    const from = page ? decodePage(page, seqPosition) : (after ?? before ?? MAX_SEQ);
    const rows = await db
        .selectFrom('messages')
        .selectAll()
        .where('conversationId', '=', conversationId)
        .where('seq', comparison, from)
        .where('hiddenAt', 'is', null)
        .orderBy('seq', order)
        .limit(PAGE_LIMIT)
        .execute();
    const { items, nextPage } = toPage(rows, (row) => row.seq);
    return {
        items: await describeMessages(db, membership, items),
        nextPage,
        conversation: describeConversation(membership),
    };
}

export async function isSharedWith(db, viewer, media) {
    const message = await db
        .selectFrom('messages')
        .innerJoin(
            'conversationMembers as member',
            'member.conversationId',
            'messages.conversationId',
        )
        .select('messages.id')
        .where('mediaId', '=', media.id)
        .where('hiddenAt', 'is', null)
        .where('member.userId', '=', viewer.id)
        .executeTakeFirst();
    return message !== undefined;
}
