import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { styles } from './styles/Zoomable.styles';

const TAPPED_SCALE = 2.5;
const LARGEST_SCALE = 5;

const between = (least, most, value) => Math.min(most, Math.max(least, value));

/** Fills its room. A pinch or a double tap enlarges what it holds, and a drag moves it. */
export function Zoomable({ children }) {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const scale = useSharedValue(1);
    const left = useSharedValue(0);
    const top = useSharedValue(0);

    function place(zoom, x, y, ease = (value) => value) {
        const slack = (zoom - 1) / 2;
        scale.set(ease(zoom));
        left.set(ease(between(-slack * size.width, slack * size.width, x)));
        top.set(ease(between(-slack * size.height, slack * size.height, y)));
    }

    function zoomAt({ x, y }) {
        const zoom = scale.get() > 1 ? 1 : TAPPED_SCALE;
        const pull = zoom - 1;
        place(zoom, (size.width / 2 - x) * pull, (size.height / 2 - y) * pull, withTiming);
    }

    const gestures = Gesture.Simultaneous(
        Gesture.Pinch()
            .runOnJS(true)
            .onChange(({ scaleChange }) =>
                place(between(1, LARGEST_SCALE, scale.get() * scaleChange), left.get(), top.get()),
            ),
        Gesture.Pan()
            .runOnJS(true)
            .onChange(({ changeX, changeY }) =>
                place(scale.get(), left.get() + changeX, top.get() + changeY),
            ),
        Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart(zoomAt),
    );
    const placed = useAnimatedStyle(() => ({
        transform: [{ translateX: left.get() }, { translateY: top.get() }, { scale: scale.get() }],
    }));

    return (
        <GestureDetector gesture={gestures}>
            <View
                collapsable={false}
                style={styles.frame}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            >
                <Animated.View style={[styles.contents, placed]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
