// A thread is one conversation's messages on the device, newest first. It has every message from
// its oldest up to `syncedSeq`, which is null until the server has been asked.
import { stateAt } from '@expert-market/domain/chat';
import dayjs from 'dayjs';

export const EMPTY_THREAD = {
    conversation: undefined,
    messages: [],
    syncedSeq: null,
    hasOlder: false,
    progress: { deliveredSeq: 0, readSeq: 0 },
    older: null,
    error: null,
};

/** Adds to the run of messages with no gap any that came early. */
function extendRun(thread) {
    if (thread.syncedSeq === null) return thread;
    const syncedSeq = thread.messages.reduceRight(
        (last, { seq }) => (seq === last + 1 ? seq : last),
        thread.syncedSeq,
    );
    return { ...thread, syncedSeq };
}

export function withMessage(thread, message) {
    const later = thread.messages.filter(({ seq }) => seq > message.seq);
    const earlier = thread.messages.filter(({ seq }) => seq < message.seq);
    return extendRun({ ...thread, messages: [...later, message, ...earlier] });
}

/** How far the partner has got. It never goes back, in whatever order the news arrives. */
export const withProgress = (thread, { deliveredSeq = 0, readSeq = 0 }) => ({
    ...thread,
    progress: {
        deliveredSeq: Math.max(thread.progress.deliveredSeq, deliveredSeq),
        readSeq: Math.max(thread.progress.readSeq, readSeq),
    },
});

/** The server's word replaces its range. Older messages stay only if no gap parts them from it. */
export function withNewest(thread, { items, nextPage, conversation }) {
    const top = Math.max(conversation.lastSeq, items[0]?.seq ?? 0);
    const bottom = nextPage ? items.at(-1).seq : 0;
    const joins = thread.syncedSeq !== null && thread.syncedSeq >= bottom - 1;
    const later = thread.messages.filter(({ seq }) => seq > top);
    const earlier = joins ? thread.messages.filter(({ seq }) => seq < bottom) : [];
    return extendRun({
        ...withProgress(thread, conversation.partner),
        conversation,
        messages: [...later, ...items, ...earlier],
        syncedSeq: top,
        hasOlder: earlier.length > 0 ? thread.hasOlder : nextPage !== null,
    });
}

export function withOlder(thread, { items, nextPage }, before) {
    if (thread.messages.at(-1)?.seq !== before) return thread;
    return { ...thread, messages: [...thread.messages, ...items], hasOlder: nextPage !== null };
}

/** Messages of one person, one minute and one state share a line of time and ticks. */
const sharesLineWith = (row, newer) =>
    !row.entry &&
    row.state === newer?.state &&
    dayjs(row.createdAt).isSame(newer.createdAt, 'minute');

/** What the screen lists, newest first: unsent entries, then messages, with their ticks and days. */
export function rowsOf(thread, entries, userId) {
    const { progress } = withProgress(thread, thread.conversation.partner);
    const stored = thread.messages.map((message) => ({
        ...message,
        key: message.senderId + message.clientId,
        state: message.senderId === userId ? stateAt(message.seq, progress) : null,
    }));
    const storedKeys = new Set(stored.map(({ key }) => key));
    const unsent = entries
        .filter(({ draft }) => draft.conversationId === thread.conversation.id)
        .map((entry) => ({
            ...entry.draft,
            entry,
            key: userId + entry.draft.clientId,
            contextTitle: entry.contextTitle,
            createdAt: entry.createdAt,
            state: entry.failure ? 'failed' : 'pending',
        }))
        .filter(({ key }) => !storedKeys.has(key));
    return [...unsent.reverse(), ...stored].map((row, index, rows) => ({
        ...row,
        endsRun: !sharesLineWith(row, rows[index - 1]),
        startsDay:
            !rows[index + 1] || !dayjs(row.createdAt).isSame(rows[index + 1].createdAt, 'day'),
    }));
}
