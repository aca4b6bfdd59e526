import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    untyped: { gap: space.lg, marginTop: space.md },
});
