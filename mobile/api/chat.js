import { client } from './client';
import { ask } from './socket';

export const startConversation = (fields) => client.post('/conversations', fields);
export const fetchConversations = (page, options) =>
    client.get('/conversations', { page }, options);
export const fetchUndelivered = (page) => client.get('/conversations', { undelivered: true, page });

/** The newest messages, or those before a `seq`, with the conversation itself. */
export const fetchHistory = (id, before) =>
    client.get(`/conversations/${encodeURIComponent(id)}/messages`, { before });

export const sendMessage = (draft) => ask('message:send', draft);

// A receipt that is lost is sent again after the next catch-up, and typing is not worth a retry.
const signal = (name, payload) => ask(name, payload).catch(() => {});

export const reportReceived = (conversationId, seq) =>
    signal('message:received', { conversationId, seq });
export const reportRead = (conversationId, seq) =>
    signal('conversation:read', { conversationId, seq });
export const reportTyping = (conversationId, isTyping) =>
    signal(isTyping ? 'typing:start' : 'typing:stop', { conversationId });
