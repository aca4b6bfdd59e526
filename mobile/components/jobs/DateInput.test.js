import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from './DateInput';

jest.mock('@react-native-community/datetimepicker', () => {
    const { View } = require('react-native');
    return {
        __esModule: true,
        default: function Picker(props) {
            return <View testID="picker" {...props} />;
        },
        DateTimePickerAndroid: { open: jest.fn() },
    };
});

const openPicker = () =>
    Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.getByTestId('picker').props;

test('the picker opens on the saved day, and gives back the day on the phone’s calendar', async () => {
    const onChange = jest.fn();
    render(<DateInput label="Deadline" value="2099-03-01" onChange={onChange} />);
    fireEvent.press(await screen.findByRole('button', { name: '1 Mar 2099' }));
    const picker = openPicker();
    expect(picker.value).toEqual(new Date(2099, 2, 1));

    act(() => void picker.onChange({ type: 'dismissed' }, new Date(2099, 2, 1)));
    act(() => void picker.onChange({ type: 'set' }, new Date(2099, 2, 9, 23, 59)));
    fireEvent.press(screen.getByRole('button', { name: 'Remove the deadline' }));
    expect(onChange.mock.calls).toEqual([['2099-03-09'], [null]]);
});
