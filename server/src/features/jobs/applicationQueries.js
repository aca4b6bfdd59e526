import { APPLICATION_STATES } from '@expert-market/domain/jobs';
import { notFound } from '../../platform/errors.js';
import { newestFirst } from '../../platform/pages.js';
import { namesVisibleTo, selectUnlisted, visibleTo } from '../../platform/visibility.js';
import { readMedia } from '../media/index.js';
import { describeApplication } from './answers.js';

/** A deleted applicant stays, nameless, so that the poster sees why the application ended. */
const isShownTo = (poster) => (eb) =>
    eb.or([visibleTo(poster, 'applicants')(eb), eb('applicants.deletedAt', 'is not', null)]);

/** How many of the matching applications the poster is shown, for each value of `column`. */
export async function countApplications(db, poster, column, condition) {
    const deleted = selectUnlisted(db).where('deletedAt', 'is not', null);
    const groups = await db
        .selectFrom('applications')
        .select((eb) => [column, eb.fn.countAll().as('count')])
        .where(...condition)
        .where((eb) =>
            eb.or([namesVisibleTo(poster, 'applicantId')(eb), eb('applicantId', 'in', deleted)]),
        )
        .groupBy(column)
        .execute();
    return (value) => groups.find((group) => group[column] === value)?.count ?? 0;
}

const isOnOwnJob = (poster) => (eb) =>
    eb.and([
        eb('jobs.posterId', '=', poster.id),
        eb('jobs.deletedAt', 'is', null),
        eb('jobs.hiddenAt', 'is', null),
    ]);

const selectApplications = (db, viewer) =>
    db
        .selectFrom('applications')
        .innerJoin('users as applicants', 'applicants.id', 'applications.applicantId')
        .innerJoin('jobs', 'jobs.id', 'applications.jobId')
        .innerJoin('users as posters', 'posters.id', 'jobs.posterId')
        .where(isShownTo(viewer))
        .selectAll('applications')
        .select([
            'applicants.displayName as applicantName',
            'applicants.photoId as applicantPhotoId',
            'applicants.deletedAt as applicantDeletedAt',
            'posters.displayName as posterName',
            'jobs.state as jobState',
            'jobs.deletedAt as jobDeletedAt',
            'posterId',
            'title',
            'closesAt',
        ])
        .select((eb) =>
            eb
                .and([eb('jobs.hiddenAt', 'is', null), visibleTo(viewer, 'posters')(eb)])
                .as('isJobVisible'),
        );

async function describeAll(db, rows) {
    const attachmentIds = rows.map((row) => row.attachmentId);
    const files = await readMedia(db, attachmentIds);
    return rows.map((row) => describeApplication(row, files));
}

async function readPage(db, query, page) {
    const order = ['applications.createdAt', 'applications.id'];
    const { items, nextPage } = await newestFirst(query, page, order);
    return { items: await describeAll(db, items), nextPage };
}

/** For the applicant, and for the poster while the job exists. */
export async function readApplication(db, viewer, id) {
    const row = await selectApplications(db, viewer)
        .where('applications.id', '=', id)
        .where((eb) => eb.or([eb('applicantId', '=', viewer.id), isOnOwnJob(viewer)(eb)]))
        .executeTakeFirstOrThrow(notFound);
    const [application] = await describeAll(db, [row]);
    return application;
}

export const readOwnApplications = (db, viewer, page) =>
    readPage(db, selectApplications(db, viewer).where('applicantId', '=', viewer.id), page);

export async function readApplicants(db, poster, jobId, { state, page }) {
    const all = selectApplications(db, poster).where('jobId', '=', jobId);
    const list = await readPage(
        db,
        state ? all.where('applications.state', '=', state) : all,
        page,
    );
    const countOf = await countApplications(db, poster, 'state', ['jobId', '=', jobId]);
    const counts = Object.fromEntries(APPLICATION_STATES.map((name) => [name, countOf(name)]));
    return { ...list, counts };
}

export async function isAttachmentFor(db, poster, media) {
    const application = await selectApplications(db, poster)
        .where((eb) => eb.and({ applicantId: media.ownerId, attachmentId: media.id }))
        .where('applicants.deletedAt', 'is', null)
        .where(isOnOwnJob(poster))
        .executeTakeFirst();
    return application !== undefined;
}
