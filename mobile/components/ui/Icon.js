import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'body', style }) {
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={size}
            color={colors[color] ?? color}
            style={style}
        />
    );
}
