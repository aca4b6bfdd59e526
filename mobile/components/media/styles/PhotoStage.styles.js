import { StyleSheet } from 'react-native';
import { centered, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    stage: { ...centered, flex: 1 },
    photo: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent' },
    failure: {
        ...centered,
        gap: space.md,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.veilDark,
    },
});
