import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    criterion: { gap: space.xs, marginTop: space.lg },
    head: { justifyContent: 'space-between' },
});
