import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StatusRow } from '../statuses';
import { PagedList, TabScreen } from '../ui';
import { ConversationRow } from './ConversationRow';
import { useConversations } from './hooks/useChatService';

export function ChatsScreen() {
    const { t } = useTranslation();
    return (
        <TabScreen title={t('tabs.chats')}>
            <PagedList
                query={useConversations()}
                header={<StatusRow />}
                renderItem={(conversation) => <ConversationRow conversation={conversation} />}
                empty={{
                    icon: 'chatbubbles',
                    title: t('chat.empty.title'),
                    hint: t('chat.empty.hint'),
                    action: { label: t('actions.toMap'), onPress: () => router.navigate('/') },
                }}
            />
        </TabScreen>
    );
}
