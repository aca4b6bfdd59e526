import { StyleSheet } from 'react-native';
import { colors, radius, space, yielding } from '../../../constants/theme';

export const styles = StyleSheet.create({
    header: { gap: space.sm },
    banner: { height: 84, borderRadius: radius.sheet },
    portrait: {
        alignSelf: 'center',
        marginTop: -60,
        borderRadius: radius.pill,
        backgroundColor: colors.white,
    },
    middle: { justifyContent: 'center' },
    words: { ...yielding, textAlign: 'center' },
    stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    stat: { gap: space.xs, maxWidth: '100%' },
});
