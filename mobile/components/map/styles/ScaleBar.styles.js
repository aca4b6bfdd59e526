import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scale: { pointerEvents: 'none' },
    length: { fontSize: 12, lineHeight: 16 },
    bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.body },
});
