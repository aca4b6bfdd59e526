import { StyleSheet } from 'react-native';
import { radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    thumbnail: { width: 74, height: 74, borderRadius: radius.field },
});
