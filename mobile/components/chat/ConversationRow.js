import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useOutbox } from '../../stores/outbox';
import { describeDay, nameOf } from '../../utils/chat/words';
import { Avatar, Card, CountBadge, Fill, Row, Text } from '../ui';
import { styles } from './styles/Conversation.styles';

function previewOf({ lastMessage, partner }, unsent, t) {
    const wordsOf = ({ kind, body }) => body || t(`chat.kinds.${kind}`);
    if (unsent)
        return `${t(`chat.states.${unsent.failure ? 'failed' : 'pending'}`)} · ${wordsOf(unsent.draft)}`;
    if (!lastMessage) return t('chat.noMessages');
    if (lastMessage.isErased) return t('chat.erased');
    const text = wordsOf(lastMessage);
    return lastMessage.senderId === partner.id ? text : t('chat.fromYou', { text });
}

export function ConversationRow({ conversation }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { id, partner, unreadCount, lastMessageAt: at } = conversation;
    const unsent = useOutbox(({ entries }) =>
        entries.filter(({ draft }) => draft.conversationId === id).at(-1),
    );
    const name = nameOf(partner, t);
    const preview = previewOf(conversation, unsent, t);
    const isUnread = unreadCount > 0;
    const unread = isUnread && t('chat.unread', { count: unreadCount });
    const when = at && (dayjs().isSame(at, 'day') ? format.time(at) : describeDay(at, t, format));
    return (
        <Card
            label={[name, unread, preview, when].filter(Boolean).join(', ')}
            style={[styles.conversation, isUnread && styles.unread]}
            onPress={() => router.push(`/conversations/${id}`)}
        >
            <Avatar
                name={partner.isDeleted ? null : name}
                url={partner.thumbnailUrl}
                style={isUnread && styles.unreadAvatar}
            />
            <Fill>
                <Row>
                    <Fill>
                        <Text variant="label" numberOfLines={1}>
                            {name}
                        </Text>
                    </Fill>
                    <Text variant="caption" color="body">
                        {when}
                    </Text>
                </Row>
                <Row>
                    <Fill>
                        <Text
                            numberOfLines={1}
                            color={unsent?.failure ? 'dangerInk' : isUnread && 'heading'}
                        >
                            {preview}
                        </Text>
                    </Fill>
                    <CountBadge count={unreadCount} />
                </Row>
            </Fill>
        </Card>
    );
}
