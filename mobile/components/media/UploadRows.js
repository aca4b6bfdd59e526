import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPassing } from '../../api/http';
import { describeError } from '../../utils/describeError';
import { Button, Fill, IconButton, Photo, Row, Text } from '../ui';
import { styles } from './styles/UploadRows.styles';

/** One entry of `useUploads`: its progress, or why it failed and a way to try again. */
function UploadRow({ upload: { file, progress = 0, error }, onRetry, onRemove }) {
    const { t } = useTranslation();
    const percent = Math.round(progress * 100);
    return (
        <View style={[styles.upload, error && styles.failed]}>
            <Row>
                {file.kind === 'photo' && <Photo url={file.uri} style={styles.preview} />}
                <Fill style={styles.words}>
                    <Text
                        variant="caption"
                        color={error ? 'dangerInk' : 'body'}
                        role={error ? 'alert' : undefined}
                    >
                        {error ? describeError(error) : t('media.uploading', { percent })}
                    </Text>
                    {!error && (
                        <View
                            role="progressbar"
                            aria-label={file.name}
                            aria-valuemin={0}
                            aria-valuemax={100}
                            aria-valuenow={percent}
                            style={styles.track}
                        >
                            <View style={[styles.bar, { width: `${percent}%` }]} />
                        </View>
                    )}
                </Fill>
                <IconButton
                    icon="close"
                    label={t('actions.remove', { name: file.name })}
                    onPress={() => onRemove(file)}
                />
            </Row>
            {error && isPassing(error) && (
                <Button
                    variant="secondary"
                    icon="refresh"
                    label={t('media.retry')}
                    onPress={() => onRetry(file)}
                />
            )}
        </View>
    );
}

export function UploadRows({ sending: { uploads, send, remove } }) {
    return uploads.map((upload) => (
        <UploadRow key={upload.file.id} upload={upload} onRetry={send} onRemove={remove} />
    ));
}
