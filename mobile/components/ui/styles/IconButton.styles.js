import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, disc, shadows } from '../../../constants/theme';

export const styles = StyleSheet.create({
    disc: disc(TOUCH_TARGET),
    filled: { backgroundColor: colors.field },
    floating: { ...shadows.floating, backgroundColor: colors.white },
    primary: { backgroundColor: colors.primary },
    onDark: { backgroundColor: colors.scrim },
});
