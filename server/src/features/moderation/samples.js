import { randomUUID } from 'node:crypto';
import { transaction } from '../../platform/transaction.js';
import { fileReport } from './reports.js';
import { readTarget } from './targets.js';

async function addPendingRequest({ db }, world, experts) {
    const verified = await db
        .selectFrom('profiles')
        .select('userId')
        .where('verified', '=', true)
        .execute();
    const { id: ownerId, category } = experts.find(
        ({ id }) => !verified.some(({ userId }) => userId === id),
    );
    const document = await world.picture({ ownerId, purpose: 'verification', category });
    await db
        .insertInto('verificationRequests')
        .values({
            id: randomUUID(),
            userId: ownerId,
            documentId: document.id,
            state: 'pending',
            createdAt: world.hoursAgo(5),
        })
        .execute();
}

export default async function addSamples(ctx, world) {
    const [{ experts, clients }] = world.cities;
    await addPendingRequest(ctx, world, experts);
    const newest = (table) =>
        ctx.db.selectFrom(table).select('id').orderBy('createdAt', 'desc').executeTakeFirst();
    const complaints = [
        ['profile', experts[3], 'fake'],
        ['job', await newest('jobs'), 'scam'],
        ['review', await newest('reviews'), 'harassment'],
    ];
    await transaction(ctx, async (trx) => {
        for (const [targetType, { id: targetId }, reason] of complaints) {
            const { ownerId } = await readTarget(trx, { targetType, targetId });
            const reporter = clients.find(({ id }) => id !== ownerId);
            await fileReport(trx, reporter.id, { targetType, targetId, reason });
        }
    });
}
