// What the end of an account does to jobs and applications.
import { releaseMedia } from '../media/index.js';
import { removeJobs } from './jobRules.js';

const BLANK_JOB = {
    title: '',
    category: '',
    lat: null,
    lng: null,
    placeId: null,
    cityName: null,
    countryCode: null,
    payMin: null,
    payMax: null,
    currency: null,
    deadline: null,
    closesAt: null,
};

export async function withdrawPerson(trx, { userId }) {
    const isTheirs = (eb) => eb('applicantId', '=', userId);
    const sent = await trx
        .selectFrom('applications')
        .select('attachmentId')
        .where(isTheirs)
        .execute();
    await releaseMedia(
        trx,
        sent.map(({ attachmentId }) => attachmentId),
    );
    await trx
        .updateTable('applications')
        .set({ state: 'withdrawn', note: '', attachmentId: null })
        .where(isTheirs)
        .execute();
    await removeJobs(trx, { posterId: userId });
}

/** Deletes those of the jobs that are blank and that no application points at. */
const dropUnneeded = (trx, condition) =>
    trx
        .deleteFrom('jobs')
        .where(condition)
        .where('title', '=', BLANK_JOB.title)
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom('applications').select('jobId').whereRef('jobId', '=', 'jobs.id'),
                ),
            ),
        )
        .execute();

/** Other people's applications are their own, so a job stays, blank, for as long as it has any. */
export async function purgePerson(trx, { userId }) {
    const sent = await trx
        .deleteFrom('applications')
        .where('applicantId', '=', userId)
        .returning('jobId')
        .execute();
    for (const { jobId } of sent) await dropUnneeded(trx, (eb) => eb('id', '=', jobId));

    const isTheirs = (eb) => eb('posterId', '=', userId);
    await trx.updateTable('jobs').set(BLANK_JOB).where(isTheirs).execute();
    await dropUnneeded(trx, isTheirs);
}
