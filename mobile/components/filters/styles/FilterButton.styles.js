import { StyleSheet } from 'react-native';
import { colors, disc } from '../../../constants/theme';

export const styles = StyleSheet.create({
    button: disc(50),
    dot: {
        ...disc(14),
        position: 'absolute',
        top: 0,
        right: 0,
        borderWidth: 2,
        borderColor: colors.white,
        backgroundColor: colors.danger,
    },
});
