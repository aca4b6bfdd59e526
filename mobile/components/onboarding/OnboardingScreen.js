import { displayName } from '@expert-market/domain/accounts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { changeAccount } from '../../api/account';
import { useSaveForm } from '../../hooks/useSaveForm';
import { saveLocation } from '../../stores/location';
import { signOut, useUser } from '../../stores/session';
import { SubmitButton, TextField } from '../form';
import { AvatarPicker } from '../media/AvatarPicker';
import { Button } from '../ui';
import { HeroPage } from '../welcome/HeroPage';
import { LocationField } from './LocationField';

const schema = z.object({
    displayName,
    photo: z.any(),
    location: z.any().refine(Boolean, 'LOCATION_NEEDED'),
});

async function save({ displayName: name, photo, location }) {
    await changeAccount({ displayName: name, photoId: photo?.id ?? null });
    // Last, because its answer opens the gate.
    await saveLocation(location.choice);
}

export function OnboardingScreen() {
    const { t } = useTranslation();
    const user = useUser();
    const form = useSaveForm({
        schema,
        save,
        defaultValues: {
            displayName: user.displayName,
            photo: user.photoId && { id: user.photoId, url: user.photoUrl },
            location: null,
        },
    });
    const [name, photo] = useWatch({ control: form.control, name: ['displayName', 'photo'] });

    return (
        <HeroPage title={t('onboarding.title')} subtitle={t('onboarding.subtitle')}>
            <AvatarPicker
                name={name}
                photoUrl={photo?.url}
                onChange={(upload) => form.setValue('photo', upload)}
                onBusyChange={form.setUploading}
            />
            <TextField
                form={form}
                name="displayName"
                label={t('onboarding.name')}
                icon="person-outline"
                autoComplete="name"
                autoCapitalize="words"
            />
            <LocationField form={form} name="location" />
            <SubmitButton form={form} label={t('onboarding.finish')} />
            <Button variant="link" label={t('settings.signOut')} onPress={() => signOut()} />
        </HeroPage>
    );
}
