import { useEffect } from 'react';
import { fetchConversations } from '../../../api/chat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { CONVERSATIONS, followChats } from '../../../stores/chat/conversations';
import { useUser } from '../../../stores/session';
import { setTabBadge } from '../../../stores/tabBadges';

export const useConversations = (options) =>
    usePagedQuery(CONVERSATIONS, fetchConversations, options);

export function useChatService() {
    const { id } = useUser();
    const unreadCount = useConversations().data?.pages[0].unreadCount;
    useEffect(() => followChats(id), [id]);
    useEffect(() => setTabBadge('chats', unreadCount), [unreadCount]);
}
