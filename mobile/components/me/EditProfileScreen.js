import { MAX_TITLES, profileChanges } from '@expert-market/domain/profiles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { changeProfile } from '../../api/account';
import { useUser } from '../../stores/session';
import {
    AmountRangeFields,
    CategoriesField,
    CurrencyField,
    FormScreen,
    TextField,
    WholeNumberField,
    useField,
} from '../form';
import { AvatarPicker } from '../media';
import { Button, Input, Labelled } from '../ui';
import { WithOwnProfile, useProfileForm } from './ownProfile';

// Blank title boxes are left out, and a profile that has no category yet may stay so.
const schemaFor = (profile) =>
    z.preprocess(
        ({ titles, categories, ...values }) => ({
            ...values,
            titles: titles.filter((title) => title.trim()),
            ...(categories.length + profile.categories.length > 0 && { categories }),
        }),
        profileChanges,
    );

function TitlesField({ form }) {
    const { t } = useTranslation();
    const { value: titles, onChange, problem } = useField(form, 'titles');
    const change = (index, typed) =>
        onChange(titles.map((title, at) => (at === index ? typed : title)));
    return (
        <Labelled problem={problem}>
            {titles.map((title, index) => (
                <Input
                    key={index}
                    label={t('me.titleNumber', { number: index + 1 })}
                    placeholder={t('me.titleExample')}
                    value={title}
                    onChangeText={(typed) => change(index, typed)}
                />
            ))}
            {titles.length < MAX_TITLES && (
                <Button
                    variant="link"
                    icon="add"
                    label={t('me.addTitle')}
                    onPress={() => onChange([...titles, ''])}
                />
            )}
        </Labelled>
    );
}

function ProfileForm({ profile }) {
    const { t } = useTranslation();
    const { localCurrency } = useUser();
    const { displayName, titles, bio, categories, yearsExperience, priceMin, priceMax } = profile;
    const [photoUrl, setPhotoUrl] = useState(profile.photoUrl);
    const form = useProfileForm({
        profile,
        schema: schemaFor(profile),
        defaultValues: {
            displayName,
            titles: titles.length > 0 ? titles : [''],
            bio,
            categories,
            yearsExperience,
            priceMin,
            priceMax,
            currency: profile.currency ?? localCurrency,
        },
        costsBadge: (values) => values.displayName !== displayName,
        save: (changes) => changeProfile(changes),
    });
    const photoId = useField(form, 'photoId');

    function changePhoto(upload) {
        setPhotoUrl(upload?.url ?? null);
        photoId.onChange(upload?.id ?? null);
    }

    return (
        <FormScreen title={t('me.edit')} form={form}>
            <AvatarPicker
                name={displayName}
                photoUrl={photoUrl}
                onChange={changePhoto}
                onBusyChange={form.setUploading}
            />
            <TextField form={form} name="displayName" label={t('me.name')} autoComplete="name" />
            <TitlesField form={form} />
            <TextField multiline form={form} name="bio" label={t('me.bio')} />
            <CategoriesField form={form} name="categories" label={t('me.categories')} />
            <WholeNumberField form={form} name="yearsExperience" label={t('me.years')} />
            <AmountRangeFields
                form={form}
                minName="priceMin"
                minLabel={t('me.priceMin')}
                maxName="priceMax"
                maxLabel={t('me.priceMax')}
            />
            <CurrencyField form={form} />
        </FormScreen>
    );
}

export function EditProfileScreen() {
    const { t } = useTranslation();
    return (
        <WithOwnProfile title={t('me.edit')}>
            {(profile) => <ProfileForm profile={profile} />}
        </WithOwnProfile>
    );
}
