import { StyleSheet } from 'react-native';
import { colors, column, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1 },
    partner: { ...row, flex: 1, gap: space.sm },
    messages: { ...column, gap: space.xs, padding: space.md },
    foot: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
    closed: { ...column, padding: space.md },
    conversation: { ...row, gap: space.md },
    unread: { backgroundColor: colors.primaryTint },
    unreadAvatar: { backgroundColor: colors.white },
});
