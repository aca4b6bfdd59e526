import { APPLICATION_STATES, POSTER_STATES } from '@expert-market/domain/jobs';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicantPages, setApplicationState } from '../../api/listings';
import { useAction } from '../../hooks/useAction';
import { refreshApplications, useRouteJob } from '../../hooks/useListings';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { updateQuery } from '../../stores/queryClient';
import { ChoiceChips, PagedList, Screen, Sheet, Text } from '../ui';
import { ApplicantCard } from './ApplicantCard';
import { styles } from './styles/ApplicantsScreen.styles';

const keyOf = (jobId, state) => ['applications', 'to', jobId, state];
const useApplicants = (jobId, state) =>
    usePagedQuery(keyOf(jobId, state), applicantPages(jobId, state));

const withChanged = (changed) => (list) =>
    list && {
        ...list,
        pages: list.pages.map((page) => ({
            ...page,
            items: page.items.map((item) => (item.id === changed.id ? changed : item)),
        })),
    };

const optionOf = (t, value) => ({ value, label: t(`applications.states.${value}`) });

function StatePicker({ application, onPick, onClose }) {
    const { t } = useTranslation();

    function pick(state) {
        onPick({ id: application.id, state });
        onClose();
    }

    return (
        <Sheet title={application.applicantName} onClose={onClose}>
            <Text>{t('applications.decideHint')}</Text>
            <ChoiceChips
                label={t('applications.decide')}
                options={POSTER_STATES.map((state) => optionOf(t, state))}
                value={application.state}
                onChange={pick}
            />
        </Sheet>
    );
}

export function ApplicantsScreen() {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams();
    const [filter, setFilter] = useState(null);
    const [deciding, setDeciding] = useState(null);
    const jobTitle = useRouteJob().data?.title;
    const shown = useApplicants(id, filter);
    // From the unfiltered list, so that the counts stay while another filter loads.
    const counts = useApplicants(id, null).data?.pages[0].counts;
    const [decide] = useAction(
        (decision) => setApplicationState(decision.id, decision.state),
        (changed) => {
            updateQuery(keyOf(id, filter), withChanged(changed));
            refreshApplications();
        },
    );

    const total = counts && Object.values(counts).reduce((sum, count) => sum + count);
    const filters = [
        { value: null, label: t('applications.all'), count: total },
        ...APPLICATION_STATES.map((state) => ({ ...optionOf(t, state), count: counts?.[state] })),
    ];
    const empty = filter
        ? { title: t('applications.noneInState') }
        : { title: t('applications.noApplicants'), hint: t('applications.noApplicantsHint') };

    return (
        <Screen title={t('applications.applicants')}>
            {total > 0 && (
                <ChoiceChips
                    asTabs
                    label={t('applications.applicants')}
                    options={filters}
                    value={filter}
                    onChange={setFilter}
                    style={styles.filters}
                />
            )}
            <PagedList
                key={filter}
                query={shown}
                header={
                    jobTitle ? (
                        <Text variant="label" numberOfLines={2}>
                            {jobTitle}
                        </Text>
                    ) : null
                }
                empty={{ icon: 'people', ...empty }}
                renderItem={(item) => <ApplicantCard application={item} onDecide={setDeciding} />}
            />
            {deciding && (
                <StatePicker
                    application={deciding}
                    onPick={decide}
                    onClose={() => setDeciding(null)}
                />
            )}
        </Screen>
    );
}
