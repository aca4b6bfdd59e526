import { LAST_DEADLINE } from '@expert-market/domain/jobs';
import { unstable_createElement as createElement } from 'react-native-web';
import { InputBox } from '../ui';
import { styles } from './styles/DateInput.styles';

function BrowserDate({
    placeholderTextColor: _ink,
    maxFontSizeMultiplier: _size,
    style,
    ...props
}) {
    return createElement('input', {
        type: 'date',
        max: LAST_DEADLINE,
        style: [style, styles.bare],
        ...props,
    });
}

export function DateInput({ label, value, onChange }) {
    // A half-typed date reads as blank. It must be refused, not saved as "no deadline".
    const report = ({ target }) => onChange(target.validity.badInput ? '' : target.value || null);
    return (
        <InputBox
            as={BrowserDate}
            label={label}
            defaultValue={value ?? ''}
            onChange={report}
            onBlur={report}
        />
    );
}
