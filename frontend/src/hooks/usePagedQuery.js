import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Queries a list of the API. `fetchPage(cursor)` resolves to `{ items, nextCursor }`.
 * The result has `items`, undefined until the first page is loaded, and `firstPage` for a list's extra fields.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  const {
    data,
    dataUpdatedAt,
    isPending,
    isFetched,
    isError,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  function loadNextPage() {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    items,
    firstPage: data?.pages[0],
    dataUpdatedAt,
    isPending,
    isFetched,
    isError,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    loadNextPage,
    refetch,
  };
}
