import { keepPreviousData } from '@tanstack/react-query';
import { fetchExpertsInView } from '../../../api/map';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { LIVE_KEY } from '../../../stores/mapAnswer';
import { useMapView } from '../../../stores/mapView';
import { saveCards } from '../../../stores/savedExperts';
import { useUser } from '../../../stores/session';
import { filterParams } from '../../../utils/map/link';

/** The cards of those who match inside `bbox`, paged and kept live. */
export function useExpertsInView(bbox, sort, enabled) {
    const filters = useMapView((view) => view.filters);
    const { lat, lng } = useUser();
    const query = { ...filterParams(filters), bbox: bbox.join(), sort };
    return usePagedQuery(
        [LIVE_KEY, 'list', query, { lat, lng }],
        async (page, options) => {
            const list = await fetchExpertsInView({ ...query, page }, options);
            saveCards(list.items);
            return list;
        },
        // Every pan is a new list; kept on the device, they would push out what matters offline.
        { enabled, placeholderData: keepPreviousData, meta: { isTransient: true }, gcTime: 0 },
    );
}
