import { useTranslation } from 'react-i18next';
import { TextField } from '../form';

/** The keyboard's action key goes to the field named `next`, or else sends the form. */
export function EmailField({ form, next }) {
    const { t } = useTranslation();
    return (
        <TextField
            form={form}
            name="email"
            label={t('welcome.email')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={next ? 'next' : 'send'}
            onSubmitEditing={next ? () => form.setFocus(next) : form.submit}
        />
    );
}

export function PasswordField({ form, isNew, ...props }) {
    const { t } = useTranslation();
    return (
        <TextField
            form={form}
            hint={isNew ? t('welcome.passwordHint') : undefined}
            icon="lock-closed-outline"
            isSecret
            autoComplete={isNew ? 'new-password' : 'current-password'}
            onSubmitEditing={form.submit}
            {...props}
        />
    );
}
