import { create } from 'zustand';
import { fetchHistory, reportReceived } from '../../api/chat';
import {
    EMPTY_THREAD,
    withMessage,
    withNewest,
    withOlder,
    withProgress,
} from '../../utils/chat/thread';
import { throttle } from '../../utils/throttle';
import { cache } from '../cache';

const CACHED_MESSAGES = 60;
const SYNC_REST_MS = 100;
const SAVE_REST_MS = 500;

/** Conversations with their messages, by id. */
const useThreads = create(() => ({}));
export const useThread = (id) => useThreads((threads) => threads[id] ?? EMPTY_THREAD);

const keepers = new Map();

/** What fetches and saves one thread. Once the account has closed, its late answers are dropped. */
function createKeeper(id) {
    const key = `thread:${id}`;
    const current = () => useThreads.getState()[id] ?? EMPTY_THREAD;

    const save = throttle(() => {
        const { conversation, messages, hasOlder } = current();
        if (!conversation) return undefined;
        const copy = {
            conversation,
            messages: messages.slice(0, CACHED_MESSAGES),
            hasOlder: hasOlder || messages.length > CACHED_MESSAGES,
        };
        return cache.setItem(key, JSON.stringify(copy));
    }, SAVE_REST_MS);

    function update(edit) {
        if (keepers.get(id) !== keeper) return;
        useThreads.setState({ [id]: { ...current(), ...edit(current()) } });
        save();
    }

    const restored = cache
        .getItem(key)
        .then(
            (json) =>
                json &&
                update(({ messages }) =>
                    messages.reduce(withMessage, { ...EMPTY_THREAD, ...JSON.parse(json) }),
                ),
        )
        .catch(() => {});

    /** The newest page, and as many more as hold messages that no device of this person has had. */
    async function fetchNewest() {
        const newest = await fetchHistory(id);
        while (newest.nextPage && newest.items.at(-1).seq > newest.conversation.deliveredSeq + 1) {
            const { items, nextPage } = await fetchHistory(id, newest.items.at(-1).seq);
            Object.assign(newest, { items: [...newest.items, ...items], nextPage });
        }
        return newest;
    }

    async function catchUp() {
        await restored;
        try {
            const newest = await fetchNewest();
            update((thread) => ({ ...withNewest(thread, newest), error: null }));
            const { syncedSeq } = current();
            if (syncedSeq > newest.conversation.deliveredSeq) await reportReceived(id, syncedSeq);
        } catch (error) {
            update(() => ({ error }));
        }
    }

    const keeper = { current, update, save, sync: throttle(catchUp, SYNC_REST_MS) };
    return keeper;
}

function keeperOf(id) {
    if (!keepers.has(id)) keepers.set(id, createKeeper(id));
    return keepers.get(id);
}

export const syncThread = (id) => keeperOf(id).sync();

/** Fetches a thread again without trusting what is held, as after a message was hidden. */
export function reloadThread(id) {
    keeperOf(id).update(() => ({ syncedSeq: null }));
    return syncThread(id);
}

/** Takes a message from the socket. A gap before it is filled before anything is acknowledged. */
export function takeMessage(message) {
    const { conversationId, seq } = message;
    const { current, update, sync } = keeperOf(conversationId);
    const before = current().syncedSeq;
    update((thread) => withMessage(thread, message));
    const { syncedSeq } = current();
    if (syncedSeq === null || syncedSeq < seq) sync();
    else if (syncedSeq > before) reportReceived(conversationId, syncedSeq);
}

export function takeProgress(id, progress) {
    keepers.get(id)?.update((thread) => withProgress(thread, progress));
}

export async function loadOlder(id) {
    const { current, update } = keeperOf(id);
    const { messages, hasOlder, older } = current();
    if (!hasOlder || older?.isLoading) return;
    const before = messages.at(-1).seq;
    update(() => ({ older: { isLoading: true } }));
    try {
        const page = await fetchHistory(id, before);
        update((thread) => ({ ...withOlder(thread, page, before), older: null }));
    } catch (error) {
        update(() => ({ older: { error } }));
    }
}

export function closeThreads() {
    keepers.forEach(({ save, sync }) => [save, sync].forEach((work) => work.cancel()));
    keepers.clear();
    useThreads.setState({}, true);
}
