import { isInquiry } from '@expert-market/domain/chat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { confirm } from '../../stores/feedback';
import { discardMessage, retryMessage, useOutbox } from '../../stores/outbox';
import { describeDay } from '../../utils/chat/words';
import { describeError } from '../../utils/describeError';
import { Button, Icon, IconButton, Row, Text } from '../ui';
import { Attachment } from './Attachment';
import { InquiryCard } from './InquiryCard';
import { styles } from './styles/Bubble.styles';

const TICKS = {
    pending: { icon: 'time-outline', ink: 'body' },
    sent: { icon: 'checkmark', ink: 'body' },
    delivered: { icon: 'checkmark-done', ink: 'body' },
    read: { icon: 'checkmark-done', ink: 'primary' },
    failed: { icon: 'alert-circle', ink: 'dangerInk' },
};

function Ticks({ state, clientId }) {
    const { t } = useTranslation();
    const share = useOutbox(({ progress }) => progress[clientId]);
    const { icon, ink } = TICKS[state];
    return (
        <>
            <Icon name={icon} size={15} color={ink} />
            <Text variant="caption" color={ink}>
                {share === undefined
                    ? t(`chat.states.${state}`)
                    : t('chat.uploading', { percent: Math.round(share * 100) })}
            </Text>
        </>
    );
}

function Failure({ entry }) {
    const { t } = useTranslation();
    const [retry] = useAction(retryMessage);
    const [discard] = useAction(async () => {
        const question = {
            title: t('chat.discardTitle'),
            message: t('chat.discardMessage'),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        };
        if (await confirm(question)) await discardMessage(entry);
    });
    return (
        <>
            <Text variant="caption" color="dangerInk" role="alert">
                {describeError(entry.failure)}
            </Text>
            <Row>
                <IconButton
                    icon="trash-outline"
                    label={t('actions.delete')}
                    onPress={() => discard()}
                />
                <Button
                    variant="dangerTinted"
                    icon="refresh"
                    label={t('actions.retry')}
                    onPress={() => retry(entry)}
                />
            </Row>
        </>
    );
}

/** A row from `rowsOf`. Only one's own messages have a state. */
export function Bubble({ message, onReport }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { kind, body, state, createdAt, isErased, entry } = message;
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
                    {body ? (
                        <Text selectable color={ink} style={styles.words}>
                            {body}
                        </Text>
                    ) : null}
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
            <Row gap="xs">
                <Text variant="caption" color="body">
                    {format.time(createdAt)}
                </Text>
                {isOwn && <Ticks state={state} clientId={message.clientId} />}
            </Row>
            {entry?.failure && <Failure entry={entry} />}
        </View>
    );
}
