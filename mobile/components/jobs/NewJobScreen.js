import { useTranslation } from 'react-i18next';
import { postJob } from '../../api/listings';
import { useUser } from '../../stores/session';
import { openSaved } from '../listings/afterSaving';
import { JobForm } from './JobForm';

const BLANK = { title: '', description: '', remote: false, scope: 'local' };

export function NewJobScreen() {
    const { t } = useTranslation();
    const { placeId, cityName, localCurrency: currency } = useUser();
    return (
        <JobForm
            title={t('jobs.post')}
            submitLabel={t('listings.publish')}
            job={{ ...BLANK, placeId, cityName, currency }}
            save={postJob}
            onSaved={openSaved('jobs')}
        />
    );
}
