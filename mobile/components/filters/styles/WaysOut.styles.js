import { StyleSheet } from 'react-native';
import { colors, column, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    compact: { gap: space.sm, padding: space.md },
    title: { textAlign: 'center' },
    ways: { ...column, maxWidth: 420, gap: space.sm },
    way: {
        ...row,
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.field,
        backgroundColor: colors.primaryTint,
    },
    words: { flex: 1 },
});
