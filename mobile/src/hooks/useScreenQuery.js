import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

const POLL_EVERY_MS = 5000;
const PAGE_SIZE = 40;

/** A hidden screen stops listening, and so refreshes when it is shown again. */
function useWhileShown({ poll = false, ...options }) {
  const shouldPoll = typeof poll === 'function' ? poll : () => poll;
  return {
    subscribed: useIsFocused(),
    // A refresh reads every loaded page, so a long list asks less often.
    refetchInterval: ({ state: { data } }) =>
      data !== undefined && shouldPoll(data)
        ? POLL_EVERY_MS * (data.pages?.length ?? 1)
        : false,
    ...options,
  };
}

/** `useQuery` for a screen. `poll` is true, or a test of the data. */
export const useScreenQuery = options => useQuery(useWhileShown(options));

/**
 * The same for one of the API's lists. `fetchPage` gets `{cursor, limit}`. Adds
 * `items`, `firstPage` for what a list carries beside them, and a `listKey` that
 * changes with the filters.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      fetchPage({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...useWhileShown(options),
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  return {
    ...query,
    items,
    firstPage: pages?.[0],
    listKey: hashKey(options.queryKey),
  };
}
