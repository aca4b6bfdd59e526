import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { fetchApplication, fetchItem, fetchJob } from '../api/listings';
import { refreshQueries, updateQuery } from '../stores/queryClient';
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
