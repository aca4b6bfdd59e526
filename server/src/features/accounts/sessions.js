import { randomUUID } from 'node:crypto';
import { Refusal } from '@expert-market/domain/errors';
import { isDiskFull } from '../../platform/errors.js';
import { markChanged, transaction } from '../../platform/transaction.js';

export const SESSION_SECONDS = 90 * 24 * 60 * 60;
const PARALLEL_REFRESH_MS = 60_000;

const renewal = () => ({
    rotatedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + SESSION_SECONDS * 1000).toISOString(),
});

export async function startSession(db, userId) {
    const session = { id: randomUUID(), userId, generation: 1, ...renewal() };
    await db
        .insertInto('sessions')
        .values({ ...session, createdAt: session.rotatedAt })
        .execute();
    return session;
}

/** Ends one sign-in (`only`), all but one (`except`), or all; their tokens and sockets stop at once. */
export async function endSessions(trx, userId, { only, except } = {}) {
    let sessions = trx.deleteFrom('sessions').where('userId', '=', userId);
    if (only) sessions = sessions.where('id', '=', only);
    if (except) sessions = sessions.where('id', '!=', except);
    await sessions.execute();
    markChanged(trx, userId);
}

/**
 * Each refresh token has a generation. The newest one rotates. Its parent still works, since the
 * reply may have been lost. Any other has been copied, so the whole sign-in ends.
 */
export async function rotateSession(ctx, { userId, sessionId, generation }) {
    let unrotated;
    const rotated = await transaction(ctx, async (trx) => {
        const query = trx.selectFrom('sessions').selectAll().where('id', '=', sessionId);
        const session = await ctx.dialect.lockRows(query).executeTakeFirst();
        if (!session) return null;
        const isRetry = generation === session.parentGeneration;
        if (!isRetry && generation !== session.generation) {
            await endSessions(trx, userId, { only: sessionId });
            return null;
        }
        // Browser tabs share one token and may refresh together; they must get the same one.
        if (isRetry && Date.now() - Date.parse(session.rotatedAt) < PARALLEL_REFRESH_MS)
            return session;
        unrotated = session;
        const next = {
            generation: session.generation + 1,
            parentGeneration: generation,
            ...renewal(),
        };
        await trx.updateTable('sessions').set(next).where('id', '=', sessionId).execute();
        return { ...session, ...next };
    }).catch((error) => {
        // Otherwise a full disk would lock everyone out of reading as their access tokens end.
        if (unrotated && isDiskFull(error)) return unrotated;
        throw error;
    });
    if (!rotated) throw new Refusal('UNAUTHORIZED');
    return rotated;
}
