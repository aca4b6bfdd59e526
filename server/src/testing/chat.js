import { randomUUID } from 'node:crypto';

export const startChat = (person, partner, context) =>
    person.post('/conversations', { userId: partner.id, ...context });

/** Gives an event's acknowledgement, or throws its `{ code, fields }`. */
export async function ask(socket, name, payload) {
    const answer = await socket.emitWithAck(name, payload);
    if (answer.code) throw Object.assign(new Error(`${name}: ${answer.code}`), answer);
    return answer;
}

/** Sends a text, or a message with the given fields. */
export const say = (socket, conversation, contents) =>
    ask(socket, 'message:send', {
        conversationId: conversation.id,
        clientId: randomUUID(),
        kind: 'text',
        ...(typeof contents === 'string' ? { body: contents } : contents),
    });
