import { releaseMedia } from '../media/index.js';
import { markJobChanged, removeJobs } from './jobRules.js';

async function releaseAttachments(trx, condition) {
    const rows = await trx
        .selectFrom('applications')
        .select('attachmentId')
        .where(condition)
        .where('attachmentId', 'is not', null)
        .execute();
    for (const { attachmentId } of rows) await releaseMedia(trx, [attachmentId]);
}

export async function withdrawPerson(trx, { userId }) {
    const isTheirs = (eb) => eb('applicantId', '=', userId);
    await releaseAttachments(trx, isTheirs);
    await trx
        .updateTable('applications')
        .set({ state: 'withdrawn', note: '', attachmentId: null })
        .where(isTheirs)
        .execute();
    await removeJobs(trx, { posterId: userId });
}

/** Their jobs take other people's applications with them, so those files go too. */
export async function purgePerson(trx, { userId }) {
    const theirJobs = trx.selectFrom('jobs').select('id').where('posterId', '=', userId);
    const involvesThem = (eb) => eb('applicantId', '=', userId).or('jobId', 'in', theirJobs);
    await releaseAttachments(trx, involvesThem);
    await trx.deleteFrom('applications').where(involvesThem).execute();
    const jobs = trx.deleteFrom('jobs').where('posterId', '=', userId).returning('id');
    (await jobs.execute()).forEach(({ id }) => markJobChanged(trx, id));
}
