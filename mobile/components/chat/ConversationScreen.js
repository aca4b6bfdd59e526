import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameOf } from '../../utils/chat/words';
import { ReportButton } from '../safety/ReportButton';
import { Avatar, Content, Fill, Loaded, Screen, Text, Touchable, isGone } from '../ui';
import { useOpenThread } from './hooks/useOpenThread';
import { useIsPartnerTyping } from './hooks/useTyping';
import { styles } from './styles/Conversation.styles';
import { Thread } from './Thread';

function Partner({ conversation: { id, partner, canMessage } }) {
    const { t } = useTranslation();
    const isTyping = useIsPartnerTyping(id);
    const name = nameOf(partner, t);
    const face = (
        <>
            <Avatar size={36} name={partner.isDeleted ? null : name} url={partner.thumbnailUrl} />
            <Fill>
                <Text variant="heading" numberOfLines={1}>
                    {name}
                </Text>
                {isTyping && (
                    <Text variant="caption" color="primary" aria-live="polite">
                        {t('chat.typing')}
                    </Text>
                )}
            </Fill>
        </>
    );
    if (!canMessage) return <View style={styles.partner}>{face}</View>;
    return (
        <>
            <Touchable
                label={t('chat.viewProfile', { name })}
                style={styles.partner}
                onPress={() => router.push(`/profiles/${partner.id}`)}
            >
                {face}
            </Touchable>
            <ReportButton
                targetType="profile"
                targetId={partner.id}
                ownerId={partner.id}
                ownerName={name}
            />
        </>
    );
}

export function ConversationScreen() {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams();
    const insets = useSafeAreaInsets();
    const { thread, query } = useOpenThread(id);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.page}
        >
            <Screen
                title={t('tabs.chats')}
                heading={query.data && <Partner conversation={query.data} />}
            >
                {query.data && !isGone(query.error) ? (
                    <Thread key={id} thread={thread} conversation={query.data} />
                ) : (
                    <Content>
                        <Loaded query={query} />
                    </Content>
                )}
            </Screen>
        </KeyboardAvoidingView>
    );
}
