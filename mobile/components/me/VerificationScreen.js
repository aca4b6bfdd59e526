import { verificationRequest } from '@expert-market/domain/profileSections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestVerification } from '../../api/profiles';
import { useVerificationRequests } from '../../hooks/useProfile';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useUser } from '../../stores/session';
import { SubmitButton } from '../form';
import { DocumentField } from '../media';
import { Content, EmptyState, Loaded, Notice, Screen, Text } from '../ui';

function RequestForm({ latest, onSent }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: verificationRequest,
        defaultValues: { documentId: null },
        save: requestVerification,
        onSaved: onSent,
    });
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
                form={form}
                name="documentId"
                label={t('verification.document')}
                purpose="verification"
            />
            <SubmitButton form={form} label={t('verification.send')} />
        </>
    );
}

export function VerificationScreen() {
    const { t } = useTranslation();
    const { verified } = useUser().profile;
    const query = useVerificationRequests();
    const [wasJustSent, setJustSent] = useState(false);

    function noteSent() {
        setJustSent(true);
        return query.refetch();
    }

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
                    title={wasJustSent ? t('verification.sent') : t('errors.ALREADY_UNDER_REVIEW')}
                    hint={t('verification.next')}
                />
            );
        return <RequestForm latest={latest} onSent={noteSent} />;
    }

    return (
        <Screen title={t('verification.name')}>
            <Content>
                <Loaded query={query}>{show}</Loaded>
            </Content>
        </Screen>
    );
}
