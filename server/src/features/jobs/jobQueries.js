import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';
import { visibleTo } from '../../platform/visibility.js';
import { describeJob } from './answers.js';
import { countApplications } from './applicationQueries.js';

const CARD_COLUMNS = [
    ...['posterId', 'title', 'description', 'category', 'remote', 'scope', 'payMin', 'payMax'],
    ...['currency', 'state', 'deadline', 'closesAt'],
    ...['id', 'createdAt', 'lat', 'lng', 'placeId', 'cityName', 'countryCode'].map(
        (column) => `jobs.${column}`,
    ),
    'users.displayName as posterName',
    'users.photoId as posterPhotoId',
];

const existingJobs = (db) =>
    db
        .selectFrom('jobs')
        .innerJoin('users', 'users.id', 'jobs.posterId')
        .where('jobs.deletedAt', 'is', null)
        .where('jobs.hiddenAt', 'is', null);

const isOpen = (eb) =>
    eb.and([
        eb('jobs.state', '=', 'open'),
        eb('closesAt', 'is', null).or('closesAt', '>', new Date().toISOString()),
    ]);

const visibleJobs = (db, viewer) => existingJobs(db).where(visibleTo(viewer)).select(CARD_COLUMNS);

export const findJob = (db, viewer, id) =>
    visibleJobs(db, viewer).where('jobs.id', '=', id).executeTakeFirstOrThrow(notFound);

const countByJob = (db, poster, ids) =>
    countApplications(db, poster, 'jobId', ['jobId', 'in', ids]);

/** The poster also learns how many applied, and anyone else of their own application. */
export async function readJob(db, viewer, id) {
    const job = describeJob(await findJob(db, viewer, id));
    if (job.posterId === viewer.id) {
        const countOf = await countByJob(db, viewer, [id]);
        return { ...job, applicationCount: countOf(id), myApplication: null };
    }
    const mine = await db
        .selectFrom('applications')
        .select(['id', 'state'])
        .where((eb) => eb.and({ jobId: id, applicantId: viewer.id }))
        .executeTakeFirst();
    return { ...job, applicationCount: null, myApplication: mine ?? null };
}

export async function readOwnJobs(db, viewer, page) {
    const own = visibleJobs(db, viewer).where('posterId', '=', viewer.id);
    const { items, nextPage } = await newestFirst(own, page, ['jobs.createdAt', 'jobs.id']);
    const ids = items.map(({ id }) => id);
    if (ids.length === 0) return { items, nextPage };
    const countOf = await countByJob(db, viewer, ids);
    const describe = (row) => ({ ...describeJob(row), applicationCount: countOf(row.id) });
    return { items: items.map(describe), nextPage };
}

export const selectForBoard = (db) =>
    existingJobs(db)
        .where(isOpen)
        .select(['title', 'description', 'category', 'currency', 'closesAt'])
        .select(['jobs.lat', 'jobs.lng', 'jobs.placeId', 'jobs.cityName'])
        .select(['payMin as priceMin', 'payMax as priceMax']);

export async function readCards(db, viewer, ids) {
    const rows = await visibleJobs(db, viewer).where(isOpen).where('jobs.id', 'in', ids).execute();
    return rows.map(describeJob);
}
