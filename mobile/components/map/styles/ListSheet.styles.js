import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    ground: {
        ...shadows.floating,
        pointerEvents: 'none',
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.white,
    },
    grip: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginTop: space.sm,
        borderRadius: radius.bar,
        backgroundColor: colors.edge,
    },
});
