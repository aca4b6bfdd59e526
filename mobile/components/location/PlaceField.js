import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useField } from '../form';
import { Icon, Labelled, Sheet, Text, Touchable } from '../ui';
import { describePlace } from './PlaceRow';
import { PlaceSearch } from './PlaceSearch';
import { styles } from './styles/PlaceField.styles';

/** A form's place id. `placeName` words the value that the form started with. */
export function PlaceField({ form, name = 'placeId', label, placeName }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, name);
    const [picked, setPicked] = useState(null);
    const [isOpen, setOpen] = useState(false);
    const known = picked && picked.id === value ? describePlace(picked) : value && placeName;
    const text = known || t('location.chooseCity');

    function pick(place) {
        setOpen(false);
        setPicked(place);
        onChange(place.id);
    }

    return (
        <Labelled label={label} problem={problem}>
            <Touchable
                label={`${label}: ${text}`}
                style={[styles.box, problem && styles.invalid]}
                onPress={() => setOpen(true)}
            >
                <Icon name="location" color="primary" />
                <Text variant="input" color={known ? 'heading' : 'muted'} style={styles.text}>
                    {text}
                </Text>
                <Icon name="chevron-down" size={18} color="muted" />
            </Touchable>
            {isOpen && (
                <Sheet isTall title={label} onClose={() => setOpen(false)}>
                    <PlaceSearch autoFocus onPick={pick} />
                </Sheet>
            )}
        </Labelled>
    );
}
