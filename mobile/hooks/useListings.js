import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { fetchApplication, fetchItem, fetchJob } from '../api/listings';
import { queryClient, refreshQueries, updateQuery } from '../stores/queryClient';
import { useUser } from '../stores/session';
import { useSocketEvent } from './useSocketEvent';

function useRouteRecord(kind, fetchRecord) {
    const { id } = useLocalSearchParams();
    return useQuery({ queryKey: [kind, id], queryFn: () => fetchRecord(id) });
}

/** Each reads the record that the route's `id` names. */
export const useRouteJob = () => useRouteRecord('jobs', fetchJob);
export const useRouteItem = () => useRouteRecord('showcase', fetchItem);
export const useRouteApplication = () => useRouteRecord('applications', fetchApplication);

const findOnBoards = (id) =>
    queryClient
        .getQueriesData({ queryKey: ['boards'] })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap(({ items }) => items)
        .find((listing) => listing.id === id);

/** Stands a board's copy in for a job or an item that has not loaded. It is for reading only. */
export function useBoardCopy({ data, error, refetch, isPending }) {
    const { id } = useLocalSearchParams();
    return { data: data ?? findOnBoards(id), error, refetch, isPending };
}

/** After a write to "jobs" or "showcase": shows the saved record, if any, and renews the lists. */
export function noteListingChange(kind, saved) {
    if (saved) updateQuery([kind, saved.id], saved);
    refreshQueries([kind, 'mine'], ['boards']);
}

export const refreshApplications = () => refreshQueries(['applications'], ['jobs']);

/** Renews applications on news of one, and the boards when the person's location changes. */
export function useFreshListings() {
    useSocketEvent('notification:new', ({ type }) => {
        if (type === 'application' || type === 'application_state') refreshApplications();
    });
    const { lat, lng } = useUser();
    useEffect(() => void refreshQueries(['boards']), [lat, lng]);
}
