import { StyleSheet } from 'react-native';
import { colors, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    section: {
        gap: space.sm,
        paddingBottom: space.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    account: {
        ...row,
        flexGrow: 1,
        flexBasis: '45%',
        gap: 6,
        paddingHorizontal: space.sm,
        paddingVertical: 6,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.primaryEdge,
        backgroundColor: colors.primaryTint,
    },
});
