import { View } from 'react-native';
import { space } from '../../constants/theme';
import { styles } from './styles/Row.styles';

/** Children side by side. `gap` names a step of the theme. */
export function Row({ gap = 'sm', wraps, alignsTop, style, ...props }) {
    return (
        <View
            style={[
                styles.row,
                { gap: space[gap] },
                wraps && styles.wraps,
                alignsTop && styles.top,
                style,
            ]}
            {...props}
        />
    );
}

/** Takes the room that is left in a Row, or `share` parts of it. */
export function Fill({ share = 1, style, ...props }) {
    return <View style={[styles.fill, { flex: share }, style]} {...props} />;
}
