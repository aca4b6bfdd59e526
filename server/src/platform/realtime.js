import { parseOrRefuse } from '@expert-market/domain/fields';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Server } from 'socket.io';
import { authenticate } from './authGuard.js';
import { describeFailure } from './errors.js';
import { personOf } from './viewers.js';

const MAX_EVENT_BYTES = 64 * 1024;
const roomOf = (userId) => `user:${userId}`;

export async function openRealtime(ctx) {
    const io = new Server({
        serveClient: false,
        maxHttpBufferSize: MAX_EVENT_BYTES,
        ...(ctx.redis && { adapter: createAdapter(ctx.redis) }),
    });
    const clientEvents = new Map();
    const eventsPerAccount = ctx.rateLimit('socket-events', 1200, 60);
    const connectionsPerAccount = ctx.rateLimit('socket-connections', 120, 60);

    /** This server's sockets of one person. Each has its current viewer in `socket.viewer`. */
    const localSockets = (userId) =>
        [...(io.sockets.adapter.rooms.get(roomOf(userId)) ?? [])].map((id) =>
            io.sockets.sockets.get(id),
        );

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
        const expiry = setTimeout(
            () => socket.disconnect(true),
            socket.claims.expiresAt - Date.now(),
        );
        socket.on('disconnect', () => clearTimeout(expiry));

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
            const viewer = await ctx.viewers.find(socket.claims);
            if (viewer) socket.viewer = viewer;
            else socket.disconnect(true);
        }
    });

    return {
        io,
        clientEvents,
        localSockets,
        /** `handle(payload, socket)`; its result, or `{ code }`, is the acknowledgement. */
        on: (name, schema, handle) => clientEvents.set(name, { schema, handle }),
        /** Reaches all of a person's devices, on every server. */
        emitTo: (userId, name, payload) => io.to(roomOf(userId)).emit(name, payload),
    };
}
