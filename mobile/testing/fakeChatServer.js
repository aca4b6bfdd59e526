import { EventEmitter } from 'node:events';
import { Refusal } from '@expert-market/domain/errors';
import { FAKE_USER } from './fakeApi';

const events = new EventEmitter().setMaxListeners(0);
const socket = { connected: true };

export const CHAT_ID = 'chat';
const PARTNER_ID = 'partner';

const describeConversation = () => ({
    id: CHAT_ID,
    lastSeq: chatServer.messages.length,
    deliveredSeq: 0,
    readSeq: 0,
    canMessage: true,
    partner: { id: PARTNER_ID, displayName: 'Baraka', deliveredSeq: 0, readSeq: 0 },
});

/** One conversation's side of the server, in this process, with the real event names. */
export const chatServer = {
    reset() {
        Object.assign(chatServer, { messages: [], heard: [], refusal: null });
        socket.connected = true;
    },
    routes: {
        'GET /conversations': () => ({ items: [], nextPage: null, unreadCount: 0 }),
        [`GET /conversations/${CHAT_ID}/messages`]: () => ({
            items: chatServer.messages.toReversed(),
            nextPage: null,
            conversation: describeConversation(),
        }),
    },
    emit: (name, payload) => events.emit(name, { conversationId: CHAT_ID, ...payload }),
    setConnected(isConnected) {
        socket.connected = isConnected;
        events.emit(isConnected ? 'connect' : 'disconnect');
    },
    /** Stores a message, by default the partner's, and tells nobody. */
    store(fields) {
        const seq = chatServer.messages.length + 1;
        const message = {
            id: `message-${seq}`,
            clientId: `client-${seq}`,
            conversationId: CHAT_ID,
            senderId: PARTNER_ID,
            kind: 'text',
            createdAt: new Date().toISOString(),
            seq,
            ...fields,
        };
        chatServer.messages.push(message);
        return message;
    },
};

/** Replaces api/socket. */
export const fakeSocketModule = {
    socket,
    async ask(name, payload) {
        if (!socket.connected) throw new Refusal('OFFLINE');
        chatServer.heard.push({ name, ...payload });
        if (name !== 'message:send') return {};
        if (chatServer.refusal) throw new Refusal(chatServer.refusal);
        const message = chatServer.store({ ...payload, senderId: FAKE_USER.id });
        chatServer.emit('message:new', message);
        return message;
    },
    listen(name, listener) {
        events.on(name, listener);
        return () => events.off(name, listener);
    },
};
