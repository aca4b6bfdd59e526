import { StyleSheet } from 'react-native';
import { mapColors } from '../../../../constants/mapTheme';
import { centered, colors, radius, space } from '../../../../constants/theme';

export const styles = StyleSheet.create({
    ground: { ...centered, backgroundColor: mapColors.land },
    ring: {
        position: 'absolute',
        borderWidth: 1,
        borderColor: mapColors.ring,
        backgroundColor: mapColors.band,
    },
    area: {
        position: 'absolute',
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.primary,
        backgroundColor: mapColors.area,
    },
    scale: { position: 'absolute', left: space.sm, bottom: space.sm },
    place: {
        position: 'absolute',
        right: space.sm,
        bottom: space.sm,
        maxWidth: '55%',
        paddingHorizontal: space.sm,
        borderRadius: radius.tag,
        backgroundColor: colors.white,
    },
});
