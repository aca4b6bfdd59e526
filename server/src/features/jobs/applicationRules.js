import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { lockRow } from '../../platform/locks.js';
import { attachMedia } from '../media/index.js';
import { notify } from '../notifications/index.js';
import { stateNow } from './answers.js';
import { readApplication } from './applicationQueries.js';
import { findJob } from './jobQueries.js';

export async function applyToJob(ctx, trx, viewer, jobId, { note, attachmentId = null }) {
    // Held, so that the job cannot close or go between these checks and the insert.
    await lockRow(ctx, trx, 'jobs', jobId);
    const job = await findJob(trx, viewer, jobId);
    if (job.posterId === viewer.id) throw new Refusal('OWN_JOB');
    if (stateNow(job) === 'closed') throw new Refusal('JOB_CLOSED');

    const { id } = await trx
        .insertInto('applications')
        .values({
            id: randomUUID(),
            createdAt: new Date().toISOString(),
            jobId,
            applicantId: viewer.id,
            note,
            attachmentId,
            state: 'submitted',
        })
        .onConflict((conflict) => conflict.columns(['jobId', 'applicantId']).doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('ALREADY_APPLIED'));
    await attachMedia(trx, { ownerId: viewer.id, purpose: 'application', ids: [attachmentId] });
    await notify(ctx, trx, {
        userId: job.posterId,
        actorId: viewer.id,
        type: 'application',
        targetId: jobId,
        details: { jobTitle: job.title },
    });
    return readApplication(trx, viewer, id);
}

export async function setApplicationState(ctx, trx, viewer, id, state) {
    await lockRow(ctx, trx, 'applications', id);
    const application = await readApplication(trx, viewer, id);
    const isApplicant = application.applicantId === viewer.id;
    if (isApplicant !== (state === 'withdrawn')) throw new Refusal('FORBIDDEN');
    if (state === application.state) return application;
    if (application.state === 'withdrawn') throw new Refusal('APPLICATION_WITHDRAWN');

    await trx.updateTable('applications').set({ state }).where('id', '=', id).execute();
    await notify(ctx, trx, {
        userId: application.applicantId,
        actorId: viewer.id,
        type: 'application_state',
        targetId: id,
        details: { jobTitle: application.job.title, jobId: application.jobId, state },
    });
    return { ...application, state };
}
