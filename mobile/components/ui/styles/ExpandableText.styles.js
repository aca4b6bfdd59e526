import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    toggle: { alignSelf: 'flex-start', marginVertical: -space.xs },
});
