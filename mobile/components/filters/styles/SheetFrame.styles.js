import { StyleSheet } from 'react-native';
import { colors, column, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { ...StyleSheet.absoluteFillObject },
    room: { flex: 1 },
    stage: { ...column, flex: 1, maxWidth: 560, pointerEvents: 'box-none' },
    ground: {
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.white,
    },
    handle: {
        paddingHorizontal: space.xl,
        paddingVertical: space.sm,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    grip: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        borderRadius: radius.bar,
        backgroundColor: colors.edge,
    },
    head: { justifyContent: 'space-between' },
});
