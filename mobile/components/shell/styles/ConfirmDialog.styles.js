import { StyleSheet } from 'react-native';
import { centered, colors, disc, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scrim: { ...centered, flex: 1, backgroundColor: colors.scrim },
    dialog: {
        alignItems: 'center',
        gap: space.sm,
        width: '88%',
        maxWidth: 400,
        padding: space.xl,
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    iconDisc: { ...disc(50), backgroundColor: colors.primaryTint },
    destructiveDisc: { backgroundColor: colors.dangerTint },
    words: { textAlign: 'center' },
    buttons: { ...row, flexWrap: 'wrap', alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
