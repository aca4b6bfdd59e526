import { StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.navy },
    backdrop: StyleSheet.absoluteFillObject,
    content: {
        flexGrow: 1,
        maxWidth: 480,
        gap: space.md,
        paddingTop: space.xxl,
        paddingBottom: space.xxl,
    },
    shortContent: { gap: space.sm, paddingTop: space.md },
    logo: { width: 44, height: 44 },
    words: { flexGrow: 1, justifyContent: 'flex-end', gap: space.xs },
    card: {
        ...shadows.floating,
        gap: space.md,
        padding: space.xl,
        borderRadius: radius.hero,
        backgroundColor: colors.white,
    },
});
