import { Refusal } from '@expert-market/domain/errors';
import pg from 'pg';
import { startWatchdog } from './watchdog.js';

// Ten for queries, and one that a server keeps for its probes.
const MAX_CONNECTIONS = 11;
const WAIT_FOR_CONNECTION_MS = 10_000;
// A machine that dies in a transaction would otherwise keep its locks from the others for hours.
const RELEASE_ABANDONED_LOCKS = "set idle_in_transaction_session_timeout = '20s'";

const unavailable = () => new Refusal('SERVER_UNAVAILABLE');
// The query that was using the connection fails, and that is what gets reported.
const ignore = () => {};

/** A pool that, once watched, refuses at once while PostgreSQL is away. */
export function openPool({ DATABASE_URL, isServing }, log) {
    const pool = new pg.Pool({
        connectionString: DATABASE_URL,
        max: MAX_CONNECTIONS,
        connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
        onConnect(client) {
            client.on('error', ignore);
            return isServing && client.query(RELEASE_ABANDONED_LOCKS);
        },
    });
    const clients = new Set();
    const waiters = new Set();
    let isUp = true;
    let isProbing = false;
    let sentinel;
    let watchdog;
    pool.on('error', ignore);
    pool.on('connect', (client) => clients.add(client));
    pool.on('remove', (client) => clients.delete(client));

    function markDown(code) {
        if (isUp) log.error({ code }, 'PostgreSQL is not answering');
        isUp = false;
        waiters.forEach((refuse) => refuse(unavailable()));
        waiters.clear();
    }

    function dropSentinel() {
        sentinel?.release(true);
        sentinel = undefined;
    }

    async function probe(onReturn) {
        if (isProbing) return;
        isProbing = true;
        try {
            sentinel ??= await pool.connect();
            if (pool.ending) return dropSentinel();
            await sentinel.query('select 1');
            watchdog.heard();
            if (isUp) return;
            isUp = true;
            log.warn('PostgreSQL is back');
            onReturn();
        } catch (error) {
            dropSentinel();
            if (!pool.ending) markDown(error.code);
        } finally {
            isProbing = false;
        }
    }

    return {
        isUp: () => isUp,
        connect: () =>
            new Promise((resolve, reject) => {
                if (!isUp) throw unavailable();
                waiters.add(reject);
                pool.connect((error, client) => {
                    if (!waiters.delete(reject)) client?.release();
                    else if (error) reject(error);
                    else resolve(client);
                });
            }),
        /** Calls `onReturn` after each outage. */
        watch(onReturn) {
            watchdog = startWatchdog({
                probe: () => probe(onReturn),
                giveUp() {
                    markDown('ETIMEDOUT');
                    clients.forEach((client) => client.connection.stream.destroy());
                },
            });
            return probe(onReturn);
        },
        async end() {
            const ended = pool.end();
            dropSentinel();
            await ended;
            watchdog?.stop();
        },
    };
}
