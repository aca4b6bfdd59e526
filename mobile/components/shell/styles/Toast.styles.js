import { StyleSheet } from 'react-native';
import { colors, radius, row, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    lane: {
        position: 'absolute',
        left: 0,
        right: 0,
        alignItems: 'center',
        paddingTop: 68,
        pointerEvents: 'box-none',
    },
    toast: {
        ...row,
        ...shadows.floating,
        gap: space.md,
        width: '90%',
        maxWidth: 480,
        padding: space.md,
        borderRadius: radius.field,
        borderLeftWidth: 4,
        backgroundColor: colors.toast,
    },
    good: { borderColor: colors.success },
    info: { borderColor: colors.cyan },
    bad: { borderColor: colors.danger },
});
