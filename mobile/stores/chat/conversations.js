import { fetchUndelivered } from '../../api/chat';
import { listen } from '../../api/socket';
import { throttle } from '../../utils/throttle';
import { openOutbox } from '../outbox';
import { queryClient, refreshQueries } from '../queryClient';
import { closeDrafts } from './drafts';
import { closeThreads, reloadThread, syncThread, takeMessage, takeProgress } from './threads';

export const CONVERSATIONS = ['conversations'];
const LIST_REST_MS = 700;

export const knownConversationWith = (userId) =>
    queryClient
        .getQueryData(CONVERSATIONS)
        ?.pages.flatMap(({ items }) => items)
        .find(({ partner }) => partner.id === userId);

/** A fetch that is under way may predate the news, so it is waited for and made again. */
async function refetchList() {
    const list = { queryKey: CONVERSATIONS };
    if (queryClient.isFetching(list))
        await queryClient.refetchQueries(list, { cancelRefetch: false });
    await refreshQueries(CONVERSATIONS);
}

/** Runs the outbox, and takes in messages whether or not a conversation is open. */
export function followChats(userId) {
    const refreshList = throttle(refetchList, LIST_REST_MS);
    let isOpen = true;

    async function collectMissed() {
        let page;
        do {
            const { items, nextPage } = await fetchUndelivered(page);
            for (const { id } of items) if (isOpen) await syncThread(id);
            page = nextPage;
        } while (page && isOpen);
    }

    function take(message) {
        takeMessage(message);
        refreshList();
    }

    const stops = [
        openOutbox(userId, take),
        listen('connect', () => {
            refreshList();
            collectMissed().catch(() => {});
        }),
        listen('message:new', take),
        listen('message:delivered', ({ conversationId, seq }) =>
            takeProgress(conversationId, { deliveredSeq: seq }),
        ),
        listen('message:read', ({ conversationId, seq }) =>
            takeProgress(conversationId, { readSeq: seq }),
        ),
        listen('conversation:seen', refreshList),
        listen('conversation:changed', ({ conversationId }) => {
            reloadThread(conversationId);
            refreshList();
        }),
        refreshList.cancel,
        closeThreads,
        closeDrafts,
    ];
    return () => {
        isOpen = false;
        stops.forEach((stop) => stop());
    };
}
