import { Refusal } from '@expert-market/domain/errors';

const pendingByTransaction = new WeakMap();

/**
 * Runs `work(trx)` atomically. Inside it use only `trx`: SQLite has one connection, so a query on
 * `ctx.db` would wait for the transaction for ever.
 */
export async function transaction(ctx, work) {
    const pending = { subjects: new Set(), effects: [] };
    let isCommitting = false;
    await ctx.dialect.awaitTurn();
    const attempt = ctx.db.transaction().execute(async (trx) => {
        pendingByTransaction.set(trx, pending);
        const value = await work(trx);
        // Last, because on PostgreSQL it holds a lock that all such writers share.
        if (pending.subjects.size > 0) await ctx.changes.append(trx, [...pending.subjects]);
        isCommitting = true;
        return value;
    });
    const result = await attempt.catch((error) => {
        // PostgreSQL may have committed and only its answer be lost. A retry then announces nothing.
        const isInDoubt = isCommitting && ctx.dialect.name === 'postgres';
        if (isInDoubt && pending.effects.length > 0) ctx.realtime?.reportGap();
        throw error;
    });
    if (pending.subjects.size > 0) {
        // Sooner than their next poll, since the writer's next request may go to any of them.
        ctx.relay?.send('changed');
        await ctx.changes.catchUp();
    }
    for (const effect of pending.effects) {
        try {
            await effect(ctx);
        } catch (err) {
            ctx.log.error({ err }, 'effect of a committed write failed');
        }
    }
    return result;
}

/** Call when a write alters a person's pin, card, blocks, rights or sign-ins. */
export const markChanged = (trx, subject) => pendingByTransaction.get(trx).subjects.add(subject);

/** Runs `effect(ctx)`. For what must not happen if the transaction rolls back: socket events, deleting files. */
export const afterCommit = (trx, effect) => pendingByTransaction.get(trx).effects.push(effect);

/** A transaction for a creating POST: a repeated Idempotency-Key gets the first result. */
export function createOnce(ctx, request, work) {
    const key = request.headers['idempotency-key'];
    if (key === undefined) return transaction(ctx, work);
    if (!/^[!-~]{1,200}$/.test(key)) {
        throw new Refusal('INVALID_INPUT', { 'idempotency-key': 'INVALID' });
    }
    const identity = { userId: request.viewer.id, key: `${request.url.slice(0, 200)} ${key}` };
    const isThisRequest = (eb) => eb.and(identity);

    return transaction(ctx, async (trx) => {
        const claimed = await trx
            .insertInto('idempotentResults')
            .values({ ...identity, createdAt: new Date().toISOString() })
            .onConflict((conflict) => conflict.doNothing())
            .returning('key')
            .executeTakeFirst();
        if (!claimed) {
            const earlier = trx.selectFrom('idempotentResults').select('json').where(isThisRequest);
            return (await earlier.executeTakeFirstOrThrow()).json;
        }
        const result = await work(trx);
        await trx
            .updateTable('idempotentResults')
            .set({ json: JSON.stringify(result ?? null) })
            .where(isThisRequest)
            .execute();
        return result;
    });
}
