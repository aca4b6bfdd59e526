import { useDeferredValue } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import {
    openCluster,
    revealExpert,
    selectExpert,
    settleCamera,
    useMapView,
} from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { cellCorners } from '../../utils/map/camera';
import { MapCanvas } from './canvas/MapCanvas';
import { useShownMarkers } from './hooks/useLiveMarkers';
import { Markers } from './Markers';

function LiveMarkers() {
    const latest = useShownMarkers();
    // Deferred, so that a screenful of new markers is drawn in slices between frames.
    const drawn = useDeferredValue(latest);
    // The first are not: they would wait behind everything else that happens at launch.
    const shown = drawn.isBlank ? latest : drawn;
    const zoom = useDeferredValue(useMapView((view) => view.camera?.zoom));
    const selected = useMapView((view) => view.selected);

    const { pins, clusters, isStale } = shown;
    // The same function for good, or every marker would be drawn again on every change.
    const press = useStableCallback((id) => {
        const marker = [...pins, ...clusters].find((candidate) => candidate.id === id);
        if (marker?.count) openCluster(marker);
        else if (marker) revealExpert(marker);
    });

    return (
        <Markers
            pins={pins}
            clusters={clusters}
            isStale={isStale}
            selected={selected}
            zoom={zoom}
            onPress={press}
        />
    );
}

const deselect = () => selectExpert(null);

/** The map of the present view, with its markers. */
export function LiveMap({ onUnavailable }) {
    const { lat, lng } = useUser();
    const camera = useMapView((view) => view.camera);
    const size = useMapView((view) => view.size);
    const glide = useMapView((view) => view.glide);
    const radiusKm = useMapView((view) => view.filters.distance);
    const selected = useMapView((view) => view.selected);
    const viewer = { lat, lng };
    const area = selected?.precision === 'area' ? cellCorners(selected) : null;
    if (!camera || !size) return null;
    return (
        <MapCanvas
            camera={camera}
            size={size}
            glide={glide}
            viewer={viewer}
            radiusKm={radiusKm}
            area={area}
            onRest={settleCamera}
            onPress={deselect}
            onUnavailable={onUnavailable}
        >
            <LiveMarkers />
        </MapCanvas>
    );
}
