import { StyleSheet } from 'react-native';
import { space, yielding } from '../../../constants/theme';
import { styles as input } from '../../ui/styles/Input.styles';

export const styles = StyleSheet.create({
    box: {
        ...input.box,
        gap: space.sm,
        minHeight: 50,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    invalid: { ...input.invalid },
    text: { ...yielding, flex: 1 },
});
