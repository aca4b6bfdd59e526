import { LRUCache } from 'lru-cache';

const PRIVATE = 'private:';

/** The change-log subject for a change that nobody else may notice, such as a move within a cell. */
export const privateSubject = (userId) => PRIVATE + userId;
export const personOf = (subject) => subject.replace(PRIVATE, '');

export async function loadViewer(db, id) {
    const user = await db
        .selectFrom('users')
        .innerJoin('profiles', 'profiles.userId', 'users.id')
        .select(['id', 'isModerator', 'language', 'lat', 'lng', 'placeId', 'countryCode'])
        .select('lastActiveAt')
        .where('id', '=', id)
        .where('deletedAt', 'is', null)
        .where('suspendedAt', 'is', null)
        .executeTakeFirst();
    if (!user) return null;
    const sessions = await db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', id)
        .execute();
    const blocks = await db
        .selectFrom('blocks')
        .select('blockedId as id')
        .where('blockerId', '=', id)
        .union(db.selectFrom('blocks').select('blockerId as id').where('blockedId', '=', id))
        .execute();
    const idsOf = (rows) => new Set(rows.map((row) => row.id));
    return { ...user, sessionIds: idsOf(sessions), blockedIds: idsOf(blocks) };
}

/** What each request needs to know of its sender, kept in memory until that person changes. */
export async function openViewers({ db, changes }) {
    const cache = new LRUCache({ max: 20_000 });
    await changes.follow((subjects) =>
        subjects.forEach((subject) => cache.delete(personOf(subject))),
    );

    function reload(userId) {
        const loading = loadViewer(db, userId);
        cache.set(userId, loading);
        loading.catch(() => cache.delete(userId));
        return loading;
    }

    return {
        /** Null once the sign-in has ended, or the account is deleted or suspended. */
        async find({ userId, sessionId }) {
            const cached = await cache.get(userId);
            if (cached?.sessionIds.has(sessionId)) return cached;
            const fresh = await reload(userId);
            return fresh?.sessionIds.has(sessionId) ? fresh : null;
        },
    };
}
