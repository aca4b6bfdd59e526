import { StyleSheet } from 'react-native';
import { radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tile: { width: 136, height: 136, borderRadius: radius.field },
    remove: { position: 'absolute', top: space.xs, right: space.xs },
});
