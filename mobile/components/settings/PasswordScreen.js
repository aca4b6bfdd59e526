import { passwordChange } from '@expert-market/domain/signIn';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../api/account';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { FormScreen } from '../form';
import { Notice } from '../ui';
import { PasswordField } from '../welcome/AccountFields';

export function PasswordScreen() {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: passwordChange,
        defaultValues: { currentPassword: '', newPassword: '' },
        save: changePassword,
        onSaved() {
            showToast(t('passwords.changed'));
            goBack();
        },
    });
    return (
        <FormScreen form={form} title={t('passwords.change')}>
            <PasswordField form={form} name="currentPassword" label={t('passwords.current')} />
            <PasswordField form={form} name="newPassword" label={t('passwords.new')} isNew />
            <Notice message={t('passwords.othersEnd')} />
        </FormScreen>
    );
}
