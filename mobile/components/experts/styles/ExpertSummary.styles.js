import { StyleSheet } from 'react-native';
import { colors, disc, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    shrinks: { flexShrink: 1 },
    category: {
        ...disc(24),
        position: 'absolute',
        right: -4,
        bottom: -4,
        borderWidth: 2,
        borderColor: colors.white,
    },
    facts: { ...row, flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
    fact: { ...row, gap: space.xs, maxWidth: '100%' },
    price: {
        flex: 1,
        ...row,
        flexWrap: 'wrap',
        columnGap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 6,
        borderRadius: radius.field,
        backgroundColor: colors.inset,
    },
});
