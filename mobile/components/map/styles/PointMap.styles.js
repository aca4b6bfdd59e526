import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: {
        overflow: 'hidden',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.primaryEdge,
        backgroundColor: colors.primaryTint,
    },
    pin: {
        position: 'absolute',
        alignSelf: 'center',
        pointerEvents: 'none',
        transform: [{ scale: 0.7 }],
    },
});
