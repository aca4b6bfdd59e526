import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ask, say, startChat } from '../src/testing/chat.js';
import { liveFully } from '../src/testing/fullLife.js';
import { PLACE_IDS, applyTo, postItem, postJob } from '../src/testing/listings.js';
import { fixture, upload, uploadAudio, uploadVideo } from '../src/testing/media.js';
import { NAIROBI } from '../src/testing/server.js';
import { operate } from '../src/testing/serverProcess.js';
import { requestVerification } from '../src/testing/verificationRequests.js';

export const RATES = { date: '2027-01-04', perUsd: { KES: 131.25 } };

const PROFILE = {
    categories: ['trades', 'farming'],
    yearsExperience: 8,
    priceMin: 1500.5,
    priceMax: 4000,
    currency: 'KES',
};

export async function runCommand({ env }, ...args) {
    const { exitCode, output } = await operate(env, ...args);
    assert.equal(exitCode, 0, output);
    return output;
}

async function setUpServer(server) {
    const rates = path.join(server.env.DATA_DIR, 'rates.json');
    await writeFile(rates, JSON.stringify(RATES));
    await runCommand(server, 'rates', 'import', rates);
    await rm(rates);
    await runCommand(server, 'category', 'add', 'farming', '--en', 'Farming', '--sw', 'Kilimo');
    const moderator = await server.signUp({ name: 'Sample moderator' });
    await moderator.put('/me/location', { mode: 'manual', placeId: PLACE_IDS.paris });
    await runCommand(server, 'moderator', 'add', moderator.email);
    await server.ctx.changes.catchUp();
    return moderator;
}

async function chatInEveryKind(client, conversation) {
    const socket = await client.connect();
    const send = (contents) => say(socket, conversation, contents);
    await ask(socket, 'conversation:read', { conversationId: conversation.id, seq: 2 });
    await ask(socket, 'message:received', { conversationId: conversation.id, seq: 3 });
    await send({ kind: 'video', mediaId: (await uploadVideo(client)).id });
    await send({ kind: 'audio', mediaId: (await uploadAudio(client)).id });
    await send({
        kind: 'audio',
        mediaId: (await upload(client, 'chat', fixture('voice.webm'))).id,
    });
    await send({ kind: 'location', ...NAIROBI });
    return send('Asante, à demain 🙂\n"8 h"');
}

async function moderate({ moderator, expert, client, blocker }, message) {
    const decide = async (person, decision) => {
        const { id } = await requestVerification(person);
        await moderator.patch(`/moderation/verification-requests/${id}`, decision);
    };
    await decide(expert, { state: 'approved' });
    await decide(client, { state: 'rejected', reason: 'The sample is unreadable.' });
    await requestVerification(client);

    const report = (targetType, { id }) =>
        expert.post('/reports', { targetType, targetId: id, reason: 'spam' });
    const { id } = await report('item', await postItem(blocker));
    await moderator.post(`/moderation/reports/${id}/decisions`, { action: 'hide' });
    await report('message', message);
}

/** Gives sample people a row in every table, through the API and the operator's commands. */
export async function liveSampleLives(server) {
    const moderator = await setUpServer(server);
    const signUp = (role, north, fields) =>
        server.signUp({
            name: `Sample ${role}`,
            at: { ...NAIROBI, lat: NAIROBI.lat + north },
            ...fields,
        });
    const expert = await signUp('expert', 0.0131, { profile: PROFILE });
    const client = await signUp('client', 0);
    const blocker = await signUp('shop', -0.0214, {
        profile: { exactPin: true },
        expertMode: true,
    });
    const people = { expert, client, blocker, moderator };

    const life = await liveFully(expert, client, 'sample');
    await client.patch('/me', { language: 'sw' });
    await client.put('/me/notification-settings', { muted: ['status_view'] });
    await moderate(people, await chatInEveryKind(client, life.conversation));
    const deadline = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
    const job = await postJob(expert, { category: 'farming', payMin: 900, deadline });

    const leaver = await signUp('leaver', 0.03);
    await applyTo(leaver, job);
    await say(await leaver.connect(), await startChat(leaver, expert), 'Goodbye');
    await leaver.delete('/me');

    await say(await client.connect(), await startChat(client, blocker), 'Are you open?');
    await blocker.put(`/blocks/${client.id}`);
    await runCommand(server, 'reset-code', blocker.email);
    return people;
}
