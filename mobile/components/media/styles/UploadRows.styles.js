import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    upload: {
        gap: space.sm,
        padding: space.sm,
        borderRadius: radius.field,
        backgroundColor: colors.field,
    },
    failed: { backgroundColor: colors.dangerTint },
    preview: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.tag },
    words: { gap: space.xs, paddingLeft: space.xs },
    track: {
        height: 4,
        overflow: 'hidden',
        borderRadius: radius.bar,
        backgroundColor: colors.line,
    },
    bar: { height: 4, backgroundColor: colors.primary },
});
