import { StyleSheet } from 'react-native';
import { centered, colors, disc, radius, row, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    menu: {
        ...shadows.card,
        paddingVertical: space.xs,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    item: {
        ...row,
        gap: space.md,
        minHeight: 56,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    iconTile: {
        ...centered,
        width: 36,
        height: 36,
        borderRadius: 10,
        backgroundColor: colors.primaryTint,
    },
    destructiveTile: { backgroundColor: colors.dangerTint },
    words: { flex: 1 },
    track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.edge },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.success },
    thumb: { ...disc(22), backgroundColor: colors.white },
});
