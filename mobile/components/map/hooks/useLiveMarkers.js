import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsOffline } from '../../../stores/connection';
import { useMapAnswer, watchMap } from '../../../stores/mapAnswer';
import { useMapView } from '../../../stores/mapView';
import { useUser } from '../../../stores/session';
import { filterParams } from '../../../utils/map/link';
import { shownMarkers } from '../../../utils/map/shownMarkers';

/** Watches the view while the tab is in front. */
export function useWatchedView() {
    const isFocused = useIsFocused();
    const watch = useRef(null);
    const query = useMapView(
        ({ bbox, camera, filters }) =>
            bbox &&
            JSON.stringify({
                ...filterParams(filters),
                bbox: bbox.join(),
                zoom: String(Math.floor(camera.zoom + 1e-6)),
            }),
    );

    useEffect(() => {
        if (!isFocused) return undefined;
        watch.current = watchMap();
        return watch.current.stop;
    }, [isFocused]);

    useEffect(() => {
        if (isFocused && query) watch.current.show(JSON.parse(query));
    }, [isFocused, query]);
}

export function useShownMarkers() {
    const answer = useMapAnswer((state) => state.answer);
    const filters = useMapView((view) => view.filters);
    const bbox = useMapView((view) => view.bbox);
    const zoom = useMapView((view) => view.camera?.zoom);
    const { lat, lng } = useUser();
    const { rates } = useCatalog();
    const isOffline = useIsOffline();
    return shownMarkers(answer, { filters, bbox, zoom, viewer: { lat, lng }, rates, isOffline });
}
