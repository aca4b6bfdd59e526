import { RESET_CODE_MINUTES, passwordReset, resetRequest } from '@expert-market/domain/signIn';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetCode, resetPassword } from '../../api/signIn';
import { useCatalog } from '../../hooks/useCatalog';
import { useSaveForm } from '../../hooks/useSaveForm';
import { OperatorLinks } from '../settings/OperatorLinks';
import { SubmitButton, TextField } from '../form';
import { Button, Notice } from '../ui';
import { EmailField, PasswordField } from './AccountFields';
import { HeroPage } from './HeroPage';

function AskForCode({ email, onDone }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: resetRequest,
        defaultValues: { email },
        async save(values) {
            await requestResetCode(values);
            onDone({ ...values, wasSent: true });
        },
    });
    return (
        <>
            <EmailField form={form} />
            <SubmitButton form={form} label={t('passwords.sendCode')} />
            <Button
                variant="tinted"
                label={t('passwords.haveCode')}
                onPress={() => onDone(form.getValues())}
            />
        </>
    );
}

function EnterCode({ email }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: passwordReset,
        defaultValues: { email, code: '', newPassword: '' },
        save: resetPassword,
    });
    return (
        <>
            <EmailField form={form} next="code" />
            <TextField
                form={form}
                name="code"
                label={t('passwords.code')}
                icon="keypad-outline"
                inputMode="numeric"
                autoComplete="one-time-code"
            />
            <PasswordField form={form} name="newPassword" label={t('passwords.new')} isNew />
            <SubmitButton form={form} label={t('passwords.reset')} />
        </>
    );
}

export function ResetPasswordScreen() {
    const { t } = useTranslation();
    // Until the catalog says otherwise, asking is worth a try.
    const { mailsResetCodes = true } = useCatalog();
    const [{ email, isAsking, wasSent }, setStep] = useState({ email: '', isAsking: true });

    return (
        <HeroPage title={t('passwords.resetTitle')} subtitle={t('passwords.resetHint')}>
            {!mailsResetCodes && <Notice message={t('errors.NO_MAIL_SERVER')} />}
            {!mailsResetCodes && <OperatorLinks kinds={['contact']} />}
            {wasSent && (
                <Notice message={t('passwords.sent', { email, minutes: RESET_CODE_MINUTES })} />
            )}
            {mailsResetCodes && isAsking ? (
                <AskForCode email={email} onDone={setStep} />
            ) : (
                <EnterCode email={email} />
            )}
            {!isAsking && (
                <Button
                    variant="tinted"
                    label={t('passwords.newCode')}
                    onPress={() => setStep({ email, isAsking: true })}
                />
            )}
            <Button
                variant="link"
                label={t('passwords.toSignIn')}
                onPress={() => router.dismissTo('/welcome')}
            />
        </HeroPage>
    );
}
