import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, disc, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    summary: { paddingHorizontal: space.lg, paddingVertical: space.sm },
    toggle: { ...row, flex: 1, gap: space.sm },
    toggleDisc: { ...disc(TOUCH_TARGET), backgroundColor: colors.primaryTint },
    status: { flexShrink: 1 },
    dot: disc(8),
    live: { backgroundColor: colors.success },
    reconnecting: { backgroundColor: colors.star },
    offline: { backgroundColor: colors.danger },
});
