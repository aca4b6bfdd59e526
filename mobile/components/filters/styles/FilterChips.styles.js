import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: space.sm },
});
