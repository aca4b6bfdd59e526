import { useTranslation } from 'react-i18next';
import { useUploads } from '../../hooks/useUploads';
import { pickDocument } from '../../services/media';
import { Fill, Icon, IconButton, Labelled, Row, Text, Touchable } from '../ui';
import { styles } from './styles/DocumentField.styles';
import { UploadRows } from './UploadRows';

/** `value` is the upload, or null. `error` is the field's problem code. */
export function DocumentField({ label, purpose, value, onChange, error, onBusyChange }) {
    const { t } = useTranslation();
    const sending = useUploads({ purpose, onUploaded: onChange, onBusyChange });
    return (
        <Labelled label={label} hint={t('media.documentHint')} problem={error}>
            <UploadRows sending={sending} />
            {value ? (
                <Row style={styles.chosen}>
                    <Icon name="document-text" color="primary" />
                    <Fill>
                        <Text variant="label" numberOfLines={2}>
                            {value.fileName}
                        </Text>
                    </Fill>
                    <IconButton
                        icon="close"
                        label={t('actions.remove', { name: value.fileName })}
                        onPress={() => onChange(null)}
                    />
                </Row>
            ) : null}
            {!value && sending.uploads.length === 0 && (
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
