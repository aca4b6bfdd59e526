import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scroller: { flex: 1 },
    content: { paddingHorizontal: space.xl, paddingBottom: space.lg },
    notice: { marginTop: space.lg },
    verified: { marginTop: space.md, paddingHorizontal: 0 },
    foot: {
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderColor: colors.line,
    },
    button: { paddingHorizontal: space.xs },
});
