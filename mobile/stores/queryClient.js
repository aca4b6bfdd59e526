import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { cache } from './cache';

const CACHE_DAYS = 30;
const CACHED_PAGES = 3;

function firstPages(entry) {
    const { pages, pageParams } = entry.state.data ?? {};
    if (!pageParams) return entry;
    const data = {
        pages: pages.slice(0, CACHED_PAGES),
        pageParams: pageParams.slice(0, CACHED_PAGES),
    };
    return { ...entry, state: { ...entry.state, data } };
}

const persister = experimental_createQueryPersister({
    storage: cache,
    maxAge: CACHE_DAYS * 24 * 60 * 60 * 1000,
    serialize: (entry) => JSON.stringify(firstPages(entry)),
    refetchOnRestore: 'always',
    filters: { predicate: (query) => !query.meta?.isTransient },
});

/** Every query paints from the device first, unless it sets `meta: { isTransient: true }`. */
export const queryClient = new QueryClient({
    defaultOptions: {
        // Failing at once lets a screen say "offline"; all is fetched again on reconnect.
        queries: { persister: persister.persisterFn, networkMode: 'always', retry: false },
        mutations: { networkMode: 'always' },
    },
});

/** Changes a query's data, and its copy on the device. */
export function updateQuery(queryKey, updater) {
    if (queryClient.setQueryData(queryKey, updater) === undefined) return;
    persister.persistQueryByKey(queryKey, queryClient);
}

/** Fetches again every query whose key starts with one of these. */
export const refreshQueries = (...queryKeys) =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
