import { StyleSheet } from 'react-native';
import { MARKER_SIZE, lifted, mapColors } from '../../../constants/mapTheme';
import { colors, disc, radius, row } from '../../../constants/theme';

export const styles = StyleSheet.create({
    figure: { fontSize: 12, lineHeight: 16 },
    pin: { height: MARKER_SIZE, padding: 3 },
    pill: {
        ...row,
        ...lifted,
        flex: 1,
        padding: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.white,
    },
    ownPill: { backgroundColor: colors.navy },
    iconDisc: disc(32),
    price: { flex: 1, textAlign: 'center', marginRight: 2 },
    badge: {
        ...disc(17),
        position: 'absolute',
        top: 0,
        left: 27,
        borderWidth: 2,
        borderColor: colors.white,
        backgroundColor: colors.success,
    },
    balloon: { width: 58, alignItems: 'center', paddingTop: 2 },
    head: { ...disc(52), ...lifted, borderWidth: 4, borderColor: colors.navy },
    tip: {
        position: 'absolute',
        bottom: 5,
        width: 22,
        height: 22,
        borderRadius: 3,
        backgroundColor: colors.navy,
        transform: [{ rotate: '45deg' }],
    },
    balloonBadge: { left: 40 },
    cluster: { ...disc(MARKER_SIZE), backgroundColor: mapColors.halo },
    count: { ...disc(32), backgroundColor: colors.primary },
    largeCount: disc(38),
    staleHalo: { backgroundColor: mapColors.staleHalo },
    staleCount: { backgroundColor: colors.muted },
    // Wider than a marker, so that it still shows from under one.
    viewer: { ...disc(56), backgroundColor: mapColors.viewerHalo },
    viewerDot: {
        ...disc(18),
        ...lifted,
        borderWidth: 3,
        borderColor: colors.white,
        backgroundColor: colors.navy,
    },
});
