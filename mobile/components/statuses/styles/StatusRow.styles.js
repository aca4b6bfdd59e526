import { StyleSheet } from 'react-native';
import { colors, disc, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    entries: { gap: space.xs },
    entry: { alignItems: 'center', gap: space.xs, width: 76 },
    add: {
        ...disc(60),
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.primary,
        backgroundColor: colors.primaryTint,
    },
    caption: { maxWidth: '100%' },
});
