import { StyleSheet } from 'react-native';
import { centered, colors, radius, row, space, yielding } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tag: {
        ...row,
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.tag,
    },
    tagText: { ...yielding },
    count: {
        ...centered,
        minWidth: 20,
        height: 20,
        paddingHorizontal: 5,
        borderRadius: radius.pill,
        backgroundColor: colors.primary,
    },
    urgent: { backgroundColor: colors.danger },
    rating: { ...row, gap: space.xs },
});
