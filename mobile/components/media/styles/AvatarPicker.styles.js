import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    picker: { alignItems: 'center', gap: space.md },
    remove: { position: 'absolute', right: -space.xl, bottom: 0 },
});
