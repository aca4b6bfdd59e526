import { credentials, registration } from '@expert-market/domain/accounts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { logIn, register } from '../../api/auth';
import { useSaveForm } from '../../hooks/useSaveForm';
import { SubmitButton } from '../form';
import { SampleAccounts } from '../samples/SampleAccounts';
import { OperatorLinks } from '../settings/OperatorLinks';
import { Button, LanguagePicker, Segments } from '../ui';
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

    function switchMode(wantsNew) {
        form.clearProblems();
        setNew(wantsNew);
    }

    return (
        <HeroPage
            title={t('welcome.headline')}
            subtitle={t('welcome.tagline')}
            above={<LanguagePicker />}
        >
            <SampleAccounts />
            <Segments
                label={t('settings.account')}
                options={[
                    { value: false, label: t('welcome.toSignIn') },
                    { value: true, label: t('welcome.toRegister') },
                ]}
                value={isNew}
                onChange={switchMode}
            />
            <EmailField form={form} next="password" />
            <PasswordField
                form={form}
                name="password"
                label={t('welcome.password')}
                isNew={isNew}
            />
            <SubmitButton form={form} label={isNew ? t('welcome.register') : t('welcome.signIn')} />
            <ProviderButtons />
            {isNew ? (
                <OperatorLinks kinds={['terms', 'privacy']} />
            ) : (
                <Button
                    variant="link"
                    label={t('passwords.forgot')}
                    onPress={() => router.push('/reset-password')}
                />
            )}
        </HeroPage>
    );
}
