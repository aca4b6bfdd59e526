import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showError } from '../../stores/feedback';
import { clockOf } from '../../utils/chat/words';
import { Fill, Icon, IconButton, Row, Text } from '../ui';
import { MAX_RECORDING_MS, useRecording } from './hooks/useRecording';

export function VoiceRecorder({ onSend, onClose }) {
    const { t } = useTranslation();
    const { elapsedMs, hasStopped, finish } = useRecording((error) => {
        showError(error);
        onClose();
    });
    const [send, isSending] = useAction(
        async () => onSend({ kind: 'audio', file: await finish() }),
        onClose,
    );
    return (
        <Row gap="md">
            <IconButton
                icon="trash-outline"
                variant="filled"
                label={t('actions.cancel')}
                onPress={onClose}
            />
            <Icon name={hasStopped ? 'mic-off' : 'mic'} color={hasStopped ? 'muted' : 'danger'} />
            <Fill>
                <Text variant="caption" role="status">
                    {hasStopped ? t('chat.audio.stopped') : t('chat.audio.recording')}
                </Text>
                <Text variant="figure">{`${clockOf(elapsedMs)} / ${clockOf(MAX_RECORDING_MS)}`}</Text>
            </Fill>
            <IconButton
                icon="send"
                variant="primary"
                label={t('chat.send')}
                disabled={elapsedMs === 0 || isSending}
                onPress={() => send()}
            />
        </Row>
    );
}
