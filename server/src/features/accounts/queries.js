import { randomUUID } from 'node:crypto';
import { currencyOfCountry } from '../catalog/index.js';
import { mediaUrl } from '../media/index.js';
import { readOwnProfile } from '../profiles/index.js';

export const emailSubject = (email) => `email:${email}`;

export const findBySubject = (db, authSubject) =>
    db
        .selectFrom('users')
        .select(['id', 'passwordHash', 'suspendedAt'])
        .where('authSubject', '=', authSubject)
        .executeTakeFirst();

export const hasPeople = async (db) =>
    (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;

/** Adds a user and their empty profile. Gives the id, or undefined if the subject is taken. */
export async function createAccount(trx, fields) {
    const createdAt = new Date().toISOString();
    const user = await trx
        .insertInto('users')
        .values({ id: randomUUID(), createdAt, ...fields })
        .onConflict((conflict) => conflict.column('authSubject').doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!user) return undefined;
    await trx
        .insertInto('profiles')
        .values({ userId: user.id, lastActiveAt: startOfToday() })
        .execute();
    return user.id;
}

/** Activity is kept by the day, so that nobody can follow a person's hours. */
export const startOfToday = () => `${new Date().toISOString().slice(0, 10)}T00:00:00.000Z`;

/** The account as its owner sees it. */
export async function readAccount(db, id) {
    const { pinLat, pinLng, passwordHash, ...user } = await db
        .selectFrom('users')
        .select(['id', 'email', 'displayName', 'photoId', 'language', 'isModerator', 'createdAt'])
        .select(['locationMode', 'lat', 'lng', 'placeId', 'cityName', 'countryCode'])
        .select(['pinLat', 'pinLng', 'passwordHash', 'mutedNotifications'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    return {
        ...user,
        photoUrl: mediaUrl(user.photoId),
        publicPoint: pinLat === null ? null : { lat: pinLat, lng: pinLng },
        localCurrency: currencyOfCountry(user.countryCode),
        hasPassword: passwordHash !== null,
        profile: await readOwnProfile(db, id),
    };
}
