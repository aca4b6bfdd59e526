import { StyleSheet } from 'react-native';
import { row } from '../../../constants/theme';

export const styles = StyleSheet.create({
    row,
    wraps: { flexWrap: 'wrap' },
    top: { alignItems: 'flex-start' },
    fill: { minWidth: 0 },
});
