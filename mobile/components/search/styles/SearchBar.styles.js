import { StyleSheet } from 'react-native';
import { colors, disc, radius, row, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: {
        ...row,
        ...shadows.floating,
        flex: 1,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    opener: { ...row, flex: 1, gap: space.sm, minHeight: 50, paddingHorizontal: space.md },
    words: { flex: 1 },
    scrim: { backgroundColor: colors.scrim },
    outside: { ...StyleSheet.absoluteFillObject },
    layer: { flex: 1 },
    panel: { flex: 1, gap: space.sm, maxWidth: 520, padding: space.md, pointerEvents: 'box-none' },
    input: { borderRadius: radius.card, backgroundColor: colors.white },
    close: disc(50),
    dropdown: {
        ...shadows.floating,
        flexGrow: 0,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    suggestions: { gap: space.sm, padding: space.md },
});
