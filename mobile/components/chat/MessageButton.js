import { isInquiry } from '@expert-market/domain/chat';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { startConversation } from '../../api/chat';
import { useAction } from '../../hooks/useAction';
import { knownConversationWith } from '../../stores/chat/conversations';
import { editDraft, restoreDraft } from '../../stores/chat/drafts';
import { useUser } from '../../stores/session';
import { Button } from '../ui';

async function openConversation(userId, context) {
    const { id, contextTitle } = await startConversation({ userId, ...context }).catch((error) => {
        const known = error.code === 'OFFLINE' && knownConversationWith(userId);
        if (!known) throw error;
        return known;
    });
    await restoreDraft(id);
    editDraft(id, { inquiry: isInquiry(context) ? { ...context, contextTitle } : null });
    router.push(`/conversations/${id}`);
}

/** Opens the conversation with a person. From a job or an item, the next message names it. */
export function MessageButton({ userId, contextType, contextId, label, ...props }) {
    const { t } = useTranslation();
    const user = useUser();
    const [open, isOpening] = useAction(() => openConversation(userId, { contextType, contextId }));
    if (userId === user.id) return null;
    return (
        <Button
            icon="chatbubble"
            label={label ?? t('chat.message')}
            isBusy={isOpening}
            onPress={() => open()}
            {...props}
        />
    );
}
