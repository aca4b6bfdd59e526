import { useQuery } from '@tanstack/react-query';
import { fetchPlaces } from '../../api/location';
import { useDebounced } from '../../hooks/useDebounced';
import { useLanguage } from '../../hooks/useFormat';
import { useIsOffline } from '../../stores/connection';

export const MIN_SEARCH_LENGTH = 2;
const PAUSE_MS = 250;

/** Places for what is being typed. `status` is short, offline, loading, failed or done. */
export function usePlaces(typed) {
    const language = useLanguage();
    const isOffline = useIsOffline();
    const words = typed.trim();
    const q = useDebounced(words, PAUSE_MS);
    const { data, error, refetch } = useQuery({
        queryKey: ['places', q, language],
        queryFn: ({ signal }) => fetchPlaces({ q, language }, { signal }),
        enabled: q.length >= MIN_SEARCH_LENGTH,
        staleTime: Infinity,
        meta: { isTransient: true },
    });

    function statusOf() {
        if (words.length < MIN_SEARCH_LENGTH) return 'short';
        if (q === words && data) return 'done';
        if (isOffline) return 'offline';
        return q === words && error ? 'failed' : 'loading';
    }
    const status = statusOf();
    return { status, places: status === 'done' ? data.items : [], error, retry: () => refetch() };
}
