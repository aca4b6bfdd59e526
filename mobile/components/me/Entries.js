import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Section } from '../ui';

/** A card for each of a form's `items`. `children(field)` draws one, binding by `field(name)`. */
export function Entries({ form, max, blank, titleOf, addLabel, children }) {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
    return (
        <>
            {fields.map(({ id }, index) => (
                <Section
                    key={id}
                    title={titleOf(index + 1)}
                    action={
                        <IconButton
                            icon="trash-outline"
                            color="dangerInk"
                            label={t('actions.remove', { name: titleOf(index + 1) })}
                            onPress={() => remove(index)}
                        />
                    }
                >
                    <Card>{children((name) => ({ form, name: `items.${index}.${name}` }))}</Card>
                </Section>
            ))}
            {fields.length < max && (
                <Button
                    variant="tinted"
                    icon="add"
                    label={addLabel}
                    onPress={() => append(blank)}
                />
            )}
        </>
    );
}
