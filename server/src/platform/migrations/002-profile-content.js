import {
    addIndex,
    addUniqueIndex,
    childOf,
    createRecords,
    required,
    textByDefault,
} from './columns.js';

export async function up(db) {
    await createRecords(db, 'media')
        .addColumn('ownerId', 'text', childOf('users'))
        .addColumn('purpose', 'text', required)
        .addColumn('kind', 'text', required)
        .addColumn('contentType', 'text', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('fileName', 'text')
        .addColumn('width', 'integer')
        .addColumn('height', 'integer')
        .addColumn('durationMs', 'integer')
        .addColumn('thumbnailBytes', 'integer')
        .addColumn('attachedAt', 'text')
        .addColumn('releasedAt', 'text')
        .execute();
    await addIndex(db, 'media', 'ownerId');
    await addIndex(db, 'media', 'attachedAt', 'createdAt');
    await addIndex(db, 'media', 'releasedAt');

    await createRecords(db, 'services')
        .addColumn('profileId', 'text', childOf('users'))
        .addColumn('name', 'text', required)
        .addColumn('description', 'text', textByDefault(''))
        .addColumn('price', 'double precision')
        .addColumn('priceUnit', 'text', required)
        .execute();
    await addIndex(db, 'services', 'profileId');

    await createRecords(db, 'portfolioItems')
        .addColumn('profileId', 'text', childOf('users'))
        .addColumn('mediaId', 'text', required)
        .addColumn('caption', 'text')
        .addColumn('position', 'integer', required)
        .execute();
    await addIndex(db, 'portfolioItems', 'profileId');

    await createRecords(db, 'credentials')
        .addColumn('profileId', 'text', childOf('users'))
        .addColumn('title', 'text', required)
        .addColumn('issuer', 'text', required)
        .addColumn('year', 'integer')
        .execute();
    await addIndex(db, 'credentials', 'profileId');

    await createRecords(db, 'verificationRequests')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('documentId', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('reason', 'text')
        .execute();
    await addIndex(db, 'verificationRequests', 'userId', 'createdAt');
    await addIndex(db, 'verificationRequests', 'state', 'createdAt');

    await createRecords(db, 'reviews')
        .addColumn('revieweeId', 'text', childOf('users'))
        .addColumn('reviewerId', 'text', childOf('users'))
        .addColumn('stars', 'integer', required)
        .addColumn('text', 'text')
        .addColumn('hiddenAt', 'text')
        .execute();
    await addUniqueIndex(db, 'reviews', 'reviewerId', 'revieweeId');
    await addIndex(db, 'reviews', 'revieweeId', 'createdAt', 'id');
}
