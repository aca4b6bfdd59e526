import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    picker: { gap: space.sm },
    remove: { position: 'absolute', left: -space.md, bottom: -space.md },
    source: { paddingHorizontal: 0 },
    sources: { alignItems: 'flex-start' },
});
