import { StyleSheet } from 'react-native';
import { column, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    controls: {
        ...column,
        gap: space.xs,
        paddingTop: space.md,
        paddingBottom: space.xs,
        paddingHorizontal: space.lg,
    },
    tabs: { marginTop: space.xs },
});
