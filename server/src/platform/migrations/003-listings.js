import {
    addIndex,
    addUniqueIndex,
    childOf,
    createRecords,
    required,
    zeroByDefault,
} from './columns.js';

export async function up(db) {
    await createRecords(db, 'jobs')
        .addColumn('posterId', 'text', childOf('users'))
        .addColumn('title', 'text', required)
        .addColumn('description', 'text', required)
        .addColumn('category', 'text', required)
        .addColumn('lat', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('placeId', 'text')
        .addColumn('cityName', 'text')
        .addColumn('countryCode', 'text')
        .addColumn('remote', 'smallint', zeroByDefault)
        .addColumn('scope', 'text', required)
        .addColumn('payMin', 'double precision')
        .addColumn('payMax', 'double precision')
        .addColumn('currency', 'text')
        .addColumn('state', 'text', required)
        .addColumn('deadline', 'text')
        .addColumn('closesAt', 'text')
        .addColumn('hiddenAt', 'text')
        .addColumn('deletedAt', 'text')
        .execute();
    await addIndex(db, 'jobs', 'posterId', 'createdAt', 'id');
    await addIndex(db, 'jobs', 'createdAt', 'id');

    await createRecords(db, 'applications')
        .addColumn('jobId', 'text', childOf('jobs'))
        .addColumn('applicantId', 'text', childOf('users'))
        .addColumn('note', 'text', required)
        .addColumn('attachmentId', 'text')
        .addColumn('state', 'text', required)
        .execute();
    await addUniqueIndex(db, 'applications', 'jobId', 'applicantId');
    await addIndex(db, 'applications', 'applicantId', 'createdAt', 'id');
    await addIndex(db, 'applications', 'jobId', 'createdAt', 'id');

    await createRecords(db, 'showcaseItems')
        .addColumn('ownerId', 'text', childOf('users'))
        .addColumn('kind', 'text', required)
        .addColumn('title', 'text', required)
        .addColumn('description', 'text', required)
        .addColumn('price', 'double precision')
        .addColumn('currency', 'text')
        .addColumn('photoIds', 'text', required)
        .addColumn('category', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('hiddenAt', 'text')
        .execute();
    await addIndex(db, 'showcaseItems', 'ownerId', 'createdAt', 'id');
    await addIndex(db, 'showcaseItems', 'createdAt', 'id');
}
