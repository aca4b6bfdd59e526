import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, disc, radius, shadows } from '../../../constants/theme';

export const styles = StyleSheet.create({
    slider: { height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
    track: {
        height: 4,
        marginHorizontal: TOUCH_TARGET / 2,
        borderRadius: radius.bar,
        backgroundColor: colors.edge,
    },
    filled: { flex: 1, backgroundColor: colors.primary },
    thumbPlace: { position: 'absolute', top: 0, left: 0 },
    thumbTarget: disc(TOUCH_TARGET),
    thumb: {
        ...disc(26),
        ...shadows.card,
        borderWidth: 3,
        borderColor: colors.primary,
        backgroundColor: colors.white,
    },
});
