import { createHmac, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import Redis from 'ioredis';
import { startWatchdog } from './watchdog.js';

/** Another server is taken for dead once it has been silent for this many of our own beats. */
export const DEAD_AFTER_BEATS = 8;

// While Redis is away a command fails at once. None waits in a queue or is sent twice.
const FAIL_FAST = {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
};

/** Names this installation, so that several can share one Redis. */
const namespaceOf = (secret, redis) =>
    `expert-market:${createHmac('sha256', secret).update(`redis ${redis.options.db}`).digest('hex').slice(0, 16)}`;

/**
 * Passes news to the other servers over Redis Pub/Sub, which stores none of it. Delivery is not
 * certain, but every loss is noticed: "gap" is heard after this server was cut off, after another
 * could not send, and after another died, perhaps between a commit and its news.
 */
export async function openRelay({ config, log, secrets }) {
    const redis = new Redis(config.REDIS_URL, FAIL_FAST);
    const subscriber = redis.duplicate();
    const links = [redis, subscriber];
    const namespace = namespaceOf(secrets.tokens, redis);
    const news = new EventEmitter();
    const self = randomUUID();
    const silenceByPeer = new Map();
    let hasUnsentNews = false;
    let wasCutOff = false;
    let isUp = true;

    const publish = (...parts) => redis.publish(namespace, JSON.stringify([self, ...parts]));
    const send = (...parts) => publish(...parts).catch(() => (hasUnsentNews = true));

    function beat() {
        if (hasUnsentNews) send('gap');
        hasUnsentNews = false;
        publish('beat').catch(markDown);
    }

    function markDown({ code, message }) {
        if (isUp) log.error({ code, reason: message }, 'Redis is not answering');
        isUp = false;
    }

    function hearOwnBeat() {
        watchdog.heard();
        if (!isUp) log.warn('Redis is back');
        if (wasCutOff) news.emit('gap');
        isUp = true;
        wasCutOff = false;
        for (const [peer, silence] of silenceByPeer) {
            silenceByPeer.set(peer, silence + 1);
            if (silence < DEAD_AFTER_BEATS) continue;
            log.warn('another server has gone silent');
            silenceByPeer.delete(peer);
            news.emit('gap');
        }
    }

    function hearPeer(peer, kind, details) {
        // Answers a newcomer, which can miss only the servers that it has heard of.
        if (!silenceByPeer.has(peer)) send('hello');
        silenceByPeer.set(peer, 0);
        if (kind === 'leaving') silenceByPeer.delete(peer);
        news.emit(kind, ...details);
    }

    const subscribe = () => subscriber.subscribe(namespace);

    const watchdog = startWatchdog({
        probe: beat,
        giveUp() {
            markDown({ code: 'ETIMEDOUT' });
            links.forEach((link) => link.stream?.destroy());
        },
    });
    links.forEach((link) => link.on('error', markDown));
    subscriber.on('message', (_channel, text) => {
        const [sender, kind, ...details] = JSON.parse(text);
        if (sender !== self) hearPeer(sender, kind, details);
        else if (kind === 'beat') hearOwnBeat();
    });

    // A server starts without Redis too, and keeps trying.
    await Promise.all([redis.connect(), subscriber.connect().then(subscribe)]).catch(markDown);
    subscriber.on('ready', () => {
        wasCutOff = true;
        subscribe().catch(markDown);
    });
    beat();

    return {
        redis,
        namespace,
        isUp: () => isUp,
        /** `listener(...details)` hears what another server gives to `send(kind, ...details)`. */
        on: (kind, listener) => news.on(kind, listener),
        send,
        async close() {
            if (!hasUnsentNews) await send('leaving');
            watchdog.stop();
            links.forEach((link) => link.disconnect());
        },
    };
}
