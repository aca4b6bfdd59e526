import { useInfiniteQuery } from '@tanstack/react-query';

/** Reads a paged list through `fetchPage(page, { signal })`. Pass the result to PagedList. */
export function usePagedQuery(queryKey, fetchPage, options) {
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, { signal }),
        initialPageParam: null,
        getNextPageParam: (list) => list.nextPage,
        ...options,
    });
    const {
        data,
        error,
        refetch,
        fetchNextPage,
        hasNextPage,
        isFetching,
        isFetchingNextPage,
        isFetchNextPageError,
    } = query;
    return {
        data,
        error,
        refetch,
        isFetchingNextPage,
        isFetchNextPageError,
        items: data?.pages.flatMap((list) => list.items) ?? [],
        loadMore: () =>
            hasNextPage && !isFetchingNextPage && fetchNextPage({ cancelRefetch: !isFetching }),
    };
}
