import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { MarkerAnimated } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { FADE_MS } from '../../../constants/mapTheme';
import { toCoordinate } from './nativeParts';

/** Time for a laid-out face to draw its icon and text. */
const DRAWING_MS = 150;

// The map shows a picture of the face. Retaking it on every frame flickers and is slow.
function PicturedMarker({ children, ...props }) {
    const [isLaidOut, setLaidOut] = useState(false);
    const [isDrawn, setDrawn] = useState(false);
    useEffect(() => {
        if (!isLaidOut) return undefined;
        const timer = setTimeout(() => setDrawn(true), DRAWING_MS);
        return () => clearTimeout(timer);
    }, [isLaidOut]);
    return (
        <MarkerAnimated tracksViewChanges={!isDrawn} {...props}>
            <View collapsable={false} testID="marker-face" onLayout={() => setLaidOut(true)}>
                {children}
            </View>
        </MarkerAnimated>
    );
}

/**
 * A face on the map. `look` must change whenever the face does. With `standingHeight`, a face of
 * that height stands on the point instead of being centred on it.
 */
export function MapMarker({
    lat,
    lng,
    look,
    label,
    layer,
    standingHeight,
    isLeaving,
    onPress,
    children,
}) {
    const isCalm = useReducedMotion();
    const [opacity] = useState(() => new Animated.Value(isCalm ? 1 : 0));
    useEffect(() => {
        const fade = Animated.timing(opacity, {
            toValue: isLeaving ? 0 : 1,
            duration: isCalm ? 0 : FADE_MS,
            useNativeDriver: false,
        });
        fade.start();
        return () => fade.stop();
    }, [isCalm, isLeaving, opacity]);

    return (
        <PicturedMarker
            key={look}
            coordinate={toCoordinate({ lat, lng })}
            // Google's map reads the anchor, and Apple's the offset.
            anchor={{ x: 0.5, y: standingHeight ? 1 : 0.5 }}
            centerOffset={{ x: 0, y: -(standingHeight ?? 0) / 2 }}
            zIndex={layer}
            opacity={opacity}
            accessibilityLabel={label}
            stopPropagation
            onPress={isLeaving ? undefined : onPress}
        >
            {children}
        </PicturedMarker>
    );
}
