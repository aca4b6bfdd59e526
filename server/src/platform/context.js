import { mkdir } from 'node:fs/promises';
import { Refusal } from '@expert-market/domain/errors';
import { openChangeLog } from './changeLog.js';
import { openDatabase } from './database.js';
import { openDialect } from './dialect.js';
import { createEvents } from './events.js';
import { createLogger } from './logger.js';
import { createRateLimits } from './rateLimits.js';
import { openRealtime } from './realtime.js';
import { openRelay } from './relay.js';
import { createScheduler } from './scheduler.js';
import { openStorage } from './storage.js';
import { loadSecret } from './storedValues.js';
import { createTokens } from './tokens.js';
import { openViewers } from './viewers.js';

/** The migrated database and its change log: enough for an operator's command. */
export async function openData(config) {
    await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
    const log = createLogger(config.LOG_LEVEL, config.logDestination);
    const storage = await openStorage(config);
    const dialect = openDialect(config, log);
    const db = await openDatabase(dialect);
    const changes = await openChangeLog({ db, dialect, log });
    const secrets = { tokens: await loadSecret(db, 'tokens'), pins: await loadSecret(db, 'pins') };
    async function close() {
        await changes.close();
        await db.destroy();
        storage.close();
    }
    return { config, log, dialect, db, storage, changes, secrets, events: createEvents(), close };
}

/** All that a serving process shares between its features. */
export async function openContext(config) {
    const data = await openData({ ...config, isServing: true });
    const relay = config.REDIS_URL && (await openRelay(data));
    relay?.on('changed', data.changes.catchUp);
    const ctx = { ...data, relay };
    ctx.rateLimit = createRateLimits(ctx);
    ctx.scheduler = createScheduler(ctx);
    ctx.tokens = createTokens(ctx.secrets.tokens);
    ctx.viewers = await openViewers(ctx);
    ctx.realtime = await openRealtime(ctx);
    ctx.health = () => {
        if (!ctx.dialect.isUp()) throw new Refusal('SERVER_UNAVAILABLE');
        return { status: !relay || relay.isUp() ? 'ok' : 'degraded' };
    };
    ctx.close = async () => {
        await ctx.scheduler.stop();
        await data.close();
        // Last, so that the last commits are still announced.
        await relay?.close();
    };
    return ctx;
}
