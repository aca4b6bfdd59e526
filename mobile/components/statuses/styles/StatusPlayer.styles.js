import { StyleSheet } from 'react-native';
import { colors, column, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.navy },
    band: { ...column, gap: space.md, padding: space.md },
    caption: { textAlign: 'center' },
    actions: { flex: 1, justifyContent: 'center' },
    mainAction: { flex: 1, maxWidth: 240 },
});
