import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { selectIsOffline } from '../stores/createConnectionStore';
import { isCoveredBySocket } from '../stores/createDeliveryStore';
import { EMPTY_ENTRY, getQueryId } from '../stores/createQueryEntries';
import { POLL_INTERVAL_MS } from '../sync/createPollingSource';
import { useLatestCallback } from '../utils/useLatestCallback';
import { useAccount } from './account/useAccount';

/**
 * Returns the cached result of a query at once, and reloads it when it is stale or invalidated.
 * @param {import('../stores/createQueryCache').Query} options The query, and:
 * @param {boolean} [options.isEnabled]
 * @param {boolean} [options.isPolled] True also reloads it every minute, unless socket events keep
 *   it current.
 */
export function useActiveQuery({ isEnabled = true, isPolled = false, ...query }) {
  const { cache, connectionStore, deliveryStore } = useAccount();
  const id = getQueryId(query.key);
  const entry = useStore(cache.store, (entries) => entries[id] ?? EMPTY_ENTRY);
  const connection = useStore(connectionStore);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const fetchIfStale = useLatestCallback(() => cache.fetchQueryIfStale(query));

  useEffect(() => cache.retainEntry(id), [cache, id]);
  useEffect(() => (isEnabled ? cache.activateEntry(id) : undefined), [cache, id, isEnabled]);

  useEffect(() => {
    if (isEnabled) fetchIfStale();
  }, [id, entry.revision, isEnabled, fetchIfStale]);

  const hasFailed = entry.error?.status >= 500;
  const pollIfDue = useLatestCallback(() => {
    const isDue = hasFailed || !isCoveredBySocket(deliveryStore, entry.updatedAt);
    if (isDue && AppState.currentState !== 'background') fetchIfStale();
  });
  const shouldPoll = isEnabled && (isPolled || hasFailed);
  useEffect(() => {
    if (!shouldPoll) return undefined;
    const timer = setInterval(pollIfDue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, shouldPoll, pollIfDue]);

  async function refresh() {
    setIsRefreshing(true);
    await cache.fetchQuery(query);
    setIsRefreshing(false);
  }

  return {
    data: entry.data,
    error: entry.error,
    updatedAt: entry.updatedAt,
    isFetching: entry.isFetching,
    isStale: entry.isStale,
    isLoadingMore: entry.isNextPageRequested && !entry.error,
    isOffline: selectIsOffline(connection),
    offlineCause: connection.isConnected ? connection.failureCode : null,
    /** True only during `refresh`, which the user starts by pulling or pressing Retry. */
    isRefreshing,
    refresh,
  };
}

/** `useActiveQuery` for a screen: it loads only while that screen is focused. */
export function useCachedQuery({ isEnabled = true, ...options }) {
  const isFocused = useIsFocused();
  return useActiveQuery({ ...options, isEnabled: isEnabled && isFocused });
}
