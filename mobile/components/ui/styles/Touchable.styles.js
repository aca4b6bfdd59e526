import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
});
