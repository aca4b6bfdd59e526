import { StyleSheet } from 'react-native';
import { colors, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.page },
    banner: { ...row, justifyContent: 'center', gap: space.sm, backgroundColor: colors.danger },
    words: { paddingVertical: 6 },
});
