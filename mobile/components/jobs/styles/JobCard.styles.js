import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { gap: space.sm },
    terms: { gap: space.xs },
});
