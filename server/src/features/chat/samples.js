import { randomUUID } from 'node:crypto';
import { transaction } from '../../platform/transaction.js';
import { markRead, sendMessage, startConversation } from './rules.js';

const MINUTES_BETWEEN_LINES = 7;

export default async function addSamples(ctx, world) {
    const { client, expert, poster } = world.accounts;
    const [nairobi] = world.cities;
    const others = (people) =>
        people.filter(({ id }) => ![client.id, expert.id, poster.id].includes(id));
    const [first, second] = others(nairobi.experts);
    const [neighbour] = others(nairobi.clients);

    /** The two take turns, and each has read what came before their own line. */
    async function chat(pair, hoursAgo, lines) {
        const viewers = await Promise.all(pair.map((person) => world.viewer(person)));
        await transaction(ctx, async (trx) => {
            const start = { userId: pair[1].id, contextType: 'profile' };
            const { id: conversationId } = await startConversation(trx, viewers[0], start);
            for (const [seq, line] of lines.entries()) {
                const speaker = viewers[seq % 2];
                const contents = typeof line === 'string' ? { kind: 'text', body: line } : line;
                const draft = { conversationId, clientId: randomUUID(), ...contents };
                const sentAt = world.hoursAgo(hoursAgo - (seq * MINUTES_BETWEEN_LINES) / 60);
                await markRead(ctx, trx, speaker, { conversationId, seq });
                await sendMessage(ctx, trx, speaker, draft, sentAt);
            }
        });
    }

    const photo = await world.picture({
        ownerId: expert.id,
        purpose: 'chat',
        category: expert.category,
        attached: false,
    });
    await chat([client, first], 50, [
        'Habari! Are you free on Saturday morning?',
        'Nzuri. Yes, from nine. Does that suit you?',
        'Perfect, see you then.',
    ]);
    await chat([poster, second], 27, [
        'Hello, I saw your profile. Do you take longer contracts?',
        'I do. Tell me the dates and I will send a quote.',
    ]);
    await chat([client, expert], 3, [
        'Hello, could you come by today? Do you have a photo of recent work?',
        { kind: 'photo', mediaId: photo.id },
        'That looks good. What time suits you?',
        'I can be there at six. Where are you?',
        { kind: 'location', lat: client.lat, lng: client.lng },
        'Got it. See you at six.',
    ]);
    await chat([neighbour, expert], 1, ['Good afternoon. What do you charge for a first visit?']);
}
