import { useEffect, useState } from 'react';

import { SCROLL_DELAY_MS, useRevealedItem } from '../../hooks/useRevealedItem';

// By then the list has scrolled to the message and reported its position.
const ARRIVAL_DELAY_MS = SCROLL_DELAY_MS + 400;

/**
 * Loads pages until `link.messageId` is among them, then reveals it as `useRevealedItem` does.
 * While `isSeeking`, the list is at its newest message only in passing.
 */
export function useLinkedMessage(query, link) {
  const { items, hasMore, isLoadingMore, error, loadMore } = query;
  const [reachedLink, setReachedLink] = useState(null);
  const index = items.findIndex(({ id }) => id === link.messageId);
  const isLoaded = index >= 0;
  const isInOlderPage = hasMore && link.messageId < items.at(-1).id;
  const isSeeking = link !== reachedLink && (isInOlderPage || index > 0);
  const reveal = useRevealedItem(link, isLoaded ? { index } : null);

  const needsNextPage = isSeeking && isInOlderPage && !isLoadingMore && !error;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => setReachedLink(link), ARRIVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, link]);

  return { ...reveal, isSeeking };
}
