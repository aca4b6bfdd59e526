import { useTranslation } from 'react-i18next';
import { changeItem, deleteItem } from '../../api/listings';
import { useRouteItem } from '../../hooks/useListings';
import { leaveSaved } from '../listings/afterSaving';
import { RecordScreen } from '../listings/RecordScreen';
import { ItemForm } from './ItemForm';

const actionsOn = ({ id, state }) => ({
    kind: 'showcase',
    isListed: state === 'active',
    setListed: (isShown) => changeItem(id, { state: isShown ? 'active' : 'hidden' }),
    remove: () => deleteItem(id),
});

export function EditItemScreen() {
    const { t } = useTranslation();
    return (
        <RecordScreen title={t('showcase.edit')} query={useRouteItem()}>
            {(item) => (
                <ItemForm
                    title={t('showcase.edit')}
                    item={item}
                    save={(changes) => changeItem(item.id, changes)}
                    onSaved={leaveSaved('showcase')}
                    ownerActions={actionsOn(item)}
                />
            )}
        </RecordScreen>
    );
}
