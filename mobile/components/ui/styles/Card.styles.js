import { StyleSheet } from 'react-native';
import { colors, radius, row, shadows, space, yielding } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: {
        ...shadows.card,
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    section: { gap: space.sm },
    sectionHead: { ...row, gap: space.sm },
    sectionTitle: { ...yielding, flex: 1 },
});
