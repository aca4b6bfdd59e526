import { countFacets } from '@expert-market/domain/facets';
import { toQuery } from '@expert-market/domain/filterQuery';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { fetchFacets, listsExperts } from '../../api/filters';
import { useCatalog } from '../../hooks/useCatalog';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsOffline } from '../../stores/connection';
import { LIVE_KEY } from '../../stores/mapAnswer';
import { useUser } from '../../stores/session';

const PAUSE_MS = 120;

/**
 * Counts for `filters`, from the server or, offline, from `findSaved(bbox)`. The last `facets` stay while
 * the next are fetched, but `total` is only ever that of these very filters, or undefined.
 */
export function useFacets({ surface, filters, bbox, findSaved }) {
    const isOffline = useIsOffline();
    const catalog = useCatalog();
    const { lat, lng } = useUser();
    const wanted = JSON.stringify(toQuery({ ...filters, bbox }));
    const asked = useDebounced(wanted, PAUSE_MS);
    const { data, isPlaceholderData, isError } = useQuery({
        queryKey: [LIVE_KEY, 'facets', surface, asked],
        queryFn: ({ signal }) => fetchFacets(surface, JSON.parse(asked), { signal }),
        enabled: listsExperts(surface) && !isOffline,
        placeholderData: keepPreviousData,
        gcTime: 0,
        meta: { isTransient: true },
    });
    // Deferred, so that every chip's new count is drawn in slices, and never holds up a drag.
    const fetched = useDeferredValue(data);

    if (findSaved && bbox) {
        const facets = countFacets(findSaved(bbox), { ...filters, lat, lng }, catalog);
        return { facets, total: facets.total, isSaved: true };
    }
    if (isOffline || isError) return {};
    return {
        facets: fetched,
        total: asked === wanted && !isPlaceholderData ? data?.total : undefined,
    };
}
