import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET } from '../../constants/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { reachOf, thumbNear } from '../../utils/filters/scale';
import { SliderThumb } from './SliderThumb';
import { styles } from './styles/Slider.styles';

const SIDEWAYS = [-4, 4];
const UP_OR_DOWN = [-12, 12];

/**
 * One or two `thumbs` of `{ label, text, position }` on positions 0 to `end`. A dragged thumb follows
 * the finger on the UI thread; `onMove(thumb, position)` is called only when it reaches another stop.
 */
export function Slider({ name, thumbs, end, onMove }) {
    const [length, setLength] = useState(0);
    const positions = thumbs.map(({ position }) => position);
    const report = useStableCallback(onMove);
    const touchedAt = useSharedValue(0);
    const drag = useSharedValue(null);

    const offsets = useDerivedValue(() => {
        const held = drag.get();
        return positions.map(
            (position, index) =>
                ((held?.thumb === index ? held.position : position) / end) * length,
        );
    });
    const filled = useAnimatedStyle(() => {
        const [from, to] = offsets.get().length === 1 ? [0, offsets.get()[0]] : offsets.get();
        return {
            transform: [
                { translateX: (from + to - length) / 2 },
                { scaleX: length && (to - from) / length },
            ],
        };
    });

    function positionAt(x) {
        'worklet';
        return ((x - TOUCH_TARGET / 2) / length) * end;
    }

    function within(thumb, x) {
        'worklet';
        const [first, last] = reachOf(thumb, positions, end);
        return Math.max(first, Math.min(last, positionAt(x)));
    }

    function follow({ x }) {
        'worklet';
        const before = drag.get();
        const thumb =
            before?.thumb ?? thumbNear(positionAt(touchedAt.get()), positionAt(x), positions);
        const position = within(thumb, x);
        const stop = Math.round(position);
        drag.set({ thumb, position, stop });
        if (stop !== before?.stop) scheduleOnRN(report, thumb, stop);
    }

    const pan = Gesture.Pan()
        .withTestId(name)
        .activeOffsetX(SIDEWAYS)
        .failOffsetY(UP_OR_DOWN)
        .onBegin(({ x }) => {
            'worklet';
            touchedAt.set(x);
        })
        .onStart(follow)
        .onUpdate(follow)
        .onFinalize(() => {
            'worklet';
            drag.set(null);
        });
    const tap = Gesture.Tap()
        .maxDistance(10)
        .onEnd(({ x }) => {
            'worklet';
            const thumb = thumbNear(positionAt(x), positionAt(x), positions);
            scheduleOnRN(report, thumb, Math.round(within(thumb, x)));
        });

    return (
        <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
            <View
                testID={name}
                collapsable={false}
                style={styles.slider}
                onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width - TOUCH_TARGET)}
            >
                <View style={styles.track}>
                    <Animated.View style={[styles.filled, filled]} />
                </View>
                {thumbs.map((thumb, index) => (
                    <SliderThumb
                        key={index}
                        index={index}
                        offsets={offsets}
                        reach={reachOf(index, positions, end)}
                        onMove={(position) => onMove(index, position)}
                        {...thumb}
                    />
                ))}
            </View>
        </GestureDetector>
    );
}
