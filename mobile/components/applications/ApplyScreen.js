import { newApplication } from '@expert-market/domain/jobs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyToJob } from '../../api/listings';
import { refreshApplications, useRouteJob } from '../../hooks/useListings';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { updateQuery } from '../../stores/queryClient';
import { goBack } from '../../utils/navigation';
import { FormScreen, TextField } from '../form';
import { RecordScreen } from '../listings/RecordScreen';
import { DocumentField } from '../media';
import { Text } from '../ui';

function ApplyForm({ job }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: newApplication,
        defaultValues: { note: '', attachmentId: null },
        save: (application, options) => applyToJob(job.id, application, options),
        onSaved({ id, state }) {
            updateQuery(['jobs', job.id], { ...job, myApplication: { id, state } });
            refreshApplications();
            showToast(t('applications.sent'));
            goBack();
        },
    });

    return (
        <FormScreen title={t('jobs.apply')} submitLabel={t('applications.send')} form={form}>
            <View>
                <Text variant="heading" numberOfLines={2}>
                    {job.title}
                </Text>
                <Text numberOfLines={1}>{job.posterName}</Text>
            </View>
            <TextField
                multiline
                form={form}
                name="note"
                label={t('applications.note')}
                hint={t('applications.noteHint')}
            />
            <DocumentField
                form={form}
                name="attachmentId"
                label={t('applications.optionalAttachment')}
                purpose="application"
            />
        </FormScreen>
    );
}

export function ApplyScreen() {
    const { t } = useTranslation();
    return (
        <RecordScreen title={t('jobs.apply')} query={useRouteJob()}>
            {(job) => <ApplyForm job={job} />}
        </RecordScreen>
    );
}
