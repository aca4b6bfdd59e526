// The app's own outbox, socket and sign-in code against a server process. FAULT_SEED picks the faults.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldTurn } from 'node:timers/promises';
import { PASSWORD, eventually, signUpAt } from '../../testing/client.js';
import { createDataStore } from '../../testing/dataStore.js';
import { readAllPages } from '../../testing/listings.js';
import { loadApp } from '../../testing/phoneApp.js';
import { spawnServer } from '../../testing/serverProcess.js';
import { createRandom } from '../samples/index.js';

const MESSAGES = 1000;
const BURST = 50;
const KILLS = 3;
const PATIENCE_MS = 120_000;

function createStorage() {
    const values = new Map();
    return {
        getItem: (key) => yieldTurn(values.get(key) ?? null),
        setItem: (key, value) => yieldTurn().then(() => values.set(key, value)),
    };
}

/** Each message draws its fault beforehand, so a seed gives the same plan at any speed. */
function planMessages(random, conversations) {
    const kills = random.some([...Array(MESSAGES).keys()], KILLS);
    return Array.from({ length: MESSAGES }, (_, index) => ({
        fault: kills.includes(index)
            ? 'kill'
            : random.chance(0.08) &&
              random.pick(['dropBefore', 'dropAfter', 'loseAcknowledgement', 'reopenApp']),
        draft: {
            conversationId: random.pick(conversations).id,
            clientId: random.uuid(),
            kind: 'text',
            body: `Message ${index}`,
        },
    }));
}

test('1,000 messages arrive once and in order through drops, lost acknowledgements, expiry and kills', async (t) => {
    const seed = process.env.FAULT_SEED ?? '1';
    const store = await createDataStore();
    let server = await spawnServer(store.settings);
    let restarting = Promise.resolve();
    const restart = (signal, settings) =>
        (restarting = restarting.then(async () => {
            await server.stop(signal);
            server = await spawnServer({ ...store.settings, ...settings, PORT: server.port });
        }));
    const app = await loadApp(server.address);
    let outbox;
    t.after(async () => {
        outbox?.close();
        app.closeSocket();
        await restarting;
        await server.stop('SIGKILL');
        await store.remove();
    });

    const [sender, ...partners] = await Promise.all([1, 2, 3].map(() => signUpAt(server.address)));
    const conversations = await Promise.all(
        partners.map(({ id }) => sender.post('/conversations', { userId: id })),
    );
    const plan = planMessages(createRandom(seed), conversations);
    const shortTokens = { ACCESS_TOKEN_SECONDS: '2' };
    await restart('SIGTERM', shortTokens);
    await app.logIn({ email: sender.email, password: PASSWORD });

    const storage = createStorage();
    const seen = { expiry: 0 };
    let waiting = [];
    function openApp() {
        outbox?.close();
        outbox = app.createOutbox({
            storage,
            onChange: (entries) => (waiting = entries),
            onSent() {},
        });
    }

    const faults = new Map(plan.map(({ draft, fault }) => [draft.clientId, fault]));
    const emit = app.socket.emitWithAck.bind(app.socket);
    app.socket.emitWithAck = async (name, draft) => {
        const fault = faults.get(draft.clientId);
        faults.delete(draft.clientId);
        if (fault) seen[fault] = (seen[fault] ?? 0) + 1;
        if (fault === 'dropBefore') app.dropLink();
        const answering = emit(name, draft);
        if (fault === 'dropAfter') app.dropLink();
        if (fault === 'kill') restart('SIGKILL', shortTokens);
        if (fault === 'reopenApp') openApp();
        const answer = await answering;
        if (fault === 'loseAcknowledgement') throw new Error('operation has timed out');
        return answer;
    };
    app.socket.io.reconnectionDelay(20).reconnectionDelayMax(200);
    app.listen('connect_error', ({ data }) => data?.code === 'UNAUTHORIZED' && seen.expiry++);
    openApp();
    app.openSocket();

    const untilAtMost = (count) =>
        eventually(
            () => assert.ok(waiting.length <= count, `${waiting.length} wait; seed ${seed}`),
            Date.now() + PATIENCE_MS,
        );
    for (const [index, { draft }] of plan.entries()) {
        await outbox.add({ draft });
        if (index % BURST === 0) await untilAtMost(BURST);
    }
    await untilAtMost(0);
    await restarting;

    for (const [index, { id }] of conversations.entries()) {
        const stored = await readAllPages(partners[index], `/conversations/${id}/messages`, {
            after: 0,
        });
        const sent = plan.filter(({ draft }) => draft.conversationId === id);
        assert.deepEqual(
            stored.map(({ seq, body }) => [seq, body]),
            sent.map(({ draft }, position) => [position + 1, draft.body]),
        );
    }
    t.diagnostic(`seed ${seed}: ${JSON.stringify(seen)}`);
    assert.equal(seen.kill, KILLS);
    assert.ok(seen.expiry > 0);
});
