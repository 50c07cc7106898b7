import { useMemo } from 'react';

import { hasNextPage, mergePages } from '../stores/queryPages';
import { useAccount } from './account/useAccount';
import { useCachedQuery } from './useCachedQuery';

/**
 * `useCachedQuery` for a keyset list. `items` is undefined until the first page is known, and
 * `isComplete` is true once the last one is.
 */
export function usePagedQuery(options) {
  const { cache } = useAccount();
  const query = useCachedQuery(options);
  const { data } = query;
  const hasMore = Boolean(data) && hasNextPage(data);

  return {
    ...query,
    items: useMemo(() => data && mergePages(data), [data]),
    firstPage: data?.pages[0],
    hasMore,
    isComplete: Boolean(data) && !hasMore,
    loadMore() {
      cache.fetchNextPage(options);
    },
  };
}
