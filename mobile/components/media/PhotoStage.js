import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Button, Photo, Text } from '../ui';
import { styles } from './styles/PhotoStage.styles';

/**
 * A whole photo on a dark page, with its loading and failed states. A thumbnail stands in until it
 * has loaded. `frame` wraps the picture, and `children` lie over it.
 */
export function PhotoStage({
    thumbnailUrl,
    frame: Frame = Fragment,
    onLoad,
    onError,
    children,
    ...photo
}) {
    const { t } = useTranslation();
    const [state, setState] = useState('loading');

    function settle(outcome, tell) {
        setState(outcome);
        tell?.();
    }

    return (
        <View style={styles.stage}>
            <Frame>
                {thumbnailUrl && (
                    <Photo url={thumbnailUrl} contentFit="contain" style={styles.photo} />
                )}
                {state !== 'failed' && (
                    <Photo
                        contentFit="contain"
                        style={styles.photo}
                        onLoad={() => settle('loaded', onLoad)}
                        onError={() => settle('failed', onError)}
                        {...photo}
                    />
                )}
            </Frame>
            {children}
            {state === 'loading' && (
                <ActivityIndicator
                    aria-label={t('states.loading')}
                    size="large"
                    color={colors.white}
                />
            )}
            {state === 'failed' && (
                <View role="alert" style={styles.failure}>
                    <Text color="white">{t('states.failed')}</Text>
                    <Button
                        variant="secondary"
                        icon="refresh"
                        label={t('actions.retry')}
                        onPress={() => setState('loading')}
                    />
                </View>
            )}
        </View>
    );
}
