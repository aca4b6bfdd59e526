import { randomUUID } from 'node:crypto';
import { Refusal, invalidField } from '@expert-market/domain/errors';
import { isOrdered } from '@expert-market/domain/fields';
import { lockRow } from '../../platform/locks.js';
import { markChanged } from '../../platform/transaction.js';
import { currencyOfCountry } from '../catalog/index.js';
import { requirePlace } from '../places/index.js';
import { endOfDay, isPast } from './deadline.js';
import { findJob, readJob } from './jobQueries.js';

export const JOB_SUBJECT = 'job:';
export const markJobChanged = (trx, id) => markChanged(trx, JOB_SUBJECT + id);

/** The columns that follow from a job's fields. The deadline day ends in the job's city. */
function derivedColumns({ placeId, deadline, currency }) {
    const place = requirePlace(placeId);
    return {
        placeId: place.id,
        lat: place.lat,
        lng: place.lng,
        cityName: place.name,
        countryCode: place.countryCode,
        currency: currency ?? currencyOfCountry(place.countryCode),
        closesAt: deadline ? endOfDay(deadline, place.timeZone) : null,
    };
}

function checkCatalog({ catalog }, { category, currency }) {
    catalog.requireCategories(category && [category], 'category');
    catalog.requireCurrency(currency);
}

export async function postJob(ctx, trx, viewer, fields, createdAt = new Date().toISOString()) {
    const job = { ...fields, ...derivedColumns(fields) };
    checkCatalog(ctx, job);
    if (isPast(job.closesAt)) throw invalidField('deadline', 'DEADLINE_PASSED');
    const id = randomUUID();
    await trx
        .insertInto('jobs')
        .values({ ...job, id, createdAt, posterId: viewer.id, state: 'open' })
        .execute();
    markJobChanged(trx, id);
    return readJob(trx, viewer, id);
}

export async function findOwnJob(db, viewer, id) {
    const job = await findJob(db, viewer, id);
    if (job.posterId !== viewer.id) throw new Refusal('FORBIDDEN');
    return job;
}

export async function changeJob(ctx, trx, viewer, id, changes) {
    await lockRow(ctx, trx, 'jobs', id);
    const before = await findOwnJob(trx, viewer, id);
    const after = { ...before, ...changes };
    const derived = derivedColumns(after);
    checkCatalog(ctx, changes);
    if (!isOrdered(after.payMin, after.payMax)) throw invalidField('payMin', 'MIN_ABOVE_MAX');
    const asksForMoreTime = after.deadline !== before.deadline || changes.state === 'open';
    if (asksForMoreTime && isPast(derived.closesAt)) {
        throw invalidField('deadline', 'DEADLINE_PASSED');
    }
    await trx
        .updateTable('jobs')
        .set({ ...changes, ...derived })
        .where('id', '=', id)
        .execute();
    markJobChanged(trx, id);
    return readJob(trx, viewer, id);
}

/** The row and its title stay, for the applicants' lists. */
export async function removeJobs(trx, match) {
    const removed = await trx
        .updateTable('jobs')
        .set({ deletedAt: new Date().toISOString(), state: 'closed', description: '' })
        .where((eb) => eb.and(match))
        .where('deletedAt', 'is', null)
        .returning('id')
        .execute();
    removed.forEach(({ id }) => markJobChanged(trx, id));
}

export async function deleteJob(ctx, trx, viewer, id) {
    const { posterId, deletedAt } = await lockRow(ctx, trx, 'jobs', id);
    const isRepeat = deletedAt && posterId === viewer.id;
    if (isRepeat) return;
    await findOwnJob(trx, viewer, id);
    await removeJobs(trx, { id });
}
