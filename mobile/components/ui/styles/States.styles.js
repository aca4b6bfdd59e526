import { StyleSheet } from 'react-native';
import { colors, column, disc, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    state: {
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingVertical: space.section,
    },
    iconDisc: { ...disc(72), marginBottom: space.xs, backgroundColor: colors.primaryTint },
    words: { textAlign: 'center', width: '100%', maxWidth: 360 },
    action: { marginTop: space.sm, paddingHorizontal: space.xl },
    skeleton: { ...column, gap: space.md },
    skeletonCard: {
        ...row,
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    skeletonDisc: { ...disc(50), backgroundColor: colors.skeleton },
    skeletonLines: { flex: 1, gap: space.sm },
    skeletonBar: { height: 14, borderRadius: radius.bar, backgroundColor: colors.skeleton },
    shortBar: { width: '55%' },
});
