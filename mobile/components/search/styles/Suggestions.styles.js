import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    head: { justifyContent: 'space-between', minHeight: space.xxl },
    forget: { minHeight: TOUCH_TARGET, paddingHorizontal: space.xs, paddingVertical: 0 },
    chip: { maxWidth: '100%' },
});
