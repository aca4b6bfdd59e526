import { TYPING_MS, inConversation } from '@expert-market/domain/chat';
import { Refusal } from '@expert-market/domain/errors';
import { findMembership } from './queries.js';

/** Relays typing, and ends it for a typist who falls silent or drops. */
export function relayTyping({ db, realtime }) {
    const spellsBySocket = new WeakMap();

    function stop(socket, conversationId) {
        const spells = spellsBySocket.get(socket);
        const spell = spells?.get(conversationId);
        if (!spell) return;
        spells.delete(conversationId);
        clearTimeout(spell.timer);
        spell.announce(false);
    }

    realtime.io.on('connection', (socket) => {
        const spells = new Map();
        spellsBySocket.set(socket, spells);
        socket.on('disconnect', () => [...spells.keys()].forEach((id) => stop(socket, id)));
    });

    realtime.on('typing:start', inConversation, async ({ conversationId }, socket) => {
        const { canMessage, userId, partnerId } = await findMembership(
            db,
            socket.viewer,
            conversationId,
        );
        if (!canMessage) throw new Refusal('CANNOT_MESSAGE');
        if (!socket.connected) return;
        const spells = spellsBySocket.get(socket);
        const announce = (typing) =>
            realtime.emitTo(partnerId, 'typing', { conversationId, userId, typing });
        clearTimeout(spells.get(conversationId)?.timer);
        spells.set(conversationId, {
            announce,
            timer: setTimeout(stop, TYPING_MS, socket, conversationId),
        });
        announce(true);
    });

    realtime.on('typing:stop', inConversation, async ({ conversationId }, socket) => {
        await findMembership(db, socket.viewer, conversationId);
        stop(socket, conversationId);
    });
}
