import { StyleSheet } from 'react-native';
import { centered, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tile: {
        ...centered,
        gap: space.xs,
        minHeight: 120,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.edge,
        borderRadius: radius.field,
        backgroundColor: colors.white,
    },
    chosen: {
        padding: space.xs,
        paddingLeft: space.md,
        borderRadius: radius.field,
        backgroundColor: colors.primaryTint,
    },
});
