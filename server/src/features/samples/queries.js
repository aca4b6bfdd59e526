import { bboxAround, bboxContains } from '@expert-market/domain/geo';
import { SAMPLE_SUBJECT } from './people.js';

export const selectSamplePeople = (db) =>
    db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['id', 'authSubject', 'displayName', 'language', 'photoId', 'lat', 'lng'])
        .select(['placeId', 'countryCode', 'currency', 'categories', 'titles', 'expertMode'])
        .where('authSubject', 'like', `${SAMPLE_SUBJECT}%`)
        .where('deletedAt', 'is', null)
        .orderBy('id');

export async function findSamplesNear(db, point, km) {
    const bbox = bboxAround(point, km);
    const band = await selectSamplePeople(db)
        .where('lat', '>=', bbox[1])
        .where('lat', '<=', bbox[3])
        .execute();
    return band.filter(({ lat, lng }) => bboxContains(bbox, lat, lng));
}

/** False for the one-tap accounts, which only the person using them may change. */
export const isExtra = ({ id, authSubject }) => authSubject === SAMPLE_SUBJECT + id;

export const isExpert = ({ titles }) => titles.length > 0;
