import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { setApplicationState } from '../../api/listings';
import { useAction } from '../../hooks/useAction';
import { refreshApplications, useRouteApplication } from '../../hooks/useListings';
import { confirm } from '../../stores/feedback';
import { MessageButton } from '../chat/MessageButton';
import { Button, Card, Content, Loaded, Screen, Section } from '../ui';
import { ApplicationSummary, jobTitleOf } from './ApplicationSummary';
import { CoverNote } from './CoverNote';

const OVER = ['rejected', 'withdrawn'];

function WithdrawButton({ id }) {
    const { t } = useTranslation();
    const [withdraw, isBusy] = useAction(
        () => setApplicationState(id, 'withdrawn'),
        refreshApplications,
    );

    async function ask() {
        const question = {
            title: t('applications.withdrawTitle'),
            message: t('applications.withdrawMessage'),
            confirmLabel: t('applications.withdraw'),
            isDestructive: true,
        };
        if (await confirm(question)) withdraw();
    }

    return (
        <Button
            variant="dangerTinted"
            label={t('applications.withdraw')}
            isBusy={isBusy}
            onPress={ask}
        />
    );
}

function Application({ application }) {
    const { t } = useTranslation();
    const { id, jobId, job, state, note, attachmentUrl } = application;
    const hasJob = job.state !== 'removed';
    return (
        <>
            <Card role="group" aria-label={jobTitleOf(application, t)}>
                <ApplicationSummary application={application} />
                {hasJob && (
                    <>
                        <Button
                            variant="tinted"
                            icon="briefcase"
                            label={t('applications.seeJob')}
                            onPress={() => router.navigate(`/jobs/${jobId}`)}
                        />
                        <MessageButton
                            variant="tinted"
                            userId={job.posterId}
                            contextType="job"
                            contextId={jobId}
                        />
                    </>
                )}
            </Card>
            {Boolean(note || attachmentUrl) && (
                <Section title={t('applications.whatYouSent')}>
                    <CoverNote application={application} />
                </Section>
            )}
            {hasJob && !OVER.includes(state) && <WithdrawButton id={id} />}
        </>
    );
}

export function ApplicationScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('applications.one')}>
            <Content>
                <Loaded query={useRouteApplication()}>
                    {(application) => <Application application={application} />}
                </Loaded>
            </Content>
        </Screen>
    );
}
