import { StyleSheet } from 'react-native';
import { mapColors } from '../../../constants/mapTheme';
import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scale: {
        pointerEvents: 'none',
        padding: space.xs,
        borderRadius: radius.bar,
        backgroundColor: mapColors.plate,
    },
    length: { fontSize: 12, lineHeight: 16 },
    bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.body },
});
