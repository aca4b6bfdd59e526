import { JOB_SCOPES, newJob } from '@expert-market/domain/jobs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSaveForm } from '../../hooks/useSaveForm';
import {
    AmountRangeFields,
    CategoryField,
    ChoiceField,
    CurrencyField,
    SwitchField,
    TextField,
    useField,
} from '../form';
import { ListingForm, valuesFor } from '../listings/ListingForm';
import { PlaceField } from '../location/PlaceField';
import { Labelled, Menu } from '../ui';
import { DateInput } from './DateInput';

function DeadlineField({ form }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, 'deadline');
    const format = useFormat();
    const label = t('jobs.deadline');
    // In words, since a browser orders day and month by its own language, not the app's.
    const hint = value
        ? t('jobs.deadlineChosen', { date: format.date(value) })
        : t('jobs.deadlineHint');
    return (
        <Labelled label={label} hint={hint} problem={problem}>
            <DateInput label={label} value={value} onChange={onChange} />
        </Labelled>
    );
}

/** `job` gives the first values; it has a `cityName` beside its `placeId`. */
export function JobForm({ job, save, onSaved, ...page }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: newJob,
        defaultValues: valuesFor(newJob, job),
        save,
        onSaved,
    });
    const scopes = JOB_SCOPES.map((value) => ({ value, label: t(`jobs.scopes.${value}`) }));
    return (
        <ListingForm form={form} {...page}>
            <TextField form={form} name="title" label={t('listings.title')} />
            <TextField multiline form={form} name="description" label={t('listings.description')} />
            <CategoryField form={form} name="category" label={t('listings.category')} />
            <PlaceField
                form={form}
                name="placeId"
                label={t('jobs.city')}
                placeName={job.cityName}
            />
            <Menu>
                <SwitchField
                    form={form}
                    name="remote"
                    icon="laptop"
                    label={t('jobs.canBeRemote')}
                />
            </Menu>
            <ChoiceField form={form} name="scope" label={t('jobs.scope')} options={scopes} />
            <AmountRangeFields
                form={form}
                minName="payMin"
                maxName="payMax"
                minLabel={t('jobs.payMin')}
                maxLabel={t('jobs.payMax')}
            />
            <CurrencyField form={form} />
            <DeadlineField form={form} />
        </ListingForm>
    );
}
