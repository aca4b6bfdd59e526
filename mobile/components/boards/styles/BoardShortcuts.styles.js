import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    strip: { marginTop: -space.lg, marginBottom: -space.sm, marginHorizontal: -space.lg },
    chips: { gap: space.sm, paddingHorizontal: space.lg },
});
