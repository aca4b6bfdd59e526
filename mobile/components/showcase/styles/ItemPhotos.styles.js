import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    photos: { gap: space.sm },
    large: { width: '100%', aspectRatio: 4 / 3, maxHeight: 420, borderRadius: radius.sheet },
    sharp: {
        ...StyleSheet.absoluteFillObject,
        borderRadius: radius.sheet,
        backgroundColor: 'transparent',
    },
    choice: { padding: 2, borderWidth: 2, borderColor: colors.page, borderRadius: radius.field },
    chosen: { borderColor: colors.primary },
    thumbnail: { width: 52, height: 52, borderRadius: radius.tag },
});
