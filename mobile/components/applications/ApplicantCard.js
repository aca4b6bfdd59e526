import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { MessageButton } from '../chat/MessageButton';
import { PersonLink } from '../listings/PersonLink';
import { Button, Card, Fill, Row } from '../ui';
import { CoverNote } from './CoverNote';
import { StateTag } from './StateTag';

/** An application as the job's poster sees it. */
export function ApplicantCard({ application, onDecide }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { applicantId, applicantName, jobId, state } = application;
    return (
        <Card role="group" aria-label={applicantName ?? t('person.deleted')}>
            <Row>
                <Fill>
                    <PersonLink
                        id={applicantId}
                        name={applicantName}
                        photoUrl={application.applicantPhotoUrl}
                        caption={format.age(application.createdAt)}
                    />
                </Fill>
                <StateTag state={state} />
            </Row>
            <CoverNote application={application} />
            {applicantName !== null && (
                <Row>
                    {state !== 'withdrawn' && (
                        <Fill>
                            <Button
                                variant="secondary"
                                label={t('applications.decide')}
                                onPress={() => onDecide(application)}
                            />
                        </Fill>
                    )}
                    <Fill>
                        <MessageButton
                            variant="tinted"
                            userId={applicantId}
                            contextType="job"
                            contextId={jobId}
                            label={t('listings.message')}
                        />
                    </Fill>
                </Row>
            )}
        </Card>
    );
}
