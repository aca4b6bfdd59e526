import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { notFound } from '../../platform/errors.js';
import { readTarget, readTargets } from './targets.js';

export const REPORT_COLUMNS = [
    'id',
    'reporterId',
    'targetType',
    'targetId',
    'reason',
    'state',
    'createdAt',
];

/** A block does not stand in the way. Reporting the same thing again reopens the one report. */
export async function fileReport(trx, reporterId, { targetType, targetId, reason }) {
    const target = await readTarget(trx, { targetType, targetId });
    if (!target) throw notFound();
    if (target.ownerId === reporterId) throw new Refusal('NOT_YOURSELF');
    if (target.conversationId) {
        await trx
            .selectFrom('conversationMembers')
            .select('userId')
            .where((eb) => eb.and({ conversationId: target.conversationId, userId: reporterId }))
            .executeTakeFirstOrThrow(notFound);
    }
    const identity = { targetId, targetType, reporterId };
    const latest = { reason, state: 'open', createdAt: new Date().toISOString() };
    return trx
        .insertInto('reports')
        .values({ id: randomUUID(), ownerId: target.ownerId, ...identity, ...latest })
        .onConflict((conflict) => conflict.columns(Object.keys(identity)).doUpdateSet(latest))
        .returning(REPORT_COLUMNS)
        .executeTakeFirstOrThrow();
}

/** Whether a file is part of something that was reported. */
export async function isReportedMedia(db, media, targetType) {
    const reports = await db
        .selectFrom('reports')
        .select('targetId')
        .where((eb) => eb.and({ ownerId: media.ownerId, targetType }))
        .distinct()
        .execute();
    if (reports.length === 0) return false;
    const ids = reports.map((report) => report.targetId);
    const targets = await readTargets(db, targetType, ids);
    return targets.some(({ mediaIds }) => mediaIds.includes(media.id));
}

export const removeReportsOf = (trx, { userId }) =>
    trx
        .deleteFrom('reports')
        .where((eb) => eb.or({ reporterId: userId, ownerId: userId }))
        .execute();
