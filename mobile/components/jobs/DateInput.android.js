import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateButton, pickerProps } from './DateButton';

export function DateInput({ label, value, onChange }) {
    return (
        <DateButton
            label={label}
            value={value}
            onPress={() => DateTimePickerAndroid.open(pickerProps(value, onChange))}
            onClear={() => onChange(null)}
        />
    );
}
