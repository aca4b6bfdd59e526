import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploads } from '../../hooks/useUploads';
import { pickPhotos } from '../../services/media';
import { Avatar, Fill, IconButton, Row } from '../ui';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { styles } from './styles/AvatarPicker.styles';
import { UploadRows } from './UploadRows';

/** `onChange` gets the upload, or null when the photo is removed. */
export function AvatarPicker({ name, photoUrl, onChange, onBusyChange }) {
    const { t } = useTranslation();
    const sending = useUploads({ purpose: 'avatar', onUploaded: onChange, onBusyChange });
    return (
        <View style={styles.picker}>
            <Row gap="md">
                <View>
                    <Avatar name={name?.trim()} url={photoUrl} size={72} />
                    {photoUrl ? (
                        <IconButton
                            icon="trash-outline"
                            variant="floating"
                            style={styles.remove}
                            label={t('media.removePhoto')}
                            onPress={() => onChange(null)}
                        />
                    ) : null}
                </View>
                <Fill style={styles.sources}>
                    <PhotoSourceButtons
                        variant="link"
                        style={styles.source}
                        disabled={sending.uploads.length > 0}
                        onChoose={(source) => sending.sendPicked(pickPhotos({ source }))}
                    />
                </Fill>
            </Row>
            <UploadRows sending={sending} />
        </View>
    );
}
