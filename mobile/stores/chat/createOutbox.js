import { Refusal } from '@expert-market/domain/errors';
import { sendMessage } from '../../api/chat';
import { isPassing } from '../../api/http';
import { listen, socket } from '../../api/socket';

// The format's version is in the key, so no release overwrites a queue that it cannot read.
const KEY = 'outbox-v1';
// Android cannot read back an entry of more than 2 MB.
const MAX_CHARACTERS = 600_000;
const FIRST_RETRY_MS = 250;
const LAST_RETRY_MS = 15_000;
const UPLOAD_ATTEMPTS = 3;

// Shared, because an outbox that has closed may still be finishing a write.
let turn = Promise.resolve();

const mayPass = (error) => isPassing(error) || error.code === 'UNAUTHORIZED';

/**
 * Unsent messages of one account. An entry is `{ draft, createdAt, file?, uploadKey?, failure? }`,
 * and leaves only once the server has acknowledged it. Each conversation sends one at a time.
 */
export function createOutbox({ storage, upload, discard, onChange, onSent }) {
    const lanes = new Map();
    let isOpen = true;

    // Storage is read each time, since another browser tab may have added to it.
    function change(edit) {
        const done = turn.then(async () => {
            const stored = (await storage.getItem(KEY)) ?? '[]';
            const entries = edit(JSON.parse(stored));
            const json = JSON.stringify(entries);
            if (json !== stored) await storage.setItem(KEY, json);
            if (isOpen) onChange(entries);
            return entries;
        });
        turn = done.catch(() => {});
        return done;
    }

    const read = () => change((entries) => entries);
    const isSame = (one, other) => one.draft.clientId === other.draft.clientId;
    const amend = (entry, fields) =>
        change((entries) => entries.map((it) => (isSame(it, entry) ? { ...it, ...fields } : it)));

    async function remove(entry) {
        await change((entries) => entries.filter((it) => !isSame(it, entry)));
        if (entry.file) await discard(entry.file);
    }

    async function advance(entry, lane) {
        const needsUpload = entry.file && !entry.draft.mediaId;
        let answer;
        try {
            answer = await (needsUpload ? upload(entry) : sendMessage(entry.draft));
        } catch (error) {
            // An upload that keeps failing on a live link must not hold up later messages for ever.
            const isStuck = needsUpload && socket.connected && lane.failures + 1 >= UPLOAD_ATTEMPTS;
            if (mayPass(error) && !isStuck) throw error;
            return amend(entry, { failure: { code: error.code, fields: error.fields } });
        }
        if (needsUpload) return amend(entry, { draft: { ...entry.draft, mediaId: answer.id } });
        if (isOpen) onSent(answer);
        return remove(entry);
    }

    async function drain(conversationId) {
        if (!lanes.has(conversationId)) lanes.set(conversationId, { failures: 0 });
        const lane = lanes.get(conversationId);
        lane.isOwed = true;
        if (lane.isBusy) return;
        lane.isBusy = true;
        clearTimeout(lane.retry);
        const isNext = ({ draft, failure }) => draft.conversationId === conversationId && !failure;
        try {
            while (isOpen && socket.connected && lane.isOwed) {
                lane.isOwed = false;
                const entry = (await read()).find(isNext);
                if (!entry) continue;
                await advance(entry, lane);
                Object.assign(lane, { failures: 0, isOwed: true });
            }
        } catch {
            const wait = Math.min(FIRST_RETRY_MS * 2 ** lane.failures++, LAST_RETRY_MS);
            if (isOpen) lane.retry = setTimeout(drain, wait, conversationId);
        } finally {
            lane.isBusy = false;
        }
    }

    async function flush() {
        const entries = await read();
        lanes.forEach((lane) => (lane.failures = 0));
        new Set(entries.map(({ draft }) => draft.conversationId)).forEach((id) => drain(id));
        return entries;
    }

    const stopListening = listen('connect', flush);

    return {
        /** The entries that were waiting when it opened. */
        opened: flush(),
        /** Resolves once the entry is stored. If it throws, nothing was queued. */
        async add(entry) {
            await change((entries) => {
                const longer = [...entries, { createdAt: new Date().toISOString(), ...entry }];
                if (JSON.stringify(longer).length > MAX_CHARACTERS)
                    throw new Refusal('OUTBOX_FULL');
                return longer;
            });
            drain(entry.draft.conversationId);
        },
        async retry(entry, fields) {
            await amend(entry, { ...fields, failure: undefined });
            drain(entry.draft.conversationId);
        },
        remove,
        close() {
            isOpen = false;
            stopListening();
            lanes.forEach((lane) => clearTimeout(lane.retry));
        },
    };
}
