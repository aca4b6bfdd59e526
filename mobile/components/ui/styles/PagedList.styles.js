import { StyleSheet } from 'react-native';
import { column, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: { flex: 1 },
    content: { ...column, gap: space.md, padding: space.lg, paddingBottom: 72 },
    toTop: { ...shadows.floating, position: 'absolute', right: space.lg, bottom: space.lg },
});
