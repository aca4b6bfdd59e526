import { use, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { MarkerLayerContext } from './MapCanvas.web';

/** See MapMarker.js for the props. */
export function MapMarker({
    lat,
    lng,
    label,
    layer,
    standingHeight = 0,
    isLeaving,
    onPress,
    children,
}) {
    const markers = use(MarkerLayerContext);
    const [marker] = useState(() => markers.createMarker({ isControl: Boolean(onPress) }));

    useLayoutEffect(() => {
        marker.place({ lat, lng, label, order: layer, standingHeight, isLeaving });
    }, [marker, lat, lng, label, layer, standingHeight, isLeaving]);
    useLayoutEffect(() => marker.show(), [marker]);
    useLayoutEffect(() => marker.onPress(onPress), [marker, onPress]);

    return createPortal(children, marker.face);
}
