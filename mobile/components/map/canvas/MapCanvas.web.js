import { createContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLanguage } from '../../../hooks/useFormat';
import { useLateCode } from '../../../hooks/useLateCode';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { viewOf } from '../../../utils/map/camera';
import { usePlaceLabels } from '../hooks/usePlaceLabels';
import { createGround } from './web/ground';
import { createMarkerLayer } from './web/markerLayer';

export const MarkerLayerContext = createContext(null);

const loadWebMap = () => import('./web/webMap');

/** See MapCanvas.js for the props. Markers and buttons work before the map's code has come. */
export function MapCanvas(props) {
    const { camera, glide, size, viewer, radiusKm, area, children } = props;
    const { t } = useTranslation();
    const language = useLanguage();
    const { mapStyleUrl = null } = useCatalog();
    const container = useRef(null);
    const code = useLateCode(loadWebMap);
    const [ground] = useState(() => createGround(camera));
    const [markers] = useState(() => createMarkerLayer(camera));
    const [map, setMap] = useState(null);
    const places = usePlaceLabels(mapStyleUrl ? null : viewOf(camera, size));

    const onRest = useStableCallback(props.onRest);
    const onPress = useStableCallback(props.onPress);
    const onUnavailable = useStableCallback(props.onUnavailable);
    const cameraNow = useStableCallback(() => camera);

    const onMove = useStableCallback((now) => {
        ground.follow(now);
        markers.follow(now);
    });
    useLayoutEffect(
        () => container.current.append(ground.element, markers.element),
        [ground, markers],
    );
    useLayoutEffect(() => {
        if (!map) onMove(camera);
    }, [camera, map, onMove]);

    useEffect(() => {
        if (!code) return undefined;
        let created;
        // In a task of its own, so that the markers do not wait for it.
        const timer = setTimeout(() => {
            const options = {
                camera: cameraNow(),
                markers: markers.element,
                onMove,
                onRest,
                onPress,
            };
            try {
                created = code.createWebMap(container.current, options);
                setMap(created);
            } catch {
                // The browser has no WebGL.
                onUnavailable();
            }
        });
        return () => {
            clearTimeout(timer);
            created?.remove();
        };
    }, [cameraNow, code, markers, onMove, onPress, onRest, onUnavailable]);

    const label = t('map.canvas');
    useEffect(() => map?.setLabel(label), [map, label]);
    useEffect(() => map?.setBase(mapStyleUrl, language), [map, mapStyleUrl, language]);
    useEffect(() => map?.setPlaces(places), [map, places]);
    useEffect(() => map?.setRings(viewer, language), [map, viewer, language]);
    useEffect(() => map?.setShapes({ viewer, radiusKm, area }), [map, viewer, radiusKm, area]);

    const lastGlide = useRef(glide);
    useEffect(() => {
        // A map that is still loading starts at the latest camera anyway.
        if (glide !== lastGlide.current) map?.glideTo(glide);
        lastGlide.current = glide;
    }, [map, glide]);

    return (
        <View style={StyleSheet.absoluteFill}>
            <div ref={container} style={{ flex: 1, position: 'relative', overflow: 'hidden' }} />
            <MarkerLayerContext value={markers}>{children}</MarkerLayerContext>
        </View>
    );
}
