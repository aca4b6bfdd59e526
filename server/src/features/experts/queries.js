import { sql } from 'kysely';
import { isListed } from '../../platform/visibility.js';
import { toRecord } from './records.js';

const serviceNames = (eb) =>
    eb
        .selectFrom('services')
        .select(sql`string_agg(name, ${'\n'})`.as('names'))
        .whereRef('profileId', '=', 'users.id');

const selectExperts = (db) =>
    db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['id', 'displayName', 'pinLat', 'pinLng', 'locationMode', 'exactPin'])
        .select(['expertMode', 'globalVisible', 'verified', 'ratingAvg', 'ratingCount'])
        .select(['yearsExperience', 'priceMin', 'priceMax', 'currency'])
        .select(['titles as titlesJson', 'categories as categoriesJson'])
        .select((eb) => serviceNames(eb).as('serviceNames'))
        .select(sql`coalesce("photoId", '') || "lastActiveAt"`.as('cardDetails'))
        .where(isListed)
        .where((eb) =>
            eb.or([
                eb.and([eb('expertMode', '=', true), eb('pinLat', 'is not', null)]),
                eb('globalVisible', '=', true),
            ]),
        );

/** The records of those of these people who are on the map or on the global board. */
export const readExperts = async (db, ids) =>
    (await selectExperts(db).where('id', 'in', ids).execute()).map(toRecord);

/** The same for everyone, a batch at a time. Ids are random, so any batch is a fair sample. */
export async function* readAllExperts({ db, dialect }) {
    const everyone = selectExperts(db).orderBy('id');
    for await (const rows of dialect.readInBatches(db, everyone)) yield rows.map(toRecord);
}

/** The parts of a card that the index does not keep, by id. */
export async function readCardDetails(db, ids) {
    if (ids.length === 0) return new Map();
    const rows = await db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['id', 'photoId', 'cityName', 'countryCode', 'lastActiveAt'])
        .where('id', 'in', ids)
        .execute();
    return new Map(rows.map((row) => [row.id, row]));
}
