import { StyleSheet } from 'react-native';
import { radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tile: { width: 136, height: 136 },
    only: { width: '100%', height: 220 },
    photo: { flex: 1, borderRadius: radius.field },
    source: { flexGrow: 1 },
    remove: { position: 'absolute', top: space.xs, right: space.xs },
});
