import { createContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLanguage } from '../../../hooks/useFormat';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { viewOf } from '../../../utils/map/camera';
import { usePlaceLabels } from '../hooks/usePlaceLabels';

export const WebMapContext = createContext(null);

const loadWebMap = () => import('./web/webMap');

/** See MapCanvas.js for the props. */
export function MapCanvas(props) {
    const { camera, glide, size, viewer, radiusKm, area, children } = props;
    const { t } = useTranslation();
    const language = useLanguage();
    const { mapStyleUrl = null } = useCatalog();
    const container = useRef(null);
    const [map, setMap] = useState(null);
    const places = usePlaceLabels(mapStyleUrl ? null : viewOf(camera, size));

    const onRest = useStableCallback(props.onRest);
    const onPress = useStableCallback(props.onPress);
    const onUnavailable = useStableCallback(props.onUnavailable);
    const cameraNow = useStableCallback(() => camera);

    useEffect(() => {
        let isMounted = true;
        let created;
        loadWebMap()
            .then(({ createWebMap }) => {
                if (!isMounted) return;
                created = createWebMap(container.current, { camera: cameraNow(), onRest, onPress });
                setMap(created);
            })
            // The code could not be fetched, or the browser has no WebGL.
            .catch(() => onUnavailable());
        return () => {
            isMounted = false;
            created?.remove();
        };
    }, [cameraNow, onPress, onRest, onUnavailable]);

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
            <div ref={container} style={{ flex: 1 }} />
            {map && <WebMapContext value={map}>{children}</WebMapContext>}
        </View>
    );
}
