import { MAX_CAPTION_LENGTH, newStatus } from '@expert-market/domain/statuses';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { postStatus } from '../../api/statuses';
import { useSaveForm } from '../../hooks/useSaveForm';
import { showToast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { FormScreen, TextField, useField } from '../form';
import { PhotosField } from '../media';
import { refreshStatuses } from './queries';

const schema = z.object({
    photos: z.array(z.object({ id: newStatus.shape.mediaId })).min(1, 'REQUIRED'),
    caption: newStatus.shape.caption,
});

export function NewStatusScreen() {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema,
        defaultValues: { photos: [], caption: '' },
        save: ({ photos, caption }, options) =>
            postStatus({ mediaId: photos[0].id, caption }, options),
        onSaved() {
            refreshStatuses();
            showToast(t('statuses.posted'));
            goBack();
        },
    });
    const photos = useField(form, 'photos');
    return (
        <FormScreen form={form} title={t('statuses.add')} submitLabel={t('statuses.post')}>
            <PhotosField
                label={t('statuses.photo')}
                hint={t('statuses.audience')}
                purpose="status"
                max={1}
                value={photos.value}
                error={photos.problem}
                onChange={photos.onChange}
                onBusyChange={form.setUploading}
            />
            <TextField
                form={form}
                name="caption"
                multiline
                label={t('statuses.caption')}
                hint={t('statuses.captionHint', { limit: MAX_CAPTION_LENGTH })}
            />
        </FormScreen>
    );
}
