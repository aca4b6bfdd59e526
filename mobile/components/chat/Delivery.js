import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { confirm } from '../../stores/feedback';
import { discardMessage, retryMessage, useOutbox } from '../../stores/outbox';
import { describeError } from '../../utils/describeError';
import { Button, Icon, IconButton, Row, Text } from '../ui';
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

function Failure({ entry, canMessage }) {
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
            {canMessage && (
                <Text variant="caption" color="dangerInk" role="alert" style={styles.reason}>
                    {describeError(entry.failure)}
                </Text>
            )}
            <Row>
                <IconButton
                    icon="trash-outline"
                    label={t('actions.delete')}
                    onPress={() => discard()}
                />
                {canMessage && (
                    <Button
                        variant="dangerTinted"
                        icon="refresh"
                        label={t('actions.retry')}
                        onPress={() => retry(entry)}
                    />
                )}
            </Row>
        </>
    );
}

/** What is under a message: its time and, if it is one's own, how far it has got. */
export function Delivery({ message: { createdAt, state, clientId, entry }, canMessage }) {
    const { t } = useTranslation();
    const format = useFormat();
    const [cancel] = useAction(discardMessage);
    // Once its file is up, a message may already be with the server.
    const canCancel = state === 'pending' && entry.file && !entry.draft.mediaId;
    return (
        <>
            <Row gap="xs" style={styles.delivery}>
                <Text variant="caption" color="body">
                    {format.time(createdAt)}
                </Text>
                {state && <Ticks state={state} clientId={clientId} />}
                {canCancel && (
                    <IconButton
                        icon="close-circle"
                        label={t('chat.cancelSending')}
                        onPress={() => cancel(entry)}
                    />
                )}
            </Row>
            {state === 'failed' && <Failure entry={entry} canMessage={canMessage} />}
        </>
    );
}
