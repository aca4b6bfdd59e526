import { newApplication } from '@expert-market/domain/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyToJob } from '../../api/listings';
import { refreshApplications, useRouteJob } from '../../hooks/useListings';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { updateQuery } from '../../stores/queryClient';
import { goBack } from '../../utils/navigation';
import { FormScreen, TextField, useField } from '../form';
import { RecordScreen } from '../listings/RecordScreen';
import { DocumentField } from '../media';
import { Card, Text } from '../ui';

function ApplyForm({ job }) {
    const { t } = useTranslation();
    const [file, setFile] = useState(null);
    const [isUploading, setUploading] = useState(false);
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
    const attachment = useField(form, 'attachmentId');

    function attach(upload) {
        setFile(upload);
        attachment.onChange(upload?.id ?? null);
    }

    return (
        <FormScreen
            title={t('jobs.apply')}
            submitLabel={t('applications.send')}
            form={{ ...form, isSaving: form.isSaving || isUploading }}
        >
            <Card>
                <Text variant="heading">{job.title}</Text>
                <Text>{job.posterName}</Text>
            </Card>
            <TextField
                multiline
                form={form}
                name="note"
                label={t('applications.note')}
                hint={t('applications.noteHint')}
            />
            <DocumentField
                label={t('applications.optionalAttachment')}
                purpose="application"
                value={file}
                error={attachment.problem}
                onChange={attach}
                onBusyChange={setUploading}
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
