import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    frame: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
    // Else a browser starts dragging the picture as a file.
    contents: { flex: 1, pointerEvents: 'none' },
});
