import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const silenced = new Set();

export const isSilenced = ({ type, targetId }) => type === 'message' && silenced.has(targetId);

/** No banner announces a conversation's messages while the calling screen is in front. */
export function useSilencedConversation(conversationId) {
    useFocusEffect(
        useCallback(() => {
            silenced.add(conversationId);
            return () => silenced.delete(conversationId);
        }, [conversationId]),
    );
}
