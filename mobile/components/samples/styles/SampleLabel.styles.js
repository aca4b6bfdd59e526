import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    strip: { backgroundColor: colors.primary, paddingHorizontal: space.sm },
    words: { textAlign: 'center', paddingVertical: 2 },
});
