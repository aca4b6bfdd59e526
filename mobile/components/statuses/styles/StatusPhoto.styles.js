import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    sides: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
    left: { flex: 1 },
    right: { flex: 2 },
});
