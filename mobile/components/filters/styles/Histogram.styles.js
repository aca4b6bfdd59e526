import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    histogram: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        height: 56,
        marginHorizontal: TOUCH_TARGET / 2,
        marginBottom: -space.xl,
    },
    bar: {
        flex: 1,
        marginHorizontal: 1,
        borderTopLeftRadius: radius.bar,
        borderTopRightRadius: radius.bar,
        backgroundColor: colors.line,
    },
    lit: { backgroundColor: colors.primaryEdge },
});
