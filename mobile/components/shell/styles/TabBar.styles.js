import { StyleSheet } from 'react-native';
import { colors, column, disc, row } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { backgroundColor: colors.navy },
    tabs: { ...column, ...row, maxWidth: 520, paddingVertical: 6 },
    tab: { flex: 1, alignItems: 'center' },
    iconDisc: disc(40),
    activeDisc: { borderWidth: 1, borderColor: colors.glass, backgroundColor: colors.navyRaised },
    badge: { position: 'absolute', top: -2, left: 24 },
    label: { fontSize: 11, letterSpacing: -0.2 },
});
