import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { MessageButton } from '../chat/MessageButton';
import { PersonLink } from '../listings/PersonLink';
import { Button, Card, Row } from '../ui';
import { CoverNote } from './CoverNote';
import { StateTag } from './StateTag';
import { styles } from './styles/ApplicantCard.styles';

/** An application as the job's poster sees it. */
export function ApplicantCard({ application, onDecide }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { applicantId, applicantName, jobId, state } = application;
    return (
        <Card role="group" aria-label={applicantName ?? t('person.deleted')}>
            <PersonLink
                id={applicantId}
                name={applicantName}
                photoUrl={application.applicantPhotoUrl}
                caption={format.age(application.createdAt)}
            />
            <StateTag state={state} />
            <CoverNote application={application} />
            {applicantName !== null && (
                <Row wraps>
                    {state !== 'withdrawn' && (
                        <Button
                            variant="secondary"
                            label={t('applications.decide')}
                            style={styles.action}
                            onPress={() => onDecide(application)}
                        />
                    )}
                    <MessageButton
                        variant="tinted"
                        userId={applicantId}
                        contextType="job"
                        contextId={jobId}
                        style={styles.action}
                    />
                </Row>
            )}
        </Card>
    );
}
