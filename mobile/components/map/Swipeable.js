import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

const START = 12;
const FAR_ENOUGH = 56;
/** How much of a drag shows when there is nothing on that side. */
const RESISTANCE = 0.2;

/** Follows a sideways drag. Past a threshold it calls a handler, and slides in from the other side. */
export function Swipeable({ onSwipeLeft, onSwipeRight, style, children }) {
    const shift = useSharedValue(0);
    const handlerFor = (distance) => (distance < 0 ? onSwipeLeft : onSwipeRight);

    const drag = Gesture.Pan()
        .runOnJS(true)
        .withTestId('swipe')
        .activeOffsetX([-START, START])
        .onUpdate(({ translationX }) =>
            shift.set(translationX * (handlerFor(translationX) ? 1 : RESISTANCE)),
        )
        .onEnd(({ translationX }, isFinished) => {
            const handler =
                isFinished && Math.abs(translationX) > FAR_ENOUGH && handlerFor(translationX);
            const from = handler ? -Math.sign(translationX) * 2 * FAR_ENOUGH : shift.get();
            shift.set(withSequence(withTiming(from, { duration: 0 }), withTiming(0)));
            if (handler) handler();
        });
    const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

    return (
        <GestureDetector gesture={drag}>
            <Animated.View style={[style, shifted]}>{children}</Animated.View>
        </GestureDetector>
    );
}
