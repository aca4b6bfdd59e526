import { StyleSheet } from 'react-native';
import { radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    columns: { marginHorizontal: -space.md / 2 },
    cell: { width: '50%', paddingHorizontal: space.md / 2 },
    tile: { flexGrow: 1, justifyContent: 'flex-start', gap: 0, padding: 0 },
    photo: {
        aspectRatio: 4 / 3,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    words: { gap: space.xs, padding: space.md },
});
