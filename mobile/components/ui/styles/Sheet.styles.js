import { StyleSheet } from 'react-native';
import { colors, column, radius, row, space, yielding } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { flex: 1 },
    sheet: {
        ...column,
        maxHeight: '85%',
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.white,
    },
    tall: { height: '90%', maxHeight: '90%' },
    head: {
        ...row,
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingTop: space.lg,
        paddingBottom: space.sm,
    },
    title: { ...yielding, flex: 1 },
    content: { gap: space.md, padding: space.xl, paddingTop: space.sm },
});
