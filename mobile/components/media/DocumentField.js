import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploads } from '../../hooks/useUploads';
import { pickDocument } from '../../services/media';
import { useField } from '../form';
import { Fill, Icon, IconButton, Labelled, Row, Text, Touchable } from '../ui';
import { styles } from './styles/DocumentField.styles';
import { UploadRows } from './UploadRows';

/** Holds the id of one uploaded document, or null, in a form from `useSaveForm`. */
export function DocumentField({ form, name, label, purpose }) {
    const { t } = useTranslation();
    const { onChange, problem } = useField(form, name);
    const [fileName, setFileName] = useState(null);

    function choose(upload) {
        setFileName(upload?.fileName ?? null);
        onChange(upload?.id ?? null);
    }

    const sending = useUploads({ purpose, onUploaded: choose, onBusyChange: form.setUploading });
    return (
        <Labelled label={label} hint={t('media.documentHint')} problem={problem}>
            <UploadRows sending={sending} />
            {fileName ? (
                <Row style={styles.chosen}>
                    <Icon name="document-text" color="primary" />
                    <Fill>
                        <Text variant="label" numberOfLines={2}>
                            {fileName}
                        </Text>
                    </Fill>
                    <IconButton
                        icon="close"
                        label={t('actions.remove', { name: fileName })}
                        onPress={() => choose(null)}
                    />
                </Row>
            ) : null}
            {!fileName && sending.uploads.length === 0 && (
                <Touchable
                    label={t('media.chooseDocument')}
                    style={styles.tile}
                    onPress={() => sending.sendPicked(pickDocument())}
                >
                    <Icon name="cloud-upload-outline" size={28} color="primary" />
                    <Text variant="label" color="primaryInk">
                        {t('media.chooseDocument')}
                    </Text>
                </Touchable>
            )}
        </Labelled>
    );
}
