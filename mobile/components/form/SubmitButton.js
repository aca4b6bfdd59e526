import { useTranslation } from 'react-i18next';
import { isPassing } from '../../api/http';
import { describeError } from '../../utils/describeError';
import { Button, Notice } from '../ui';

/** Sends the form, says why the last try failed, and offers another where that can help. */
export function SubmitButton({ form, label, ...props }) {
    const { t } = useTranslation();
    const { error } = form;
    const wording = error && isPassing(error) ? t('actions.retry') : (label ?? t('actions.save'));
    return (
        <>
            {error && <Notice tone="bad" message={describeError(error)} />}
            <Button
                label={wording}
                isBusy={form.isSaving}
                disabled={form.isUploading}
                onPress={form.submit}
                {...props}
            />
        </>
    );
}
