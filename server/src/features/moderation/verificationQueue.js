import { Refusal } from '@expert-market/domain/errors';
import { lockRow } from '../../platform/locks.js';
import { newestFirst } from '../../platform/pages.js';
import { readMedia } from '../media/index.js';
import { notify } from '../notifications/index.js';
import { setBadge } from '../profiles/index.js';
import { recordDecision } from './decisions.js';

export async function listPendingRequests(db, moderator, page) {
    const query = db
        .selectFrom('verificationRequests as request')
        .innerJoin('users', 'users.id', 'request.userId')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['request.id', 'request.createdAt', 'request.userId', 'documentId'])
        .select(['displayName', 'titles'])
        .where('state', '=', 'pending')
        .where('deletedAt', 'is', null)
        .where('users.id', '!=', moderator.id);
    const list = await newestFirst(query, page, ['request.createdAt', 'request.id']);
    if (list.items.length === 0) return list;

    const column = (name) => list.items.map((request) => request[name]);
    const documents = await readMedia(db, column('documentId'));
    const credentials = await db
        .selectFrom('credentials')
        .select(['id', 'profileId', 'title', 'issuer', 'year'])
        .where('profileId', 'in', column('userId'))
        .orderBy('createdAt')
        .execute();
    const items = list.items.map(({ userId, displayName, titles, documentId, ...request }) => ({
        ...request,
        person: { id: userId, displayName, titles },
        document: documents.get(documentId) ?? null,
        credentials: credentials
            .filter(({ profileId }) => profileId === userId)
            .map(({ id, title, issuer, year }) => ({ id, title, issuer, year })),
    }));
    return { ...list, items };
}

async function decideVerification(ctx, trx, { id, userId }, { state, reason = null }) {
    await trx
        .updateTable('verificationRequests')
        .set({ state, reason })
        .where('id', '=', id)
        .execute();
    if (state === 'approved') await setBadge(trx, userId, true);
    await notify(ctx, trx, {
        userId,
        actorId: null,
        type: 'verification',
        targetId: id,
        details: { state },
    });
}

export async function decideRequest(ctx, trx, moderator, id, decision) {
    const request = await lockRow(ctx, trx, 'verificationRequests', id);
    if (request.userId === moderator.id) throw new Refusal('OWN_CASE');
    if (request.state !== 'pending') throw new Refusal('ALREADY_DECIDED');
    await decideVerification(ctx, trx, request, decision);
    await recordDecision(trx, moderator, {
        ownerId: request.userId,
        targetType: 'verification',
        targetId: id,
        action: decision.state === 'approved' ? 'approve' : 'reject',
    });
}
