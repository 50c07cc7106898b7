import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { getQueryId } from '../stores/createQueryCache';
import { useAccount } from './account/useAccount';
import { useCachedQuery } from './useCachedQuery';

/**
 * `useCachedQuery` for a keyset list. A reload covers the pages that the user has scrolled through.
 * `items` is undefined until the first page is known.
 * @param {object} options The options of `useCachedQuery`, with `loadPage` instead of `load`.
 * @param {(http: object, cursor?: string) => Promise<{items: object[], nextCursor: ?string}>} options.loadPage
 */
export function usePagedQuery({ loadPage, ...options }) {
  const { http, cache } = useAccount();
  const id = getQueryId(options.key);
  const [pageRequest, setPageRequest] = useState(null);
  const requestedPageCount = pageRequest?.id === id ? pageRequest.pageCount : 1;

  async function appendPage(pages) {
    return [...pages, await loadPage(http, pages.at(-1)?.nextCursor)];
  }

  async function load() {
    let pages = await appendPage([]);
    while (pages.length < requestedPageCount && pages.at(-1).nextCursor) {
      pages = await appendPage(pages);
    }
    return { pages };
  }

  const query = useCachedQuery({ ...options, load });
  const pages = query.data?.pages;
  const hasMore = Boolean(pages?.at(-1).nextCursor);
  const isLoadingMore = hasMore && pages.length < requestedPageCount && !query.error;
  const canAppend = isLoadingMore && !query.isFetching && !query.isStale;

  const fetchNextPage = useEffectEvent(() =>
    cache.fetchQuery(id, async (data) => ({ pages: await appendPage(data.pages) }), options),
  );
  useEffect(() => {
    if (canAppend) fetchNextPage();
  }, [canAppend, pages]);

  return {
    ...query,
    items: useMemo(() => pages && mergePages(pages), [pages]),
    firstPage: pages?.[0],
    hasMore,
    isLoadingMore,
    loadMore() {
      if (hasMore && !isLoadingMore) setPageRequest({ id, pageCount: pages.length + 1 });
    },
  };
}

/** A row that was edited between two page requests can be on both pages; the later one is kept. */
function mergePages(pages) {
  const itemsById = new Map();
  for (const item of pages.flatMap((page) => page.items)) {
    itemsById.delete(item.id);
    itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
