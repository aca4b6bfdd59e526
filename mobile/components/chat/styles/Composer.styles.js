import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, column, disc, radius, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    composer: { ...column, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
    line: { alignItems: 'flex-end' },
    box: { flex: 1, borderRadius: radius.card },
    input: { minHeight: TOUCH_TARGET, maxHeight: 116, paddingVertical: 10 },
    menu: { flexDirection: 'row', flexWrap: 'wrap' },
    choice: {
        width: '33.3%',
        alignItems: 'center',
        justifyContent: 'flex-start',
        gap: space.xs,
        padding: space.xs,
    },
    choiceDisc: { ...disc(48), backgroundColor: colors.primaryTint },
    choiceLabel: { textAlign: 'center' },
});
