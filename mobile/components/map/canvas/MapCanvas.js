import { MAX_ZOOM } from '@expert-market/domain/mercator';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { GLIDE_MS, mapColors } from '../../../constants/mapTheme';
import { colors } from '../../../constants/theme';
import { cameraOfRegion, regionOfCamera } from '../../../utils/map/camera';
import { AreaShape, FLAT_MAP, toCoordinate } from './nativeParts';

/**
 * The map itself, which knows nothing of experts. It starts at `camera`, glides to each new `glide`
 * and reports where it rests. `radiusKm` is drawn round `viewer`, `area` is a list of corners, and
 * the children are MapMarkers. The web twin also calls `onUnavailable` if it cannot draw.
 */
export function MapCanvas({
    camera,
    glide,
    size,
    viewer,
    radiusKm,
    area,
    onRest,
    onPress,
    children,
}) {
    const map = useRef(null);
    const lastGlide = useRef(glide);
    const isCalm = useReducedMotion();
    const [isReady, setReady] = useState(false);
    // A controlled `region` would loop with its own change callback.
    const [initialRegion] = useState(() => regionOfCamera(camera, size));

    useEffect(() => {
        if (!isReady || glide === lastGlide.current) return;
        lastGlide.current = glide;
        // Android refuses a duration of zero.
        map.current.animateToRegion(regionOfCamera(glide, size), isCalm ? 1 : GLIDE_MS);
    }, [glide, isCalm, isReady, size]);

    return (
        <MapView
            {...FLAT_MAP}
            ref={map}
            style={StyleSheet.absoluteFill}
            initialRegion={initialRegion}
            // This library counts zoom from tiles half the size.
            maxZoomLevel={MAX_ZOOM + 1}
            onMapReady={() => setReady(true)}
            onRegionChangeComplete={(region) => isReady && onRest(cameraOfRegion(region, size))}
            // On iOS a tap on a marker reaches the map too.
            onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
        >
            {radiusKm ? (
                <Circle
                    center={toCoordinate(viewer)}
                    radius={radiusKm * 1000}
                    fillColor={mapColors.reach}
                    strokeColor={colors.primary}
                    strokeWidth={2}
                />
            ) : null}
            {area && <AreaShape corners={area} />}
            {children}
        </MapView>
    );
}
