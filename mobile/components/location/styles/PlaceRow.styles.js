import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    suggestion: { minHeight: 52, paddingHorizontal: 0, paddingVertical: space.xs },
});
