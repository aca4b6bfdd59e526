import { StyleSheet } from 'react-native';
import { colors, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    message: { alignItems: 'flex-start', gap: 2 },
    ownMessage: { alignItems: 'flex-end' },
    day: {
        alignSelf: 'center',
        marginVertical: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: colors.field,
    },
    line: { alignSelf: 'stretch' },
    ownLine: { justifyContent: 'flex-end' },
    bubble: { maxWidth: '80%', flexShrink: 1, padding: space.xs, borderRadius: radius.card },
    own: { borderBottomRightRadius: radius.bar, backgroundColor: colors.bubbleMine },
    theirs: { borderBottomLeftRadius: radius.bar, backgroundColor: colors.bubbleTheirs },
    wide: { width: 250 },
    words: { paddingHorizontal: space.sm, paddingVertical: space.xs },
    link: { textDecorationLine: 'underline' },
    delivery: { marginBottom: space.xs },
    reason: { textAlign: 'right' },
    inset: { padding: space.xs },
    picture: { width: '100%', borderRadius: radius.field },
    track: {
        flex: 1,
        height: 4,
        overflow: 'hidden',
        borderRadius: radius.bar,
        backgroundColor: colors.edge,
    },
    played: { height: '100%', backgroundColor: colors.cyan },
    inquiry: {
        ...row,
        gap: space.sm,
        padding: space.sm,
        borderRadius: radius.field,
        backgroundColor: colors.primaryTint,
    },
});
