import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportCrash } from '../../services/crashes';
import { restartApp } from '../../services/restartApp';
import { Button, EmptyState } from '../ui';
import { styles } from './styles/CrashScreen.styles';

/** Stands in for the whole app when drawing a screen throws, so it relies on no provider. */
export function CrashScreen({ error, retry }) {
    const { t } = useTranslation();
    useEffect(() => {
        reportCrash(error);
    }, [error]);
    return (
        <View role="alert" style={styles.page}>
            <EmptyState
                icon="alert-circle"
                title={t('crash.title')}
                hint={t('crash.hint')}
                action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => retry() }}
            >
                <Button variant="link" label={t('crash.restart')} onPress={() => restartApp()} />
            </EmptyState>
        </View>
    );
}
