import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    picker: { gap: space.sm },
    sources: { alignItems: 'flex-start' },
});
