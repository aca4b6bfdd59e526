import { Pressable } from 'react-native';
import { styles } from './styles/Touchable.styles';

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', disabled, style, ...props }) {
    if (__DEV__ && !label) throw new Error('A control needs a label');
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && !props['aria-busy'] && styles.disabled,
            ]}
            {...props}
        />
    );
}
