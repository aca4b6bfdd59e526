// The expert's side of verification. Moderators decide requests in the moderation feature.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { id, listOf, pageQuery, timestamp } from '@expert-market/domain/fields';
import { verificationRequest } from '@expert-market/domain/profileSections';
import * as z from 'zod';
import { newestFirst } from '../../platform/pages.js';
import { createOnce } from '../../platform/transaction.js';
import { attachMedia, mediaUrl, releaseMedia } from '../media/index.js';
import { lockProfile, setBadge } from '../profiles/index.js';

const requestAnswer = z.object({
    id,
    userId: id,
    documentUrl: z.string(),
    state: z.enum(['pending', 'approved', 'rejected']),
    reason: z.string().nullable(),
    createdAt: timestamp,
});

const requestsOf = (db, userId) =>
    db
        .selectFrom('verificationRequests')
        .select(['id', 'userId', 'documentId', 'state', 'reason', 'createdAt'])
        .where('userId', '=', userId);

const describe = ({ documentId, ...request }) => ({
    ...request,
    documentUrl: mediaUrl(documentId),
});

async function askForBadge(ctx, trx, userId, documentId) {
    const { verified } = await lockProfile(ctx, trx, userId);
    if (verified) throw new Refusal('ALREADY_VERIFIED');
    if (await requestsOf(trx, userId).where('state', '=', 'pending').executeTakeFirst()) {
        throw new Refusal('ALREADY_UNDER_REVIEW');
    }
    await attachMedia(trx, { ownerId: userId, purpose: 'verification', ids: [documentId] });
    const request = {
        id: randomUUID(),
        userId,
        documentId,
        state: 'pending',
        reason: null,
        createdAt: new Date().toISOString(),
    };
    await trx.insertInto('verificationRequests').values(request).execute();
    return describe(request);
}

const clearBadge = (trx, { userId }) => setBadge(trx, userId, false);

export default function verificationPlugin(api, ctx) {
    api.post(
        '/verification-requests',
        { schema: { body: verificationRequest, response: { 200: requestAnswer } } },
        (request) =>
            createOnce(ctx, request, (trx) =>
                askForBadge(ctx, trx, request.viewer.id, request.body.documentId),
            ),
    );

    api.get(
        '/me/verification-requests',
        { schema: { querystring: pageQuery, response: { 200: listOf(requestAnswer) } } },
        async ({ viewer, query }) => {
            const list = await newestFirst(requestsOf(ctx.db, viewer.id), query.page, [
                'createdAt',
                'id',
            ]);
            return { ...list, items: list.items.map(describe) };
        },
    );

    // The badge vouches for a name and its credentials, so it does not outlive a change to either.
    ctx.events.on('credentials:edited', clearBadge);
    ctx.events.on('account:edited', async (trx, { userId, before, after }) => {
        if (before.displayName !== after.displayName) await clearBadge(trx, { userId });
    });

    ctx.events.on('account:deleted', async (trx, { userId }) => {
        const removed = await trx
            .deleteFrom('verificationRequests')
            .where('userId', '=', userId)
            .returning('documentId')
            .execute();
        await releaseMedia(
            trx,
            removed.map(({ documentId }) => documentId),
        );
    });
}
