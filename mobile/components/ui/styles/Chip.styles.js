import { StyleSheet } from 'react-native';
import { colors, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    pill: {
        ...row,
        justifyContent: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: space.md,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.edge,
        backgroundColor: colors.white,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    text: { flexShrink: 1 },
    count: { fontSize: 12, paddingLeft: 6, borderLeftWidth: 1, borderColor: colors.line },
    group: { ...row, flexWrap: 'wrap', columnGap: space.sm },
    scroller: { flexGrow: 0, flexShrink: 0 },
    tabs: { gap: space.sm },
});
