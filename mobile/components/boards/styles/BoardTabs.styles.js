import { StyleSheet } from 'react-native';
import { centered, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tabs: {
        flexDirection: 'row',
        marginTop: space.xs,
        borderRadius: radius.field,
        backgroundColor: colors.line,
    },
    tab: {
        ...centered,
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 68,
        paddingHorizontal: space.xs,
        borderRadius: radius.field,
    },
    selected: { backgroundColor: colors.primary },
    name: { textAlign: 'center' },
});
