import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    header: { gap: space.xs, paddingTop: space.md, pointerEvents: 'box-none' },
    gutter: { paddingHorizontal: space.md },
});
