import { StyleSheet } from 'react-native';
import { centered, colors, radius } from '../../../constants/theme';

export const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.line },
    segment: {
        ...centered,
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 64,
        paddingHorizontal: 2,
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    rigid: { flexShrink: 0 },
    selected: { borderColor: colors.primary, backgroundColor: colors.white },
    name: { textAlign: 'center' },
});
