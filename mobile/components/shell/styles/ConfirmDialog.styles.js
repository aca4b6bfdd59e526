import { StyleSheet } from 'react-native';
import { centered, colors, disc, radius, row, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scrim: { ...centered, flex: 1, backgroundColor: colors.scrim },
    dialog: {
        flexGrow: 0,
        width: '88%',
        maxWidth: 400,
        maxHeight: '90%',
        borderRadius: radius.card,
        backgroundColor: colors.white,
    },
    content: { alignItems: 'center', gap: space.sm, padding: space.xl },
    iconDisc: { ...disc(50), backgroundColor: colors.primaryTint },
    destructiveDisc: { backgroundColor: colors.dangerTint },
    words: { alignSelf: 'stretch', textAlign: 'center' },
    buttons: { ...row, flexWrap: 'wrap', alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
