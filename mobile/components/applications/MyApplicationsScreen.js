import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { myApplicationPages } from '../../api/listings';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { PagedList, Screen } from '../ui';
import { ApplicationCard } from './ApplicationCard';

export function MyApplicationsScreen() {
    const { t } = useTranslation();
    const query = usePagedQuery(['applications', 'mine'], myApplicationPages);
    const empty = {
        icon: 'paper-plane',
        title: t('applications.none'),
        action: {
            label: t('applications.browse'),
            onPress: () => router.dismissTo('/boards?board=jobsLocal'),
        },
    };
    return (
        <Screen title={t('applications.mine')}>
            <PagedList
                query={query}
                empty={empty}
                renderItem={(application) => <ApplicationCard application={application} />}
            />
        </Screen>
    );
}
