import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useLanguage } from '../../hooks/useFormat';
import { DateButton, dayOf, pickerProps } from './DateButton';

/** A day as "YYYY-MM-DD", or null. On iOS the calendar unfolds under the button. */
export function DateInput({ label, value, onChange }) {
    const language = useLanguage();
    const [isOpen, setOpen] = useState(false);

    // The calendar reports changes only, so the day that it opens on must count as chosen.
    function toggle() {
        if (!isOpen && !value) onChange(dayOf());
        setOpen(!isOpen);
    }

    function clear() {
        setOpen(false);
        onChange(null);
    }

    return (
        <>
            <DateButton label={label} value={value} onPress={toggle} onClear={clear} />
            {isOpen && (
                <DateTimePicker
                    display="inline"
                    themeVariant="light"
                    locale={language}
                    {...pickerProps(value, onChange)}
                />
            )}
        </>
    );
}
