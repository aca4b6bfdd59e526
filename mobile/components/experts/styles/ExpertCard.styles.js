import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { gap: space.sm, padding: space.lg - 2, borderWidth: 2, borderColor: colors.white },
    selected: { borderColor: colors.primary },
});
