import { StyleSheet } from 'react-native';
import { colors, column, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    art: {
        overflow: 'hidden',
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
        backgroundColor: colors.navy,
    },
    artLayer: StyleSheet.absoluteFillObject,
    strip: {
        ...column,
        ...row,
        gap: space.sm,
        minHeight: 88,
        paddingTop: space.section,
        paddingBottom: space.md,
        paddingHorizontal: space.xl,
    },
    title: { flex: 1 },
    bar: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
    barContent: {
        ...column,
        ...row,
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
    footerContent: {
        ...column,
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
    },
    content: { ...column, gap: space.lg, padding: space.lg, paddingBottom: space.section },
});
