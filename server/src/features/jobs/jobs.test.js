import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transaction } from '../../platform/transaction.js';
import { JOB, PLACE_IDS, applyTo, isOnBoard, moderate, postJob } from '../../testing/listings.js';
import { addBlock } from '../../testing/people.js';
import { NAIROBI, assertRefused, startServer } from '../../testing/server.js';
import { markJobChanged } from './jobRules.js';

const { ctx, signUp } = await startServer();
const poster = await signUp({ name: 'Neema', at: NAIROBI });
const seeker = await signUp({ at: NAIROBI });

test('a job takes its place, currency and closing time from its city', async () => {
    const job = await postJob(poster, { placeId: PLACE_IDS.paris, deadline: '2099-01-10' });
    assert.deepEqual(
        [job.cityName, job.countryCode, job.currency, job.state, job.posterName],
        ['Paris', 'FR', 'EUR', 'open', 'Neema'],
    );
    const stored = ctx.db.selectFrom('jobs').select('closesAt').where('id', '=', job.id);
    assert.deepEqual(await stored.execute(), [{ closesAt: '2099-01-10T23:00:00.000Z' }]);
    await poster.patch(`/jobs/${job.id}`, { placeId: PLACE_IDS.nairobi });
    assert.deepEqual(await stored.execute(), [{ closesAt: '2099-01-10T21:00:00.000Z' }]);
});

test('bad fields are refused by name, in a new job and in a change', async () => {
    const { id } = await postJob(poster, { payMin: 100, payMax: 200 });
    for (const [fields, problems] of [
        [{ title: ' ' }, { title: 'REQUIRED' }],
        [{ title: 'x'.repeat(101) }, { title: 'TOO_LONG:100' }],
        [{ category: 'alchemy' }, { category: 'UNKNOWN_CATEGORY' }],
        [{ currency: 'ZZZ' }, { currency: 'UNKNOWN_CURRENCY' }],
        [{ placeId: '0' }, { placeId: 'UNKNOWN_PLACE' }],
        [{ payMin: 9, payMax: 8 }, { payMin: 'MIN_ABOVE_MAX' }],
        [{ deadline: '2020-01-01' }, { deadline: 'DEADLINE_PASSED' }],
        [{ deadline: '0027-01-01' }, { deadline: 'DEADLINE_PASSED' }],
        [{ deadline: '2099-02-30' }, { deadline: 'INVALID' }],
        [{ deadline: '9999-12-31' }, { deadline: 'INVALID' }],
    ]) {
        await assertRefused(postJob(poster, fields), 'INVALID_INPUT', problems);
        await assertRefused(poster.patch(`/jobs/${id}`, fields), 'INVALID_INPUT', problems);
    }
    await assertRefused(poster.patch(`/jobs/${id}`, { payMax: 50 }), 'INVALID_INPUT', {
        payMin: 'MIN_ABOVE_MAX',
    });
});

test('a retried post makes one job', async () => {
    const author = await signUp();
    const send = () => author.post('/jobs', JOB, { 'idempotency-key': 'once' });
    const [first, second] = await Promise.all([send(), send()]);
    assert.equal(first.id, second.id);
    assert.equal((await author.get('/me/jobs')).items.length, 1);
});

test('only the poster changes, closes or deletes a job', async () => {
    const job = await postJob(poster);
    const path = `/jobs/${job.id}`;
    await assertRefused(seeker.patch(path, { state: 'closed' }), 'FORBIDDEN');
    await assertRefused(seeker.delete(path), 'FORBIDDEN');

    await poster.patch(path, { state: 'closed' });
    assert.equal((await seeker.get(path)).state, 'closed');
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job), false);
    await poster.patch(path, { state: 'open', title: 'Fit a zebra crossing' });
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job, { q: 'zebr' }), true);
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job, { q: 'rewire' }), false);

    await poster.delete(path);
    await poster.delete(path);
    await assertRefused(poster.get(path), 'NOT_FOUND');
    await assertRefused(poster.patch(path, { state: 'open' }), 'NOT_FOUND');
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job), false);
});

test('a job is closed once its deadline is over, until it is given a later one', async () => {
    const job = await postJob(poster, { deadline: '2099-01-10' });
    const path = `/jobs/${job.id}`;
    await transaction(ctx, async (trx) => {
        const past = { deadline: '2020-01-10', closesAt: '2020-01-10T21:00:00.000Z' };
        await trx.updateTable('jobs').set(past).where('id', '=', job.id).execute();
        markJobChanged(trx, job.id);
    });
    assert.equal(await isOnBoard(seeker, 'jobsLocal', job), false);
    await assertRefused(applyTo(seeker, job), 'JOB_CLOSED');
    await assertRefused(poster.patch(path, { state: 'open' }), 'INVALID_INPUT');
    const retitled = await poster.patch(path, { title: 'Rewire', deadline: '2020-01-10' });
    assert.equal(retitled.state, 'closed');

    assert.equal((await poster.patch(path, { deadline: null })).state, 'open');
    assert.equal(await isOnBoard(seeker, 'jobsLocal', job), true);
});

test('a hidden job leaves every read, and comes back when it is restored', async () => {
    const job = await postJob(poster);
    await moderate(ctx, 'job', job, true);
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job), false);
    await assertRefused(seeker.get(`/jobs/${job.id}`), 'NOT_FOUND');
    await assertRefused(applyTo(seeker, job), 'NOT_FOUND');
    await moderate(ctx, 'job', job, false);
    assert.equal(await isOnBoard(seeker, 'jobsGlobal', job), true);
});

test('a block hides jobs both ways, and stops applications', async () => {
    const [one, other] = [await signUp(), await signUp()];
    const jobs = [await postJob(one), await postJob(other)];
    await addBlock(ctx, one, other);
    for (const [person, job] of [
        [one, jobs[1]],
        [other, jobs[0]],
    ]) {
        assert.equal(await isOnBoard(person, 'jobsGlobal', job), false);
        await assertRefused(person.get(`/jobs/${job.id}`), 'NOT_FOUND');
        await assertRefused(applyTo(person, job), 'NOT_FOUND');
    }
});
