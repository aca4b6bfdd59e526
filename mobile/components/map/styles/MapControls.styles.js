import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    controls: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        pointerEvents: 'box-none',
    },
    buttons: { gap: space.sm },
    zoom: { ...shadows.floating, borderRadius: radius.pill, backgroundColor: colors.white },
    divider: { height: 1, marginHorizontal: space.sm, backgroundColor: colors.line },
});
