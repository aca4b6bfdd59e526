import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Content, EmptyState, Loaded, Screen, isGone } from '../ui';
import { useStatuses } from './queries';
import { StatusPlayer } from './StatusPlayer';

export function StatusViewerScreen() {
    const { t } = useTranslation();
    const query = useStatuses(useLocalSearchParams().ownerId);
    if (query.data?.length > 0 && !isGone(query.error))
        return <StatusPlayer statuses={query.data} />;
    return (
        <Screen title={t('statuses.status')}>
            <Content>
                <Loaded query={query}>
                    {() => (
                        <EmptyState
                            icon="time"
                            title={t('statuses.none')}
                            hint={t('statuses.noneHint')}
                        />
                    )}
                </Loaded>
            </Content>
        </Screen>
    );
}
