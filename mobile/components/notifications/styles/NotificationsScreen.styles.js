import { StyleSheet } from 'react-native';
import { colors, disc, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    markAll: { alignSelf: 'flex-end', marginTop: -space.md, marginBottom: -space.sm },
    card: {
        ...row,
        padding: space.md,
        borderRadius: radius.field,
        borderLeftWidth: 3,
        borderColor: colors.white,
    },
    unread: { borderColor: colors.primary },
    iconDisc: { ...disc(36), backgroundColor: colors.primaryTint },
    dot: { ...disc(10), backgroundColor: colors.primary },
});
