import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    step: {
        flex: 1,
        height: 3,
        overflow: 'hidden',
        borderRadius: radius.bar,
        backgroundColor: colors.glass,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.white },
});
