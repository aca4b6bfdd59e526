import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

export function NotFoundScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('states.notFound')}>
            <EmptyState
                icon="compass"
                title={t('errors.NOT_FOUND')}
                action={{ label: t('actions.toMap'), onPress: () => router.replace('/') }}
            />
        </Screen>
    );
}
