import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useBoardCopy, useRouteJob } from '../../hooks/useListings';
import { useIsOffline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { STATE_TONES } from '../applications/StateTag';
import { MessageButton } from '../chat/MessageButton';
import { Fact } from '../listings/Fact';
import { ListingDetails } from '../listings/ListingDetails';
import { RecordScreen } from '../listings/RecordScreen';
import { ReportButton } from '../safety/ReportButton';
import { Button, Card, Content, IconButton, Notice, Screen, Text } from '../ui';
import { JobTags, Pay } from './JobCard';

function NextStep({ job, isOwn, isLoading }) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { id, myApplication, applicationCount: total } = job;
    const open = (path) => () => router.push(path);
    if (isOwn) {
        const label =
            total === undefined ? t('applications.applicants') : t('jobs.applicants', { total });
        return <Button icon="people" label={label} onPress={open(`/jobs/${id}/applicants`)} />;
    }
    if (myApplication) {
        return (
            <Button
                variant="tinted"
                label={t('jobs.seeApplication')}
                onPress={open(`/applications/${myApplication.id}`)}
            />
        );
    }
    if (job.state === 'closed') return <Notice tone="neutral" message={t('errors.JOB_CLOSED')} />;
    return (
        <Button
            label={t('jobs.apply')}
            disabled={isOffline}
            isBusy={isLoading}
            onPress={open(`/jobs/${id}/apply`)}
        />
    );
}

function Applied({ state }) {
    const { t } = useTranslation();
    const message = t('jobs.applied', { state: t(`applications.states.${state}`) });
    return <Notice tone={STATE_TONES[state]} message={message} />;
}

function JobPage({ job, isLoading }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { id, posterId, posterName, deadline } = job;
    const isOwn = posterId === useUser().id;
    const action = isOwn ? (
        <IconButton
            icon="create-outline"
            variant="filled"
            label={t('jobs.edit')}
            onPress={() => router.push(`/jobs/${id}/edit`)}
        />
    ) : (
        <ReportButton
            targetType="job"
            targetId={id}
            ownerId={posterId}
            ownerName={posterName}
            onBlocked={goBack}
        />
    );
    return (
        <Screen
            title={t('jobs.one')}
            actions={action}
            footer={<NextStep job={job} isOwn={isOwn} isLoading={isLoading} />}
        >
            <Content>
                {job.myApplication && <Applied state={job.myApplication.state} />}
                <Card>
                    <Text variant="title" role="heading" aria-level={2}>
                        {job.title}
                    </Text>
                    <JobTags job={job} />
                    <Pay job={job} />
                    <Fact icon="location-outline" parts={[`${job.cityName}, ${job.countryCode}`]} />
                    <Fact
                        icon="calendar-outline"
                        parts={[deadline && t('jobs.applyBy', { date: format.date(deadline) })]}
                    />
                </Card>
                <ListingDetails
                    listing={job}
                    author={{ id: posterId, name: posterName, photoUrl: job.posterPhotoUrl }}
                >
                    <MessageButton
                        variant="tinted"
                        userId={posterId}
                        contextType="job"
                        contextId={id}
                    />
                </ListingDetails>
            </Content>
        </Screen>
    );
}

export function JobScreen() {
    const { t } = useTranslation();
    const query = useBoardCopy(useRouteJob());
    return (
        <RecordScreen title={t('jobs.one')} query={query}>
            {(job) => <JobPage job={job} isLoading={query.isPending} />}
        </RecordScreen>
    );
}
