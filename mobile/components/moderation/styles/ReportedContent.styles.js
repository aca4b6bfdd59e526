import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    quote: {
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.field,
        backgroundColor: colors.page,
    },
    photo: { width: '100%', height: 180, borderRadius: radius.tag },
});
