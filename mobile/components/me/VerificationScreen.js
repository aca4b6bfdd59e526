import { verificationRequest } from '@expert-market/domain/profileSections';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchVerificationRequests, requestVerification } from '../../api/profiles';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useUser } from '../../stores/session';
import { SubmitButton, useField } from '../form';
import { DocumentField } from '../media';
import { Content, EmptyState, Loaded, Notice, Screen, Text } from '../ui';

function RequestForm({ latest, onSent }) {
    const { t } = useTranslation();
    const [file, setFile] = useState(null);
    const [isUploading, setUploading] = useState(false);
    const form = useSaveForm({
        schema: verificationRequest,
        defaultValues: { documentId: null },
        save: requestVerification,
        onSaved: () => onSent(),
    });
    const documentId = useField(form, 'documentId');
    function choose(upload) {
        setFile(upload);
        documentId.onChange(upload?.id ?? null);
    }
    return (
        <>
            {latest?.state === 'rejected' && (
                <Notice
                    tone="bad"
                    message={t('verification.rejected', { reason: latest.reason })}
                />
            )}
            <Text>{t('verification.how')}</Text>
            <DocumentField
                label={t('verification.document')}
                purpose="verification"
                value={file}
                error={documentId.problem}
                onChange={choose}
                onBusyChange={setUploading}
            />
            <SubmitButton form={form} label={t('verification.send')} disabled={isUploading} />
        </>
    );
}

export function VerificationScreen() {
    const { t } = useTranslation();
    const { verified } = useUser().profile;
    const { data, error, refetch } = useQuery({
        queryKey: ['verification'],
        queryFn: fetchVerificationRequests,
    });

    function show({ items: [latest] }) {
        if (verified)
            return (
                <EmptyState
                    icon="shield-checkmark"
                    title={t('errors.ALREADY_VERIFIED')}
                    hint={t('verification.keep')}
                />
            );
        if (latest?.state === 'pending')
            return (
                <EmptyState
                    icon="time"
                    title={t('errors.ALREADY_UNDER_REVIEW')}
                    hint={t('verification.next')}
                />
            );
        return <RequestForm latest={latest} onSent={refetch} />;
    }

    return (
        <Screen title={t('verification.title')}>
            <Content>
                <Loaded query={{ data, error, refetch }}>{show}</Loaded>
            </Content>
        </Screen>
    );
}
