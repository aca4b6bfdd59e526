import { StyleSheet } from 'react-native';
import { colors, column, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.navy },
    band: { ...column, gap: space.md, padding: space.md },
    step: { flex: 1, height: 3, borderRadius: radius.bar, backgroundColor: colors.glass },
    reached: { backgroundColor: colors.white },
    caption: { textAlign: 'center' },
    actions: { flex: 1, justifyContent: 'center' },
    views: { flexShrink: 1 },
});
