import { credentials, registration } from '@expert-market/domain/accounts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logIn, register } from '../../api/auth';
import { useSaveForm } from '../../hooks/useSaveForm';
import { SubmitButton } from '../form';
import { SampleAccounts } from '../samples/SampleAccounts';
import { Button, LanguagePicker } from '../ui';
import { EmailField, PasswordField } from './AccountFields';
import { HeroPage } from './HeroPage';
import { ProviderButtons } from './ProviderButtons';

export function WelcomeScreen() {
    const { t, i18n } = useTranslation();
    const [isNew, setNew] = useState(false);
    const form = useSaveForm({
        schema: isNew ? registration : credentials,
        defaultValues: { email: '', password: '' },
        save: (values) =>
            isNew ? register({ ...values, language: i18n.language }) : logIn(values),
    });

    function switchMode() {
        form.clearProblems();
        setNew(!isNew);
    }

    return (
        <HeroPage
            title={t('welcome.headline')}
            subtitle={t('welcome.tagline')}
            above={<LanguagePicker />}
        >
            <SampleAccounts />
            <EmailField form={form} />
            <PasswordField
                form={form}
                name="password"
                label={t('welcome.password')}
                isNew={isNew}
            />
            <SubmitButton form={form} label={isNew ? t('welcome.register') : t('welcome.signIn')} />
            <ProviderButtons />
            <Button
                variant="link"
                label={isNew ? t('welcome.toSignIn') : t('welcome.toRegister')}
                onPress={switchMode}
            />
            {!isNew && (
                <Button
                    variant="link"
                    label={t('passwords.forgot')}
                    onPress={() => router.push('/reset-password')}
                />
            )}
        </HeroPage>
    );
}
