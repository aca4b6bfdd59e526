import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    above: { pointerEvents: 'box-none' },
    behind: {
        position: 'absolute',
        left: space.lg,
        right: space.lg,
        bottom: space.section,
        pointerEvents: 'box-none',
    },
    inCorner: { alignSelf: 'flex-start', marginBottom: 48, marginLeft: space.xs },
    card: { ...shadows.floating, width: '100%', maxWidth: 420, alignSelf: 'center' },
    empty: { flexGrow: 0, borderRadius: radius.sheet, backgroundColor: colors.white },
});
