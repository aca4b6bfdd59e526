const POLL_MS = 100;
const BATCH_SIZE = 500;

/**
 * Tells every process which people changed, so that what each keeps in memory stays current.
 * An entry names a subject (a user id, or "catalog"); followers read the truth from the database.
 */
export async function openChangeLog({ db, dialect, log }) {
    const followers = [];
    const newest = await db
        .selectFrom('changes')
        .select((eb) => eb.fn.max('seq').as('seq'))
        .executeTakeFirst();
    let position = newest.seq ?? 0;
    let running = Promise.resolve();
    let waiting = null;
    let isFailing = false;

    const noteSuccess = () => void (isFailing = false);

    // Once an outage, not at every poll.
    function noteFailure(err) {
        if (!isFailing) log.error({ err }, 'change log not read');
        isFailing = true;
    }

    async function readNewEntries() {
        waiting = null;
        let entries;
        do {
            entries = await db
                .selectFrom('changes')
                .select(['seq', 'subject'])
                .where('seq', '>', position)
                .orderBy('seq')
                .limit(BATCH_SIZE)
                .execute();
            if (entries.length === 0) return;
            const subjects = [...new Set(entries.map((entry) => entry.subject))];
            for (const follower of followers) await follower(subjects);
            position = entries.at(-1).seq;
        } while (entries.length === BATCH_SIZE);
    }

    /** Resolves once followers have seen all that was committed before the call. */
    function catchUp() {
        // After a failure the position has not moved, so the next poll tries again.
        waiting ??= running = running.then(readNewEntries).then(noteSuccess, noteFailure);
        return waiting;
    }

    const poll = setInterval(catchUp, POLL_MS).unref();

    return {
        catchUp,
        /** `load`, if given, fills the follower's state first, with no change slipping between. */
        async follow(follower, load) {
            const joined = running.then(load).then(() => followers.push(follower));
            running = joined.catch(() => {});
            await joined;
        },
        async append(trx, subjects) {
            await dialect.orderCommits(trx);
            const createdAt = new Date().toISOString();
            for (let start = 0; start < subjects.length; start += BATCH_SIZE) {
                const batch = subjects.slice(start, start + BATCH_SIZE);
                await trx
                    .insertInto('changes')
                    .values(batch.map((subject) => ({ subject, createdAt })))
                    .execute();
            }
        },
        async close() {
            clearInterval(poll);
            await running;
        },
    };
}
