import { useTranslation } from 'react-i18next';
import { changeJob, deleteJob } from '../../api/listings';
import { useRouteJob } from '../../hooks/useListings';
import { leaveSaved } from '../listings/afterSaving';
import { RecordScreen } from '../listings/RecordScreen';
import { JobForm } from './JobForm';

const actionsOn = ({ id, state }) => ({
    kind: 'jobs',
    isListed: state === 'open',
    setListed: (isOpen) => changeJob(id, { state: isOpen ? 'open' : 'closed' }),
    remove: () => deleteJob(id),
});

export function EditJobScreen() {
    const { t } = useTranslation();
    return (
        <RecordScreen title={t('jobs.edit')} query={useRouteJob()}>
            {(job) => (
                <JobForm
                    title={t('jobs.edit')}
                    job={job}
                    save={(changes) => changeJob(job.id, changes)}
                    onSaved={leaveSaved('jobs')}
                    ownerActions={actionsOn(job)}
                />
            )}
        </RecordScreen>
    );
}
