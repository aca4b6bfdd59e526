import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    ring: {
        alignSelf: 'center',
        padding: 2,
        borderWidth: 3,
        borderColor: colors.white,
        borderRadius: radius.pill,
        backgroundColor: colors.white,
    },
    unseen: { borderColor: colors.primary },
    seen: { padding: 4, borderWidth: 1, borderColor: colors.edge },
});
