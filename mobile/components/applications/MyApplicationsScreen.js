import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { myApplicationPages } from '../../api/listings';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Card, PagedList, Screen } from '../ui';
import { ApplicationSummary, jobTitleOf } from './ApplicationSummary';

function ApplicationCard({ application }) {
    const { t } = useTranslation();
    const { id, job, state } = application;
    const spoken = [
        jobTitleOf(application, t),
        t(`applications.states.${state}`),
        job.state !== 'open' && t(`jobs.states.${job.state}`),
    ];
    return (
        <Card
            label={spoken.filter(Boolean).join(', ')}
            onPress={() => router.push(`/applications/${id}`)}
        >
            <ApplicationSummary application={application} titleLines={2} />
        </Card>
    );
}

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
