import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { fetchStatusRings, fetchStatusViews, fetchStatuses } from '../../api/statuses';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { refreshQueries } from '../../stores/queryClient';

// No copy is kept, on the device or in memory, since it would outlive the Status.
const UNKEPT = { meta: { isTransient: true }, gcTime: 0 };

function useFreshOnFocus(queryKey, queryFn) {
    const { data, error, refetch } = useQuery({ queryKey, queryFn, ...UNKEPT });
    useFocusEffect(
        useCallback(() => {
            refetch({ cancelRefetch: false });
        }, [refetch]),
    );
    return { data: data?.items, error, refetch };
}

export const useStatuses = (ownerId) =>
    useFreshOnFocus(['statuses', 'of', ownerId], () => fetchStatuses(ownerId));
export const useStatusRings = () => useFreshOnFocus(['statuses', 'rings'], fetchStatusRings);
export const useStatusViews = (id) =>
    usePagedQuery(
        ['statuses', 'views', id],
        (page, options) => fetchStatusViews(id, page, options),
        UNKEPT,
    );
export const refreshStatuses = () => refreshQueries(['statuses']);
