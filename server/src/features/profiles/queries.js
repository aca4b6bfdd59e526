import { ownProfileAnswer } from './answers.js';

export const selectOwnProfile = (db, userId) =>
    db
        .selectFrom('profiles')
        .select(Object.keys(ownProfileAnswer.shape))
        .where('userId', '=', userId);

export const readOwnProfile = (db, userId) =>
    selectOwnProfile(db, userId).executeTakeFirstOrThrow();
