import { MAX_MESSAGE_LENGTH } from '@expert-market/domain/chat';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { draftOf, editDraft, restoreDraft, useDraft } from '../../stores/chat/drafts';
import { showError } from '../../stores/feedback';
import { queueMessage } from '../../stores/outbox';
import { Fill, IconButton, InputBox, Labelled, Row } from '../ui';
import { AttachMenu } from './AttachMenu';
import { GrowingInput } from './GrowingInput';
import { useTypist } from './hooks/useTyping';
import { InquiryCard } from './InquiryCard';
import { PinSheet } from './PinSheet';
import { styles } from './styles/Composer.styles';
import { VoiceRecorder } from './VoiceRecorder';

export function Composer({ conversationId, partnerName, onQueued }) {
    const { t } = useTranslation();
    const { text, inquiry } = useDraft(conversationId);
    const [panel, setPanel] = useState(null);
    const typist = useTypist(conversationId);
    useEffect(() => void restoreDraft(conversationId), [conversationId]);

    const edit = (changes) => editDraft(conversationId, changes);
    const closePanel = () => setPanel(null);
    const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;

    async function send(contents) {
        await queueMessage({ conversationId, ...draftOf(conversationId).inquiry, ...contents });
        edit({ inquiry: null });
        onQueued();
    }

    function sendText() {
        const typed = draftOf(conversationId).text;
        if (!typed.trim()) return;
        edit({ text: '' });
        typist.stop();
        closePanel();
        send({ kind: 'text', body: typed.trim() }).catch((error) => {
            edit({ text: typed + draftOf(conversationId).text });
            showError(error);
        });
    }

    return (
        <View style={styles.composer}>
            {inquiry && (
                <Row>
                    <Fill>
                        <InquiryCard {...inquiry} isDraft />
                    </Fill>
                    <IconButton
                        icon="close"
                        label={t('chat.dropInquiry')}
                        onPress={() => edit({ inquiry: null })}
                    />
                </Row>
            )}
            {panel === 'menu' && <AttachMenu onSend={send} onChoose={setPanel} />}
            {panel === 'location' && (
                <PinSheet partnerName={partnerName} onSend={send} onClose={closePanel} />
            )}
            {panel === 'audio' ? (
                <VoiceRecorder onSend={send} onClose={closePanel} />
            ) : (
                <Labelled problem={isTooLong && `TOO_LONG:${MAX_MESSAGE_LENGTH}`}>
                    <Row style={styles.line}>
                        <IconButton
                            icon={panel === 'menu' ? 'close' : 'add'}
                            variant="filled"
                            label={t('chat.attach')}
                            aria-expanded={panel === 'menu'}
                            onPress={() => setPanel(panel === 'menu' ? null : 'menu')}
                        />
                        <InputBox
                            as={GrowingInput}
                            label={t('chat.write')}
                            placeholder={t('chat.write')}
                            value={text}
                            isInvalid={isTooLong}
                            style={styles.box}
                            onEnter={() => !isTooLong && sendText()}
                            onChangeText={(typed) => {
                                edit({ text: typed });
                                typist.keystroke();
                            }}
                        />
                        <IconButton
                            icon="send"
                            variant="primary"
                            label={t('chat.send')}
                            disabled={!text.trim() || isTooLong}
                            onPress={sendText}
                        />
                    </Row>
                </Labelled>
            )}
        </View>
    );
}
