import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchReports, fetchVerificationQueue } from '../../api/safety';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUser } from '../../stores/session';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { PagedList, Screen, Segments } from '../ui';
import { ReportCard } from './ReportCard';
import { QUEUES_KEY } from './useDecision';
import { VerificationCard } from './VerificationCard';

const reportsIn = (state) => ({
    fetchPage: (page, options) => fetchReports({ state, page }, options),
    renderItem: (report) => <ReportCard report={report} />,
});

const QUEUES = {
    verification: {
        fetchPage: fetchVerificationQueue,
        renderItem: (request) => <VerificationCard request={request} />,
    },
    open: reportsIn('open'),
    resolved: reportsIn('resolved'),
};

function Queues() {
    const { t } = useTranslation();
    const [queue, setQueue] = useState('verification');
    const { fetchPage, renderItem } = QUEUES[queue];
    // Other people's private content is not kept on a moderator's device.
    const query = usePagedQuery([QUEUES_KEY, queue], fetchPage, { meta: { isTransient: true } });
    const tabs = Object.keys(QUEUES).map((value) => ({
        value,
        label: t(`moderation.queues.${value}`),
    }));
    return (
        <Screen title={t('moderation.title')}>
            <PagedList
                query={query}
                renderItem={renderItem}
                header={
                    <Segments
                        label={t('moderation.title')}
                        options={tabs}
                        value={queue}
                        onChange={setQueue}
                    />
                }
                empty={{
                    icon: 'checkmark-done',
                    title: t(`moderation.empty.${queue}`),
                    action: { label: t('moderation.checkAgain'), onPress: () => query.refetch() },
                }}
            />
        </Screen>
    );
}

export const ModerationScreen = () => (useUser().isModerator ? <Queues /> : <NotFoundScreen />);
