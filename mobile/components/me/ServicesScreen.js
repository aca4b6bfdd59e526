import { MAX_SERVICES, PRICE_UNITS, serviceList } from '@expert-market/domain/profileSections';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { AmountField, ChoiceField, TextField } from '../form';
import { Entries } from './Entries';
import { SectionScreen } from './SectionScreen';

function Services({ form, profile }) {
    const { t } = useTranslation();
    const { localCurrency } = useUser();
    const units = PRICE_UNITS.map((value) => ({ value, label: t(`profile.units.${value}`) }));
    return (
        <Entries
            form={form}
            max={MAX_SERVICES}
            blank={{ name: '', description: '', price: null, priceUnit: 'hour' }}
            titleOf={(number) => t('me.serviceNumber', { number })}
            addLabel={t('me.addService')}
        >
            {(field) => (
                <>
                    <TextField {...field('name')} label={t('me.serviceName')} />
                    <TextField multiline {...field('description')} label={t('me.serviceDetails')} />
                    <AmountField
                        {...field('price')}
                        label={t('me.priceIn', { currency: profile.currency ?? localCurrency })}
                    />
                    <ChoiceField
                        {...field('priceUnit')}
                        label={t('me.priceUnit')}
                        options={units}
                    />
                </>
            )}
        </Entries>
    );
}

export const ServicesScreen = () => (
    <SectionScreen section="services" schema={serviceList} Fields={Services} />
);
