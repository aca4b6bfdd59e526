import { StyleSheet } from 'react-native';
import { radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    gallery: { gap: space.sm },
    photo: { flex: 1, borderRadius: radius.card },
    caption: { textAlign: 'center' },
});
