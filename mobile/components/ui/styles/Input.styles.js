import { StyleSheet } from 'react-native';
import { colors, radius, row, space, type } from '../../../constants/theme';

export const styles = StyleSheet.create({
    labelled: { gap: space.xs },
    box: {
        ...row,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors.edge,
        backgroundColor: colors.field,
    },
    focused: {
        borderColor: colors.primary,
        backgroundColor: colors.white,
        boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
    focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
    icon: { marginLeft: space.md },
    input: {
        ...type.input,
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    // A browser's text area has to be told to grow, as a phone's input does by itself.
    multiline: { minHeight: 110, maxHeight: 240, fieldSizing: 'content', textAlignVertical: 'top' },
});
