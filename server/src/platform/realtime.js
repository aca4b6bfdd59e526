import { parseOrRefuse } from '@expert-market/domain/fields';
import { Server } from 'socket.io';
import { authenticate } from './authGuard.js';
import { describeFailure } from './errors.js';
import { createReconnections } from './reconnections.js';
import { personOf } from './viewers.js';

const MAX_EVENT_BYTES = 64 * 1024;
const MAX_UNREAD_PACKETS = 2000;
const roomOf = (userId) => `user:${userId}`;

export async function openRealtime(ctx) {
    const io = new Server({
        serveClient: false,
        maxHttpBufferSize: MAX_EVENT_BYTES,
    });
    const reconnectAll = createReconnections(io);
    const clientEvents = new Map();
    const eventsPerAccount = ctx.rateLimit('socket-events', 1200, 60);
    const connectionsPerAccount = ctx.rateLimit('socket-connections', 120, 60);

    /** This server's sockets of one person. Each has its current viewer in `socket.viewer`. */
    const localSockets = (userId) =>
        [...(io.sockets.adapter.rooms.get(roomOf(userId)) ?? [])].map((id) =>
            io.sockets.sockets.get(id),
        );

    const emitHere = (userId, name, payload) => io.to(roomOf(userId)).emit(name, payload);

    async function refreshViewer(socket) {
        const viewer = await ctx.viewers.find(socket.claims);
        if (viewer) socket.viewer = viewer;
        else socket.disconnect(true);
    }

    async function answer(socket, { schema, handle }, payload) {
        try {
            await eventsPerAccount.spend(socket.viewer.id);
            return (await handle(schema && parseOrRefuse(schema, payload), socket)) ?? {};
        } catch (error) {
            return describeFailure(error, ctx.log);
        }
    }

    io.use(async (socket, next) => {
        try {
            Object.assign(socket, await authenticate(ctx, 'access', socket.handshake.auth.token));
            await connectionsPerAccount.spend(socket.viewer.id);
            next();
        } catch (error) {
            const failure = describeFailure(error, ctx.log);
            next(Object.assign(new Error(failure.code), { data: failure }));
        }
    });

    io.on('connection', (socket) => {
        socket.join(roomOf(socket.viewer.id));
        // A sign-out or block during the handshake found no socket to tell.
        refreshViewer(socket).catch(() => socket.conn.close());
        const expiry = setTimeout(
            () => socket.disconnect(true),
            socket.claims.expiresAt - Date.now(),
        );
        socket.on('disconnect', () => clearTimeout(expiry));

        // What a client does not read waits in memory. It catches up when it reconnects.
        const { conn } = socket;
        conn.on('packetCreate', () => {
            if (conn.writeBuffer.length > MAX_UNREAD_PACKETS) conn.close(true);
        });

        // One at a time, so that events take effect in the order in which they were sent.
        let previous = Promise.resolve();
        socket.onAny((name, ...args) => {
            const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
            const event = clientEvents.get(name);
            previous = previous.then(async () => {
                const result = event ? await answer(socket, event, args[0]) : { code: 'NOT_FOUND' };
                acknowledge?.(result);
            });
        });
    });

    await ctx.changes.follow(async (subjects) => {
        for (const socket of subjects.map(personOf).flatMap(localSockets)) {
            await refreshViewer(socket);
        }
    });
    ctx.relay?.on('event', emitHere);
    ctx.relay?.on('gap', reconnectAll);
    // What an app reported or fetched during the outage was refused.
    await ctx.dialect.watch(reconnectAll);

    return {
        io,
        clientEvents,
        localSockets,
        /** `handle(payload, socket)`; its result, or `{ code }`, is the acknowledgement. */
        on: (name, schema, handle) => clientEvents.set(name, { schema, handle }),
        /** Reaches all of a person's devices, on every server. */
        emitTo(userId, name, payload) {
            emitHere(userId, name, payload);
            ctx.relay?.send('event', userId, name, payload);
        },
        /** For when events may be owed that will never be sent: every app catches up. */
        reportGap() {
            reconnectAll();
            ctx.relay?.send('gap');
        },
    };
}
