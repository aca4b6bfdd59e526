import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useIsOffline } from '../../../stores/connection';
import { useMapAnswer, watchMap } from '../../../stores/mapAnswer';
import { useMapView } from '../../../stores/mapView';
import { learnFromAnswer, useSavedExperts } from '../../../stores/savedExperts';
import { useUser } from '../../../stores/session';
import { filterParams, readLink } from '../../../utils/map/link';
import { liveMarkers, savedMarkers } from '../../../utils/map/shownMarkers';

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

/** Keeps the saved experts in step with each answer. */
export function useSavedAnswers() {
    const { lat, lng, localCurrency } = useUser();
    const { rates } = useCatalog();
    const learn = useStableCallback((answer) => {
        const filters = { ...readLink(answer.query, localCurrency).filters, lat, lng };
        learnFromAnswer(answer, { bbox: answer.query.bbox.split(',').map(Number), filters, rates });
    });
    useEffect(() => {
        const take = ({ answer }, before) => answer && answer !== before?.answer && learn(answer);
        take(useMapAnswer.getState());
        return useMapAnswer.subscribe(take);
    }, [learn]);
}

/** The server's markers or, offline or with `wantsSaved`, those made from the saved experts. */
export function useShownMarkers(wantsSaved = false) {
    const answer = useMapAnswer((state) => state.answer);
    const filters = useMapView((view) => view.filters);
    const bbox = useMapView((view) => view.bbox);
    const zoom = useMapView((view) => view.camera?.zoom);
    const { lat, lng } = useUser();
    const { rates } = useCatalog();
    const usesSaved = useIsOffline() || wantsSaved;
    const saved = useSavedExperts(({ experts }) => (usesSaved ? experts : null));
    const view = { filters, bbox, zoom, viewer: { lat, lng }, rates };
    return saved ? savedMarkers(answer, saved, view) : liveMarkers(answer, view);
}
