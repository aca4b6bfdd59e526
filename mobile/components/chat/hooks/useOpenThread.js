import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { reportRead } from '../../../api/chat';
import { useSilencedConversation } from '../../../hooks/useSilencedConversation';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { syncThread, useThread } from '../../../stores/chat/threads';
import { useConversations } from './useChatService';

function watchAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** A thread that is kept up to date, and marked as read while the person can see it. */
export function useOpenThread(id) {
    const thread = useThread(id);
    const isFocused = useIsFocused();
    const isAway = useSyncExternalStore(
        watchAppState,
        () => AppState.currentState === 'background',
    );
    useSilencedConversation(id);

    // As a query, it is fetched again with all the others, such as after a block.
    const { refetch } = useQuery({
        queryKey: ['thread', id],
        queryFn: () => syncThread(id).then(() => null),
        staleTime: 0,
        meta: { isTransient: true },
    });
    useSocketEvent('connect', () => syncThread(id));

    const { conversation, syncedSeq } = thread;
    useEffect(() => {
        if (isFocused && !isAway && syncedSeq > conversation?.readSeq) reportRead(id, syncedSeq);
    }, [id, isFocused, isAway, conversation, syncedSeq]);

    // The list's copy is enough to write in a conversation whose history has not loaded.
    const listed = useConversations({ refetchOnMount: false }).items.find((each) => each.id === id);
    return { thread, query: { data: conversation ?? listed, error: thread.error, refetch } };
}
