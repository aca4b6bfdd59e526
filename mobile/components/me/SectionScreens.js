// The forms for a profile's three lists, each saved whole.
import {
    MAX_CREDENTIALS,
    MAX_PORTFOLIO_ITEMS,
    MAX_SERVICES,
    PRICE_UNITS,
    credentialList,
    portfolioList,
    serviceList,
} from '@expert-market/domain/profileSections';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveSection } from '../../api/profiles';
import { useUser } from '../../stores/session';
import {
    AmountField,
    ChoiceField,
    FormScreen,
    TextField,
    WholeNumberField,
    useField,
} from '../form';
import { PhotosField } from '../media';
import { Button, Card } from '../ui';
import { WithOwnProfile, useProfileForm } from './ownProfile';

function Entries({ form, max, blank, addLabel, children }) {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
    return (
        <>
            {fields.map(({ id }, index) => (
                <Card key={id}>
                    {children((name) => ({ form, name: `items.${index}.${name}` }))}
                    <Button
                        variant="dangerTinted"
                        icon="trash"
                        label={t('actions.delete')}
                        onPress={() => remove(index)}
                    />
                </Card>
            ))}
            {fields.length < max && (
                <Button
                    variant="tinted"
                    icon="add"
                    label={addLabel}
                    onPress={() => append(blank)}
                />
            )}
        </>
    );
}

function Services({ form, profile }) {
    const { t } = useTranslation();
    const { localCurrency } = useUser();
    const units = PRICE_UNITS.map((value) => ({ value, label: t(`profile.units.${value}`) }));
    return (
        <Entries
            form={form}
            max={MAX_SERVICES}
            blank={{ name: '', description: '', price: null, priceUnit: 'hour' }}
            addLabel={t('me.addService')}
        >
            {(field) => (
                <>
                    <TextField {...field('name')} label={t('me.serviceName')} />
                    <TextField
                        multiline
                        {...field('description')}
                        label={t('listings.description')}
                    />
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

function Credentials({ form }) {
    const { t } = useTranslation();
    return (
        <Entries
            form={form}
            max={MAX_CREDENTIALS}
            blank={{ title: '', issuer: '', year: null }}
            addLabel={t('me.addCredential')}
        >
            {(field) => (
                <>
                    <TextField {...field('title')} label={t('me.credentialTitle')} />
                    <TextField {...field('issuer')} label={t('me.issuer')} />
                    <WholeNumberField {...field('year')} label={t('me.year')} />
                </>
            )}
        </Entries>
    );
}

function Photos({ form, onBusyChange }) {
    const { t } = useTranslation();
    const { value: items, onChange } = useField(form, 'items');
    const photos = items.map(({ mediaId, mediaUrl, thumbnailUrl }) => ({
        id: mediaId,
        url: mediaUrl,
        thumbnailUrl,
    }));
    function changePhotos(uploads) {
        const captionOf = (id) =>
            form.getValues('items').find(({ mediaId }) => mediaId === id)?.caption ?? null;
        onChange(
            uploads.map(({ id, url, thumbnailUrl }) => ({
                mediaId: id,
                mediaUrl: url,
                thumbnailUrl,
                caption: captionOf(id),
            })),
        );
    }
    return (
        <>
            <PhotosField
                label={t('showcase.photos')}
                purpose="portfolio"
                max={MAX_PORTFOLIO_ITEMS}
                value={photos}
                onChange={changePhotos}
                onBusyChange={onBusyChange}
            />
            {items.map(({ mediaId }, index) => (
                <TextField
                    key={`${index} ${mediaId}`}
                    form={form}
                    name={`items.${index}.caption`}
                    label={t('me.caption', { number: index + 1 })}
                />
            ))}
        </>
    );
}

const SECTIONS = {
    services: { schema: serviceList, Fields: Services },
    portfolio: { schema: portfolioList, Fields: Photos },
    credentials: { schema: credentialList, Fields: Credentials },
};

const wording = (credentials) => JSON.stringify(credentials, ['title', 'issuer', 'year']);

function SectionForm({ section, title, profile }) {
    const { schema, Fields } = SECTIONS[section];
    const [isUploading, setUploading] = useState(false);
    const form = useProfileForm({
        profile,
        schema,
        defaultValues: { items: profile[section] },
        costsBadge: ({ items }) =>
            section === 'credentials' && wording(items) !== wording(profile.credentials),
        save: (list) => saveSection(section, list),
    });
    return (
        <FormScreen title={title} form={{ ...form, isSaving: form.isSaving || isUploading }}>
            <Fields form={form} profile={profile} onBusyChange={setUploading} />
        </FormScreen>
    );
}

function SectionScreen({ section }) {
    const title = useTranslation().t(`profile.sections.${section}`);
    return (
        <WithOwnProfile title={title}>
            {(profile) => <SectionForm section={section} title={title} profile={profile} />}
        </WithOwnProfile>
    );
}

export const ServicesScreen = () => <SectionScreen section="services" />;
export const PortfolioScreen = () => <SectionScreen section="portfolio" />;
export const CredentialsScreen = () => <SectionScreen section="credentials" />;
