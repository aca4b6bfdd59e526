import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    list: { flex: 1, borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
    sorts: { paddingHorizontal: space.lg, paddingVertical: space.xs },
    group: { alignSelf: 'flex-start', marginHorizontal: space.lg },
    cards: { paddingTop: space.xs },
});
