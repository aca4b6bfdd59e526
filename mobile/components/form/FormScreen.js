import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/feedback';
import { Content, Screen } from '../ui';
import { SubmitButton } from './SubmitButton';

/** A form's page, which asks before unsaved work is left behind. */
export function FormScreen({ form, submitLabel, children, ...screen }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    usePreventRemove(form.isDirty, async ({ data }) => {
        const question = {
            title: t('form.leaveTitle'),
            message: t('form.leaveMessage'),
            confirmLabel: t('form.leave'),
            isDestructive: true,
        };
        if (form.wasSaved() || (await confirm(question))) navigation.dispatch(data.action);
    });

    return (
        <Screen footer={<SubmitButton form={form} label={submitLabel} />} {...screen}>
            <Content>{children}</Content>
        </Screen>
    );
}
