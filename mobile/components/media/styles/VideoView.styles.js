import { StyleSheet } from 'react-native';
import { centered, colors, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: {
        width: 240,
        maxWidth: '100%',
        overflow: 'hidden',
        borderRadius: radius.field,
        backgroundColor: colors.navyRaised,
    },
    cover: { ...centered, flex: 1, padding: space.sm },
    words: { textAlign: 'center' },
    video: { width: '100%', height: '100%' },
});
