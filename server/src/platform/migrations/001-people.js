import {
    addIndex,
    addUniqueIndex,
    childOf,
    createRecords,
    primary,
    required,
    textByDefault,
    zeroByDefault,
} from './columns.js';

export async function up(db, dialect) {
    await db.schema
        .createTable('storedValues')
        .addColumn('key', 'text', primary)
        .addColumn('json', 'text', required)
        .execute();

    await dialect
        .addSerialKey(db.schema.createTable('changes'), 'seq')
        .addColumn('subject', 'text', required)
        .addColumn('createdAt', 'text', required)
        .execute();

    await createRecords(db, 'users')
        .addColumn('authSubject', 'text')
        .addColumn('email', 'text')
        .addColumn('passwordHash', 'text')
        .addColumn('displayName', 'text', textByDefault(''))
        .addColumn('photoId', 'text')
        .addColumn('language', 'text', textByDefault('en'))
        .addColumn('locationMode', 'text')
        .addColumn('lat', 'double precision')
        .addColumn('lng', 'double precision')
        .addColumn('pinLat', 'double precision')
        .addColumn('pinLng', 'double precision')
        .addColumn('placeId', 'text')
        .addColumn('cityName', 'text')
        .addColumn('countryCode', 'text')
        .addColumn('isModerator', 'smallint', zeroByDefault)
        .addColumn('mutedNotifications', 'text', textByDefault('[]'))
        .addColumn('hiddenAt', 'text')
        .addColumn('suspendedAt', 'text')
        .addColumn('deletedAt', 'text')
        .addColumn('purgedAt', 'text')
        .execute();
    await addUniqueIndex(db, 'users', 'authSubject');

    await db.schema
        .createTable('profiles')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('titles', 'text', textByDefault('[]'))
        .addColumn('bio', 'text', textByDefault(''))
        .addColumn('categories', 'text', textByDefault('[]'))
        .addColumn('yearsExperience', 'integer')
        .addColumn('priceMin', 'double precision')
        .addColumn('priceMax', 'double precision')
        .addColumn('currency', 'text')
        .addColumn('expertMode', 'smallint', zeroByDefault)
        .addColumn('globalVisible', 'smallint', zeroByDefault)
        .addColumn('exactPin', 'smallint', zeroByDefault)
        .addColumn('verified', 'smallint', zeroByDefault)
        .addColumn('ratingAvg', 'double precision')
        .addColumn('ratingCount', 'integer', zeroByDefault)
        .addColumn('lastActiveAt', 'text', required)
        .addPrimaryKeyConstraint('profiles_key', ['userId'])
        .execute();

    await createRecords(db, 'sessions')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('generation', 'integer', required)
        .addColumn('parentGeneration', 'integer')
        .addColumn('rotatedAt', 'text', required)
        .addColumn('expiresAt', 'text', required)
        .execute();
    await addIndex(db, 'sessions', 'userId');

    await db.schema
        .createTable('blocks')
        .addColumn('blockerId', 'text', childOf('users'))
        .addColumn('blockedId', 'text', childOf('users'))
        .addColumn('createdAt', 'text', required)
        .addPrimaryKeyConstraint('blocks_key', ['blockerId', 'blockedId'])
        .execute();
    await addIndex(db, 'blocks', 'blockedId');

    await db.schema
        .createTable('idempotentResults')
        .addColumn('userId', 'text', childOf('users'))
        .addColumn('key', 'text', required)
        .addColumn('json', 'text')
        .addColumn('createdAt', 'text', required)
        .addPrimaryKeyConstraint('idempotentResults_key', ['userId', 'key'])
        .execute();
}
