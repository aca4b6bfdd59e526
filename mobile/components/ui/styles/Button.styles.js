import { StyleSheet } from 'react-native';
import {
    TOUCH_TARGET,
    colors,
    radius,
    row,
    shadows,
    space,
    yielding,
} from '../../../constants/theme';

export const styles = StyleSheet.create({
    button: {
        ...row,
        gap: space.sm,
        minHeight: 50,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.card,
    },
    gradient: { ...StyleSheet.absoluteFillObject, borderRadius: radius.card },
    label: { ...yielding, textAlign: 'center' },
    primary: { ...shadows.action, backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.edge },
    tinted: {
        backgroundColor: colors.primaryTint,
        borderWidth: 1,
        borderColor: colors.primaryEdge,
    },
    danger: { backgroundColor: colors.danger },
    dangerTinted: { backgroundColor: colors.dangerTint },
    link: { minHeight: TOUCH_TARGET },
});
