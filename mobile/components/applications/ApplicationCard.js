import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setApplicationState } from '../../api/listings';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { refreshApplications } from '../../hooks/useListings';
import { confirm } from '../../stores/feedback';
import { Button, Card, Fill, Row, Tag, Text } from '../ui';
import { StateTag } from './StateTag';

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

/** An application as its author sees it. */
export function ApplicationCard({ application: { id, jobId, job, state, createdAt }, children }) {
    const { t } = useTranslation();
    const format = useFormat();
    const title = job.title ?? t('applications.unknownJob');
    const sent = t('applications.appliedAt', { age: format.age(createdAt) });
    return (
        <Card role="group" aria-label={title}>
            <View>
                <Text variant="heading">{title}</Text>
                <Text variant="caption">{[job.posterName, sent].filter(Boolean).join(' · ')}</Text>
            </View>
            <Row wraps>
                <StateTag state={state} />
                {job.state !== 'open' && (
                    <Tag tone="neutral" label={t(`jobs.states.${job.state}`)} />
                )}
            </Row>
            {children}
            {job.state !== 'removed' && (
                <Row>
                    <Fill>
                        <Button
                            variant="tinted"
                            label={t('applications.seeJob')}
                            onPress={() => router.navigate(`/jobs/${jobId}`)}
                        />
                    </Fill>
                    {state !== 'withdrawn' && (
                        <Fill>
                            <WithdrawButton id={id} />
                        </Fill>
                    )}
                </Row>
            )}
        </Card>
    );
}
