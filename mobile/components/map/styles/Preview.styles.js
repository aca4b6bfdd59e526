import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    preview: {
        width: '100%',
        maxWidth: 420,
        alignSelf: 'center',
    },

    card: {
        ...shadows.floating,
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.white,
    },
    close: { marginTop: -space.xs, marginRight: -space.xs, marginLeft: -space.sm },
    // Each takes the room that its words need, and a share of the rest.
    action: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET },
});
