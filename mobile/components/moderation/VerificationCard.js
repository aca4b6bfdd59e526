import { rejection } from '@expert-market/domain/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { decideVerification } from '../../api/safety';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import { SubmitButton, TextField } from '../form';
import { PersonLink } from '../listings/PersonLink';
import { DocumentLink } from '../media';
import { Button, Card, Fill, Row, Sheet, Text } from '../ui';
import { sendDecision, useDecision } from './useDecision';

function RejectSheet({ request, onClose }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: rejection,
        defaultValues: { reason: '' },
        save: ({ reason }) =>
            sendDecision(decideVerification(request.id, { state: 'rejected', reason })),
        onSaved: onClose,
    });
    return (
        <Sheet title={t('moderation.rejectTitle')} onClose={onClose}>
            <TextField
                form={form}
                name="reason"
                label={t('moderation.reason')}
                hint={t('moderation.reasonHint', { name: request.person.displayName })}
                multiline
            />
            <SubmitButton form={form} variant="danger" label={t('moderation.reject')} />
        </Sheet>
    );
}

export function VerificationCard({ request }) {
    const { t } = useTranslation();
    const format = useFormat();
    const [isRejecting, setRejecting] = useState(false);
    const [decide, isDeciding] = useDecision((state) => decideVerification(request.id, { state }));
    const { person, credentials, document, createdAt } = request;
    return (
        <Card>
            <PersonLink id={person.id} name={person.displayName} caption={format.age(createdAt)} />
            {person.titles.length > 0 && <Text variant="label">{person.titles.join(' · ')}</Text>}
            {credentials.length === 0 && <Text>{t('moderation.noCredentials')}</Text>}
            {credentials.map(({ id, title, issuer, year }) => (
                <Text key={id}>{[title, issuer, year].filter(Boolean).join(' · ')}</Text>
            ))}
            {document && <DocumentLink url={document.url} label={t('moderation.viewDocument')} />}
            <Row>
                <Fill>
                    <Button
                        variant="dangerTinted"
                        label={t('moderation.reject')}
                        disabled={isDeciding}
                        onPress={() => setRejecting(true)}
                    />
                </Fill>
                <Fill>
                    <Button
                        label={t('moderation.approve')}
                        isBusy={isDeciding}
                        onPress={() => decide('approved')}
                    />
                </Fill>
            </Row>
            {isRejecting && <RejectSheet request={request} onClose={() => setRejecting(false)} />}
        </Card>
    );
}
