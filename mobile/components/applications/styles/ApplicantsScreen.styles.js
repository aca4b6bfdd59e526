import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    filters: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
