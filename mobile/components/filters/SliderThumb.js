import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styles } from './styles/Slider.styles';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
    increment: 1,
    decrement: -1,
    ArrowRight: 1,
    ArrowUp: 1,
    ArrowLeft: -1,
    ArrowDown: -1,
    PageUp: 4,
    PageDown: -4,
    End: Infinity,
    Home: -Infinity,
};

/** What a keyboard or screen reader holds. `offsets` has each thumb's place on the track, in points. */
export function SliderThumb({
    index,
    offsets,
    label,
    text,
    position,
    reach: [first, last],
    onMove,
}) {
    const placement = useAnimatedStyle(() => ({
        transform: [{ translateX: offsets.get()[index] }],
    }));

    function step(by) {
        const from = by > 0 ? Math.floor(position) : Math.ceil(position);
        const to = Math.max(first, Math.min(last, from + by));
        if ((to - position) * by > 0) onMove(to);
    }

    function handleKey(event) {
        if (!(event.key in STEPS)) return;
        event.preventDefault();
        step(STEPS[event.key]);
    }

    return (
        <Animated.View style={[styles.thumbPlace, placement]}>
            <View
                accessible
                role="slider"
                tabIndex={0}
                aria-label={label}
                aria-valuemin={first}
                aria-valuemax={last}
                aria-valuenow={Math.max(first, Math.min(last, Math.round(position)))}
                aria-valuetext={text}
                accessibilityActions={ACTIONS}
                style={styles.thumbTarget}
                onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
                onKeyDown={handleKey}
            >
                <View style={styles.thumb} />
            </View>
        </Animated.View>
    );
}
