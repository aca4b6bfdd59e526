import { credentials, registration } from '@expert-market/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logIn, register } from '../../api/auth';
import { useSaveForm } from '../../hooks/useSaveForm';
import { SubmitButton, TextField } from '../form';
import { SampleAccounts } from '../samples/SampleAccounts';
import { Button, LanguagePicker } from '../ui';
import { HeroPage } from './HeroPage';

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
            <TextField
                form={form}
                name="email"
                label={t('welcome.email')}
                icon="mail-outline"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <TextField
                form={form}
                name="password"
                label={t('welcome.password')}
                hint={isNew ? t('welcome.passwordHint') : undefined}
                icon="lock-closed-outline"
                isSecret
                autoComplete={isNew ? 'new-password' : 'current-password'}
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label={isNew ? t('welcome.register') : t('welcome.signIn')} />
            <Button
                variant="link"
                label={isNew ? t('welcome.toSignIn') : t('welcome.toRegister')}
                onPress={switchMode}
            />
        </HeroPage>
    );
}
