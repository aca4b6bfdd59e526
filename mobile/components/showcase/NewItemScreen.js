import { useTranslation } from 'react-i18next';
import { postItem } from '../../api/listings';
import { useUser } from '../../stores/session';
import { openSaved } from '../listings/afterSaving';
import { ItemForm } from './ItemForm';

const BLANK = { kind: 'product', title: '', description: '', photoIds: [] };

export function NewItemScreen() {
    const { t } = useTranslation();
    const { localCurrency: currency } = useUser();
    return (
        <ItemForm
            title={t('showcase.post')}
            submitLabel={t('listings.publish')}
            item={{ ...BLANK, currency }}
            save={postItem}
            onSaved={openSaved('showcase')}
        />
    );
}
