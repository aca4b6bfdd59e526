import { Text as NativeText } from 'react-native';
import { colors, type } from '../../constants/theme';

/** `variant` names a type style of the theme, and `color` one of its colours. */
export function Text({ variant = 'body', color, style, ...props }) {
    return (
        <NativeText
            maxFontSizeMultiplier={1.6}
            style={[type[variant], color && { color: colors[color] }, style]}
            {...props}
        />
    );
}
