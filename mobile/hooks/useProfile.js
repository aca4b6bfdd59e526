import { useQuery } from '@tanstack/react-query';
import { fetchProfile, fetchReviews, fetchVerificationRequests } from '../api/profiles';
import { refreshQueries } from '../stores/queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useProfile(id) {
    const { data, error, refetch } = useQuery({
        queryKey: ['profiles', id],
        queryFn: () => fetchProfile(id),
    });
    return { data, error, refetch };
}

export const useReviews = (id) =>
    usePagedQuery(['profiles', id, 'reviews'], (page) => fetchReviews(id, page));

/** One's own requests, newest first. */
export function useVerificationRequests() {
    const { data, error, refetch } = useQuery({
        queryKey: ['verification'],
        queryFn: fetchVerificationRequests,
    });
    return { data, error, refetch };
}

export const refreshProfile = (id) => refreshQueries(['profiles', id]);

/** For a form, which must never start from an old copy and so save it over a newer one. */
export function useFresh(queryKey, queryFn) {
    const { data, error, refetch } = useQuery({
        queryKey: ['fresh', ...queryKey],
        queryFn,
        gcTime: 0,
        meta: { isTransient: true },
    });
    return { data, error, refetch };
}
