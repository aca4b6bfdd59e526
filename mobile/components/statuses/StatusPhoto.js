import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { recordStatusView } from '../../api/statuses';
import { colors } from '../../constants/theme';
import { Button, Photo, Text } from '../ui';
import { refreshStatuses } from './queries';
import { styles } from './styles/StatusPhoto.styles';

/** A Status counts as viewed only once its photo is on the screen. */
export function StatusPhoto({ status, countsAsView, onLoad }) {
    const { t } = useTranslation();
    const [state, setState] = useState('loading');

    function handleLoad() {
        setState('loaded');
        onLoad();
        // If this fails the Status stays unseen, and the next look records it.
        if (countsAsView && !status.viewed) recordStatusView(status.id).catch(() => {});
    }

    function handleError() {
        setState('failed');
        // It may have expired, in which case the fresh list drops it.
        refreshStatuses();
    }

    return (
        <View style={styles.stage}>
            {state === 'loading' && (
                <ActivityIndicator
                    aria-label={t('states.loading')}
                    size="large"
                    color={colors.white}
                />
            )}
            {state === 'failed' ? (
                <>
                    <Text color="white">{t('states.failed')}</Text>
                    <Button
                        variant="secondary"
                        icon="refresh"
                        label={t('actions.retry')}
                        onPress={() => setState('loading')}
                    />
                </>
            ) : (
                <Photo
                    url={status.mediaUrl}
                    label={t('statuses.open', { name: status.displayName })}
                    contentFit="contain"
                    cachePolicy="memory"
                    style={styles.photo}
                    onLoad={handleLoad}
                    onError={handleError}
                />
            )}
        </View>
    );
}
