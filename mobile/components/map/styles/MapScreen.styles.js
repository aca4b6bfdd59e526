import { StyleSheet } from 'react-native';
import { mapColors } from '../../../constants/mapTheme';
import { colors, column, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.white },
    split: { flex: 1, flexDirection: 'row' },
    panel: { ...shadows.floating, zIndex: 1, width: 400, backgroundColor: colors.white },
    floatingHeader: {
        position: 'absolute',
        zIndex: 1,
        top: 0,
        left: 0,
        right: 0,
        pointerEvents: 'box-none',
    },
    hidden: { opacity: 0, pointerEvents: 'none' },
    stage: { flex: 1, backgroundColor: mapColors.land },
    map: { flex: 1 },
    foot: {
        ...StyleSheet.absoluteFillObject,
        justifyContent: 'flex-end',
        gap: space.sm,
        padding: space.md,
        paddingBottom: space.xxl,
        pointerEvents: 'box-none',
    },
    listOnly: { ...column, flex: 1 },
    notice: { marginHorizontal: space.lg },
});
