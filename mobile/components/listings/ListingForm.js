import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { noteListingChange } from '../../hooks/useListings';
import { confirm, showToast } from '../../stores/feedback';
import { FormScreen } from '../form';
import { Button, Menu, SwitchRow, isGone } from '../ui';

export const valuesFor = (schema, listing) =>
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, listing[name] ?? null]));

function ListedSwitch({ kind, isListed, setListed }) {
    const { t } = useTranslation();
    const [switchTo, isSwitching] = useAction(setListed, (saved) => noteListingChange(kind, saved));
    return (
        <Menu>
            <SwitchRow
                label={t(`${kind}.listed`)}
                hint={t(`${kind}.listedHint`)}
                value={isListed}
                isBusy={isSwitching}
                onChange={switchTo}
            />
        </Menu>
    );
}

function DeleteButton({ kind, remove, onDeleted }) {
    const { t } = useTranslation();
    // If the reply to an earlier try was lost, the listing is already gone.
    const removeOnce = () => remove().catch((error) => isGone(error) || Promise.reject(error));
    const [runDelete, isDeleting] = useAction(removeOnce, () => {
        noteListingChange(kind);
        showToast(t(`${kind}.deleted`));
        onDeleted();
    });

    async function askToDelete() {
        const question = {
            title: t(`${kind}.deleteTitle`),
            message: t(`${kind}.deleteMessage`),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        };
        if (await confirm(question)) runDelete();
    }

    return (
        <Button
            variant="dangerTinted"
            icon="trash"
            label={t(`${kind}.delete`)}
            isBusy={isDeleting}
            onPress={askToDelete}
        />
    );
}

/** The page of a job's or an item's form. With `ownerActions` it can also unlist and delete. */
export function ListingForm({ form, ownerActions, children, ...screen }) {
    const [isDeleted, setDeleted] = useState(false);
    // After the render, so that the form no longer asks about unsaved changes.
    useEffect(() => {
        if (isDeleted) router.dismissAll();
    }, [isDeleted]);

    return (
        <FormScreen form={{ ...form, isDirty: form.isDirty && !isDeleted }} {...screen}>
            {ownerActions && <ListedSwitch {...ownerActions} />}
            {children}
            {ownerActions && <DeleteButton {...ownerActions} onDeleted={() => setDeleted(true)} />}
        </FormScreen>
    );
}
