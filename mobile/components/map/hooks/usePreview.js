import { sortExperts } from '@expert-market/domain/expertOrder';
import { createMatcher } from '@expert-market/domain/filterRules';
import { bboxContains, shownDistanceKm } from '@expert-market/domain/geo';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchExpertCard } from '../../../api/map';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useIsOffline } from '../../../stores/connection';
import { showToast } from '../../../stores/feedback';
import { LIVE_KEY } from '../../../stores/mapAnswer';
import { selectExpert, useMapView } from '../../../stores/mapView';
import { forgetExpert, saveCards } from '../../../stores/savedExperts';
import { useUser } from '../../../stores/session';
import { isGone } from '../../ui';
import { useExpertsInView } from './useExpertsInView';
import { useShownMarkers } from './useLiveMarkers';

/** The selected expert's card, which closes, saying why, once they leave the map or the filters. */
export function useLiveCard(selected) {
    const { t } = useTranslation();
    const { lat, lng } = useUser();
    const { rates } = useCatalog();
    const { data, error, isFetchedAfterMount, refetch } = useQuery({
        queryKey: [LIVE_KEY, 'card', selected.id, { lat, lng }],
        queryFn: (options) => fetchExpertCard(selected.id, { signal: options.signal }),
        meta: { isTransient: true },
        gcTime: 0,
    });

    // Changes outside the view are not sent, so the card is read again whenever the view moves.
    const bbox = useMapView((view) => view.bbox);
    useEffect(() => {
        refetch({ cancelRefetch: false });
    }, [bbox, refetch]);

    const follow = useStableCallback((card, failure) => {
        const { filters } = useMapView.getState();
        const name = selected.displayName;
        const close = (message) => {
            selectExpert(null);
            showToast(message, { tone: 'info' });
        };
        if (isGone(failure)) forgetExpert(selected.id);
        else if (card && !failure) saveCards([card]);

        if (isGone(failure)) close(t('map.preview.left', { name }));
        else if (!card) return;
        else if (createMatcher({ ...filters, lat, lng }, rates)(card)) selectExpert(card);
        else close(t('map.preview.unmatched', { name }));
    });
    useEffect(() => {
        if (isFetchedAfterMount) follow(data, error);
    }, [data, error, follow, isFetchedAfterMount]);

    return { ...selected, ...data, distanceKm: shownDistanceKm({ lat, lng }, data ?? selected) };
}

/** Who is next nearer and next further from the viewer, in the view where the preview opened. */
export function useNeighbours(selected) {
    const { lat, lng } = useUser();
    const isOffline = useIsOffline();
    const { matches } = useShownMarkers();
    const bbox = useMapView((view) => view.bbox);
    // The map follows each swipe, so the round keeps to the view that it began in.
    const [round, setRound] = useState(bbox);
    if (
        !bboxContains(round, selected.lat, selected.lng) &&
        bboxContains(bbox, selected.lat, selected.lng)
    )
        setRound(bbox);

    const { items, loadMore } = useExpertsInView(round, 'distance', !isOffline);
    const known = [...matches, ...(isOffline ? [] : items), selected].filter(
        (expert) => expert === selected || bboxContains(round, expert.lat, expert.lng),
    );
    const once = new Map(known.map((expert) => [expert.id, expert]));
    const order = sortExperts([...once.values()], 'distance', { lat, lng });
    const at = order.indexOf(selected);

    const isNearEnd = items.slice(-3).some(({ id }) => id === selected.id);
    const fetchMore = useStableCallback(loadMore);
    useEffect(() => {
        if (isNearEnd) fetchMore();
    }, [fetchMore, isNearEnd]);

    return { previous: order[at - 1], next: order[at + 1] };
}
