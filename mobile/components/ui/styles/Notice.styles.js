import { StyleSheet } from 'react-native';
import { radius, row, space, yielding } from '../../../constants/theme';

export const styles = StyleSheet.create({
    notice: { ...row, gap: space.sm, padding: space.md, borderRadius: radius.field },
    message: { ...yielding, flex: 1 },
});
