import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploads } from '../../hooks/useUploads';
import { pickPhotos } from '../../services/media';
import { IconButton, Labelled, Photo, Row } from '../ui';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { styles } from './styles/PhotosField.styles';
import { UploadRows } from './UploadRows';

/** `value` lists uploads as `{ id, url, thumbnailUrl }`. `error` is the field's problem code. */
export function PhotosField({ label, hint, purpose, max, value, onChange, error, onBusyChange }) {
    const { t } = useTranslation();
    const sending = useUploads({
        purpose,
        onBusyChange,
        onUploaded: (media) => onChange([...value, media]),
    });
    const room = max - value.length - sending.uploads.length;

    return (
        <Labelled
            label={label}
            hint={hint ?? t('media.photosHint', { count: max })}
            problem={error}
        >
            {value.length > 0 && (
                <Row wraps>
                    {value.map((photo, index) => {
                        const name = t('media.photoNumber', { number: index + 1 });
                        return (
                            <View key={photo.id} style={max === 1 ? styles.only : styles.tile}>
                                <Photo
                                    url={photo.thumbnailUrl ?? photo.url}
                                    label={name}
                                    contentFit={max === 1 ? 'contain' : 'cover'}
                                    style={styles.photo}
                                />
                                <IconButton
                                    icon="close"
                                    variant="floating"
                                    label={t('actions.remove', { name })}
                                    style={styles.remove}
                                    onPress={() =>
                                        onChange(value.filter((other) => other !== photo))
                                    }
                                />
                            </View>
                        );
                    })}
                </Row>
            )}
            <UploadRows sending={sending} />
            {room > 0 && (
                <Row wraps>
                    <PhotoSourceButtons
                        variant="tinted"
                        style={styles.source}
                        onChoose={(source) =>
                            sending.sendPicked(pickPhotos({ source, limit: room }))
                        }
                    />
                </Row>
            )}
        </Labelled>
    );
}
