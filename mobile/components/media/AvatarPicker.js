import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploads } from '../../hooks/useUploads';
import { pickPhotos } from '../../services/media';
import { Avatar, IconButton } from '../ui';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { styles } from './styles/AvatarPicker.styles';
import { UploadRows } from './UploadRows';

/** `onChange` gets the upload, or null when the photo is removed. */
export function AvatarPicker({ name, photoUrl, onChange, onBusyChange }) {
    const { t } = useTranslation();
    const sending = useUploads({ purpose: 'avatar', onUploaded: onChange, onBusyChange });
    return (
        <View style={styles.picker}>
            <View>
                <Avatar name={name?.trim()} url={photoUrl} size={100} />
                {photoUrl ? (
                    <IconButton
                        icon="trash-outline"
                        variant="floating"
                        label={t('media.removePhoto')}
                        style={styles.remove}
                        onPress={() => onChange(null)}
                    />
                ) : null}
            </View>
            <UploadRows sending={sending} />
            {sending.uploads.length === 0 && (
                <PhotoSourceButtons
                    onChoose={(source) => sending.sendPicked(pickPhotos({ source }))}
                />
            )}
        </View>
    );
}
