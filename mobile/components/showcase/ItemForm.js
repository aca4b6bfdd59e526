import { ITEM_KINDS, MAX_ITEM_PHOTOS, newItem } from '@expert-market/domain/showcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveForm } from '../../hooks/useSaveForm';
import {
    AmountField,
    CategoryField,
    ChoiceField,
    CurrencyField,
    TextField,
    useField,
} from '../form';
import { ListingForm, valuesFor } from '../listings/ListingForm';
import { PhotosField } from '../media';
import { Text } from '../ui';

const photosOf = ({ photoIds, photos, thumbnails }) =>
    photoIds.map((id, index) => ({ id, url: photos[index], thumbnailUrl: thumbnails[index] }));

/** `item` gives the first values. */
export function ItemForm({ item, save, onSaved, ...page }) {
    const { t } = useTranslation();
    const [photos, setPhotos] = useState(photosOf(item));
    const form = useSaveForm({
        schema: newItem,
        defaultValues: valuesFor(newItem, item),
        save,
        onSaved,
    });
    const photoIds = useField(form, 'photoIds');
    const kinds = ITEM_KINDS.map((value) => ({ value, label: t(`showcase.kinds.${value}`) }));

    function changePhotos(uploads) {
        setPhotos(uploads);
        photoIds.onChange(uploads.map(({ id }) => id));
    }

    return (
        <ListingForm form={form} {...page}>
            <PhotosField
                label={t('showcase.photos')}
                purpose="showcase"
                max={MAX_ITEM_PHOTOS}
                value={photos}
                error={photoIds.problem}
                onChange={changePhotos}
                onBusyChange={form.setUploading}
            />
            <ChoiceField form={form} name="kind" label={t('showcase.kind')} options={kinds} />
            <TextField form={form} name="title" label={t('listings.title')} />
            <TextField multiline form={form} name="description" label={t('listings.description')} />
            <CategoryField form={form} name="category" label={t('listings.category')} />
            <AmountField form={form} name="price" label={t('showcase.price')} />
            <CurrencyField form={form} />
            <Text variant="caption">{t('showcase.whereShown')}</Text>
        </ListingForm>
    );
}
