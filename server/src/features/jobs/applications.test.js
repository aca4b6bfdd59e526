import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    applyTo,
    flagPerson,
    isOnBoard,
    moderate,
    postJob,
    readAllPages,
} from '../../testing/listings.js';
import { assertFilesDeleted, fetchMedia, uploadDocument } from '../../testing/media.js';
import { addBlock, raiseAccountEvent } from '../../testing/people.js';
import { assertRefused, startServer } from '../../testing/server.js';

const { ctx, signUp } = await startServer();
const stranger = await signUp();

async function submitted() {
    const [poster, seeker] = [await signUp({ name: 'Neema' }), await signUp({ name: 'Juma' })];
    const job = await postJob(poster);
    const file = await uploadDocument(seeker, 'application');
    const application = await applyTo(seeker, job, { attachmentId: file.id });
    return {
        poster,
        seeker,
        job,
        file,
        application,
        setState: (person, state) => person.patch(`/applications/${application.id}`, { state }),
        applicants: (query) => poster.get(`/jobs/${job.id}/applications`, query),
        appliedJob: async () => (await seeker.get('/me/applications')).items[0].job,
        fileStatus: async (person) => (await fetchMedia(person, file.url)).status,
    };
}

const feedOf = async (person) =>
    (await person.get('/notifications')).items.map(({ type, targetId }) => [type, targetId]);

test('applying tells the poster, and is refused twice, when closed and for oneself', async () => {
    const { poster, seeker, job, application, applicants } = await submitted();
    assert.deepEqual(await feedOf(poster), [['application', job.id]]);
    assert.deepEqual((await seeker.get(`/jobs/${job.id}`)).myApplication, {
        id: application.id,
        state: 'submitted',
    });
    assert.equal((await poster.get('/me/jobs')).items[0].applicationCount, 1);
    assert.equal((await stranger.get(`/jobs/${job.id}`)).applicationCount, null);

    await assertRefused(applyTo(seeker, job), 'ALREADY_APPLIED');
    await assertRefused(applyTo(poster, job), 'OWN_JOB');
    await poster.patch(`/jobs/${job.id}`, { state: 'closed' });
    await assertRefused(applyTo(stranger, job), 'JOB_CLOSED');
    assert.deepEqual((await applicants()).items, [
        { ...application, job: { ...application.job, state: 'closed' } },
    ]);
});

test('of applications sent at the same instant, one counts; a retry gets it again', async () => {
    const poster = await signUp();
    const [job, other] = [await postJob(poster), await postJob(poster)];
    const results = await Promise.allSettled(
        Array.from({ length: 8 }, () => applyTo(stranger, job)),
    );
    assert.deepEqual(results.map(({ reason }) => reason?.code ?? 'accepted').sort(), [
        ...Array(7).fill('ALREADY_APPLIED'),
        'accepted',
    ]);
    const retry = () =>
        stranger.post(`/jobs/${other.id}/applications`, { note: '' }, { 'idempotency-key': 'k' });
    assert.deepEqual(await retry(), await retry());
    assert.equal((await feedOf(poster)).length, 2);
});

test('the poster sets a state, and the applicant hears of it once', async () => {
    const { poster, seeker, application, setState } = await submitted();
    await assertRefused(setState(seeker, 'hired'), 'FORBIDDEN');
    await assertRefused(setState(stranger, 'hired'), 'NOT_FOUND');
    await setState(poster, 'shortlisted');
    await setState(poster, 'shortlisted');
    assert.equal((await seeker.get(`/applications/${application.id}`)).state, 'shortlisted');
    assert.deepEqual(await feedOf(seeker), [['application_state', application.id]]);
});

test('only the applicant withdraws, and it is final', async () => {
    const { poster, seeker, job, setState } = await submitted();
    await assertRefused(setState(poster, 'withdrawn'), 'FORBIDDEN');
    await setState(seeker, 'withdrawn');
    assert.equal((await setState(seeker, 'withdrawn')).state, 'withdrawn');
    await assertRefused(setState(seeker, 'submitted'), 'FORBIDDEN');
    await assertRefused(setState(poster, 'hired'), 'APPLICATION_WITHDRAWN');
    await assertRefused(applyTo(seeker, job), 'ALREADY_APPLIED');
});

test('an application and its attachment are for the applicant and the poster alone', async () => {
    const { poster, seeker, job, file, application, fileStatus } = await submitted();
    assert.equal(application.attachmentName, 'document.pdf');
    assert.deepEqual(
        await Promise.all([seeker, poster, stranger].map(fileStatus)),
        [200, 200, 403],
    );
    await assertRefused(stranger.get(`/applications/${application.id}`), 'NOT_FOUND');
    await assertRefused(seeker.get(`/jobs/${job.id}/applications`), 'FORBIDDEN');
    await assertRefused(applyTo(stranger, job, { attachmentId: file.id }), 'MEDIA_NOT_FOUND');
    assert.equal((await applyTo(stranger, job)).state, 'submitted');
});

test('applicants are paged, filtered by state and counted', async () => {
    const { poster, job, application, setState, applicants } = await submitted();
    for (let count = 0; count < 22; count++) await applyTo(await signUp(), job);
    await setState(poster, 'hired');
    const all = await readAllPages(poster, `/jobs/${job.id}/applications`);
    assert.equal(new Set(all.map(({ id }) => id)).size, 23);
    const { items, counts } = await applicants({ state: 'hired' });
    assert.deepEqual(
        items.map(({ id }) => id),
        [application.id],
    );
    assert.deepEqual(counts, {
        submitted: 22,
        shortlisted: 0,
        rejected: 0,
        hired: 1,
        withdrawn: 0,
    });
});

test('a deleted job stays in the applicant’s list as removed', async () => {
    const { poster, job, applicants, appliedJob, setState, fileStatus } = await submitted();
    await poster.delete(`/jobs/${job.id}`);
    const { state, title } = await appliedJob();
    assert.deepEqual([state, title], ['removed', job.title]);
    await assertRefused(applicants(), 'NOT_FOUND');
    await assertRefused(setState(poster, 'hired'), 'NOT_FOUND');
    assert.equal(await fileStatus(poster), 403);
});

const NAMELESS_JOB = { state: 'removed', title: null, posterId: null, posterName: null };

test('a job that a moderator hid shows nothing of itself', async () => {
    const { job, appliedJob } = await submitted();
    await moderate(ctx, 'job', job, true);
    assert.deepEqual(await appliedJob(), NAMELESS_JOB);
});

test('after a block neither side sees the other', async () => {
    const { poster, seeker, applicants, appliedJob, setState, fileStatus } = await submitted();
    await addBlock(ctx, seeker, poster);
    const { items, counts } = await applicants();
    assert.deepEqual([items, counts.submitted, await fileStatus(poster)], [[], 0, 403]);
    await assertRefused(setState(poster, 'hired'), 'NOT_FOUND');
    assert.deepEqual(await appliedJob(), NAMELESS_JOB);
});

test('an applicant’s deletion withdraws and empties the application; the purge ends it', async () => {
    const { seeker, file, applicants } = await submitted();
    await flagPerson(ctx, seeker, 'deletedAt');
    await raiseAccountEvent(ctx, 'account:deleted', seeker);
    const [{ state, applicantName, note, attachmentUrl }] = (await applicants()).items;
    assert.deepEqual([state, applicantName, note, attachmentUrl], ['withdrawn', null, '', null]);
    await assertFilesDeleted(ctx, file);
    await raiseAccountEvent(ctx, 'account:purged', seeker);
    assert.deepEqual((await applicants()).items, []);
});

test('a purged poster’s job stays in the applicant’s list as removed, and goes with the last application', async () => {
    const { poster, seeker, job, file, appliedJob } = await submitted();
    await postJob(poster);
    const storedJobs = () =>
        ctx.db
            .selectFrom('jobs')
            .select(['id', 'title', 'cityName'])
            .where('posterId', '=', poster.id)
            .execute();
    await poster.delete('/me');
    assert.equal(await isOnBoard(stranger, 'jobsGlobal', job), false);
    assert.equal((await appliedJob()).state, 'removed');

    await raiseAccountEvent(ctx, 'account:purged', poster);
    assert.deepEqual(await appliedJob(), {
        state: 'removed',
        title: null,
        posterId: null,
        posterName: null,
    });
    assert.equal((await fetchMedia(seeker, file.url)).status, 200);
    assert.deepEqual(await storedJobs(), [{ id: job.id, title: '', cityName: null }]);

    await seeker.delete('/me');
    await raiseAccountEvent(ctx, 'account:purged', seeker);
    assert.deepEqual(await storedJobs(), []);
});
