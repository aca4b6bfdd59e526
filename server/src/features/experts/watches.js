import { describeFailure } from '../../platform/errors.js';
import { WatchesByPlace } from './watchesByPlace.js';

/** The longest that one turn of the event loop spends on updates. */
const TURN_MS = 8;
/** A watch rests this long after an update, or longer if it is costly, so that bursts merge. */
const MIN_REST_MS = 50;
const MAX_REST_MS = 1000;
const REST_PER_MS_SPENT = 20;
const SLOW_READER_RETRY_MS = 250;

/** Packets still queued mean a slow reader. It is sent nothing more, and later one merged update. */
const isBackedUp = (socket) => socket.conn.writeBuffer.length > 0;

/** This server's map watches, one a socket: finds those that a change touches, and updates them. */
export function createWatches({ realtime, log }) {
    const watches = new Map();
    const byPlace = new WatchesByPlace();
    const due = new Set();
    let isSending = false;

    function send(watch) {
        if (watches.get(watch.socket) !== watch) return;
        if (isBackedUp(watch.socket)) {
            setTimeout(enqueue, SLOW_READER_RETRY_MS, watch).unref();
            return;
        }
        const started = performance.now();
        watch.isStale = false;
        watch.socket.emit('pin:update', watch.advance());
        const rest = (performance.now() - started) * REST_PER_MS_SPENT;
        watch.restsUntil = started + Math.min(MAX_REST_MS, Math.max(MIN_REST_MS, rest));
    }

    function sendDue() {
        const deadline = performance.now() + TURN_MS;
        for (const watch of due) {
            due.delete(watch);
            guarded(watch, send);
            if (performance.now() > deadline) break;
        }
        isSending = due.size > 0;
        if (isSending) setImmediate(sendDue);
    }

    function enqueue(watch) {
        due.add(watch);
        if (!isSending) setImmediate(sendDue);
        isSending = true;
    }

    function markStale(watch) {
        if (watch.isStale) return;
        watch.isStale = true;
        const wait = watch.restsUntil - performance.now();
        if (wait > 0) setTimeout(enqueue, wait, watch).unref();
        else enqueue(watch);
    }

    /** A watch can become unanswerable, say if its currency is withdrawn. The app then asks afresh. */
    function guarded(watch, work) {
        try {
            work(watch);
        } catch (error) {
            describeFailure(error, log);
            watch.socket.conn.close();
        }
    }

    function followViewer(watch) {
        if (watch.followViewer()) markStale(watch);
    }

    function stop(socket) {
        if (watches.has(socket)) byPlace.delete(watches.get(socket));
        watches.delete(socket);
    }

    realtime.io.on('connection', (socket) => socket.on('disconnect', () => stop(socket)));

    return {
        start(watch) {
            stop(watch.socket);
            if (!watch.socket.connected) return;
            watches.set(watch.socket, watch);
            byPlace.add(watch);
        },
        stop,
        expertsChanged(changes) {
            for (const expert of changes.flatMap(({ before, after }) => [before, after])) {
                if (!expert || expert.lat === null) continue;
                for (const watch of byPlace.near(expert.lng)) {
                    if (!watch.isStale && watch.shows(expert)) markStale(watch);
                }
            }
        },
        peopleChanged(userIds) {
            for (const socket of userIds.flatMap(realtime.localSockets)) {
                if (watches.has(socket)) guarded(watches.get(socket), followViewer);
            }
        },
        ratesChanged() {
            for (const watch of watches.values()) {
                guarded(watch, followViewer);
                markStale(watch);
            }
        },
    };
}
