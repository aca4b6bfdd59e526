import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { startConversation } from '../../api/chat';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../stores/session';
import { Button } from '../ui';

/** Opens the conversation with a person. From a job or an item, the next message names it. */
export function MessageButton({ userId, contextType, contextId, label, ...props }) {
    const { t } = useTranslation();
    const user = useUser();
    const [open, isOpening] = useAction(
        () => startConversation({ userId, contextType, contextId }),
        ({ id }) => router.push(`/conversations/${id}`),
    );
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
