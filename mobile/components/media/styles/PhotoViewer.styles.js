import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.navy },
    head: { padding: space.sm, paddingLeft: space.lg },
});
