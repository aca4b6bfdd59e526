import { fold } from '@expert-market/domain/text';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { storageOf } from '../../stores/accountStorage';
import { useUser } from '../../stores/session';

const KEY = 'recent-searches';
const MOST_KEPT = 6;

/** The account's last searches on this device, newest first. */
export function useRecentSearches() {
    const storage = storageOf(useUser().id);
    const client = useQueryClient();
    const { data: recent = [] } = useQuery({
        queryKey: [KEY],
        queryFn: async () => JSON.parse(await storage.getItem(KEY)) ?? [],
        staleTime: Infinity,
        meta: { isTransient: true },
    });

    function keep(searches) {
        client.setQueryData([KEY], searches);
        // Searches that cannot be saved are only not offered next time.
        storage.setItem(KEY, JSON.stringify(searches)).catch(() => {});
    }

    return {
        recent,
        remember: (words) =>
            keep(
                [words, ...recent.filter((other) => fold(other) !== fold(words))].slice(
                    0,
                    MOST_KEPT,
                ),
            ),
        forgetAll: () => keep([]),
    };
}
