import { isInquiry } from '@expert-market/domain/chat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { describeDay } from '../../utils/chat/words';
import { IconButton, Row, Text } from '../ui';
import { Attachment } from './Attachment';
import { Delivery } from './Delivery';
import { InquiryCard } from './InquiryCard';
import { MessageText } from './MessageText';
import { styles } from './styles/Bubble.styles';

/** A row from `rowsOf`. Only one's own messages have a state. */
export function Bubble({ message, canMessage, onReport }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { kind, body, state, createdAt, isErased } = message;
    const isOwn = state !== null;
    const ink = isOwn ? 'white' : 'heading';
    const isWide = kind !== 'text' || isInquiry(message);
    return (
        <View role="listitem" style={[styles.message, isOwn && styles.ownMessage]}>
            {message.startsDay && (
                <Text variant="tag" style={styles.day}>
                    {describeDay(createdAt, t, format)}
                </Text>
            )}
            <Row gap="xs" style={[styles.line, isOwn && styles.ownLine]}>
                <View
                    style={[
                        styles.bubble,
                        isOwn ? styles.own : styles.theirs,
                        isWide && styles.wide,
                    ]}
                >
                    {isInquiry(message) && <InquiryCard {...message} />}
                    {kind !== 'text' && <Attachment message={message} ink={ink} />}
                    {body ? <MessageText ink={ink}>{body}</MessageText> : null}
                    {isErased && <Text style={styles.words}>{t('chat.erased')}</Text>}
                </View>
                {!isOwn && onReport && (
                    <IconButton
                        icon="ellipsis-vertical"
                        color="edge"
                        label={t('chat.reportMessage')}
                        onPress={() => onReport(message.id)}
                    />
                )}
            </Row>
            {message.endsRun && <Delivery message={message} canMessage={canMessage} />}
        </View>
    );
}
