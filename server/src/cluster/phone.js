import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { applyPinUpdate } from '@expert-market/domain/mapAnswer';
import { io } from 'socket.io-client';
import { startChat } from '../testing/chat.js';
import { NAIROBI, createClient, eventually } from '../testing/client.js';
import { readAllPages } from '../testing/listings.js';
import { openLink } from './link.js';

export const VIEW = { bbox: '36.7,-1.4,36.9,-1.2', zoom: '15' };

const RETRY_MS = 100;
const PATIENCE_MS = 90_000;

export const patiently = (check) => eventually(check, Date.now() + PATIENCE_MS);

const byId = (a, b) => a.id.localeCompare(b.id);
const markersOf = ({ total, pins, clusters }) => [total, [...pins, ...clusters].sort(byId)];

/**
 * A person's app, behind a load balancer that prefers the first of `machines`. It keeps a map and
 * one chat current as the API's pages describe, and fetches only when its socket connects.
 */
async function openPhone(cluster, machines, person, conversationId) {
    const balancer = await openLink(() => machines.map(({ port }) => port));
    const address = `http://127.0.0.1:${balancer.port}`;
    const api = createClient(address, person.accessToken);
    const socket = io(address, {
        auth: { token: person.accessToken },
        transports: ['websocket'],
        reconnectionDelay: RETRY_MS,
        reconnectionDelayMax: 5 * RETRY_MS,
        forceNew: true,
    });
    const historyPath = `/conversations/${conversationId}/messages`;
    const bodyBySeq = new Map();
    const phone = { ...person, ...api, connections: 0, partnerHasReceived: 0, refusals: new Set() };
    let map;
    let isOpen = true;
    cluster.onEnd(() => {
        isOpen = false;
        socket.close();
        balancer.close();
    });

    async function ask(name, payload) {
        if (!socket.connected) throw new Error('Not connected');
        const answer = await socket.timeout(PATIENCE_MS).emitWithAck(name, payload);
        if (answer.code) throw Object.assign(new Error(answer.code), { answer });
        return answer;
    }

    // Codes are kept, so that a test can tell a clear refusal from a fault.
    function noteFailure(error) {
        if (error.answer || error.status) phone.refusals.add((error.answer ?? error).code);
    }

    function notePartner({ seq }) {
        phone.partnerHasReceived = Math.max(phone.partnerHasReceived, seq);
    }

    function take(messages) {
        messages.forEach(({ seq, body }) => bodyBySeq.set(seq, body));
        let seq = 0;
        while (bodyBySeq.has(seq + 1)) seq++;
        if (seq > 0) ask('message:received', { conversationId, seq }).catch(noteFailure);
    }

    async function catchUp() {
        take(await readAllPages(api, historyPath, { after: 0 }));
        notePartner({ seq: (await api.get(historyPath)).conversation.partner.deliveredSeq });
    }

    socket.on('connect', () => {
        phone.connections++;
        // A callback, since an update may follow the answer before a promise could resolve.
        socket.emit('map:watch', VIEW, (answer) => (map = answer));
        phone.caughtUp = catchUp().catch(noteFailure);
    });
    socket.on('connect_error', ({ data }) => {
        if (data) phone.refusals.add(data.code);
        if (!socket.active) setTimeout(() => isOpen && socket.connect(), RETRY_MS);
    });
    socket.on('pin:update', (update) => (map = applyPinUpdate(map, update)));
    socket.on('message:new', (message) => take([message]));
    socket.on('message:delivered', notePartner);
    await patiently(() => assert.ok(map));
    await phone.caughtUp;

    return Object.assign(phone, {
        ask,
        draft: (body) => ({ conversationId, clientId: randomUUID(), kind: 'text', body }),
        chat: () => [...bodyBySeq].sort(([a], [b]) => a - b).map(([, body]) => body),
        storedChat: async () =>
            (await readAllPages(api, historyPath, { after: 0 })).map(({ body }) => body),
        /** Repeats a write until it is acknowledged, as the outbox does. */
        async persist(write) {
            while (isOpen) {
                const isDone = await write().then(() => true, noteFailure);
                if (isDone) return;
                await sleep(RETRY_MS);
            }
        },
        say(body) {
            const draft = phone.draft(body);
            return phone.persist(async () => take([await ask('message:send', draft)]));
        },
        async assertMapIsCurrent() {
            for (const machine of machines) {
                const fresh = await machine.as(person).get('/experts', VIEW);
                assert.deepEqual(markersOf(map), markersOf(fresh));
            }
            return map;
        },
    });
}

/** Two experts in one chat, Amina on server `a` and Baraka on server `b`. */
export async function openPhones(cluster) {
    const { a, b } = cluster;
    const amina = await a.signUp({ name: 'Amina', at: NAIROBI, expertMode: true });
    const baraka = await b.signUp({ name: 'Baraka', at: NAIROBI, expertMode: true });
    const { id } = await startChat(amina, baraka);
    await startChat(baraka, amina);
    return {
        amina: await openPhone(cluster, [a, b], amina, id),
        baraka: await openPhone(cluster, [b, a], baraka, id),
    };
}
