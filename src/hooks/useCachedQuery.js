import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { selectIsOffline } from '../stores/createConnectionStore';
import { EMPTY_ENTRY, getQueryId } from '../stores/createQueryCache';
import { POLL_INTERVAL_MS } from '../sync/createPollingSource';
import { useAccount } from './account/useAccount';

/**
 * Returns the cached result for `key` at once, and reloads it when it is stale or invalidated.
 * Do not call it in a `memo` component: there, React 19.2 never updates `useEffectEvent`.
 * @param {object} options
 * @param {unknown[]} options.key Starts with a group of `queryGroups`. It must not contain the
 *   current time: `load` reads the clock.
 * @param {(http: import('axios').AxiosInstance) => Promise<object>} options.load
 * @param {boolean} [options.isEnabled]
 * @param {boolean} [options.isPersistent] False keeps the result out of the device's storage.
 * @param {boolean} [options.isPolled] True also reloads it every minute, for data that other users
 *   change without a notification to this one.
 */
export function useActiveQuery({ key, load, isEnabled = true, isPersistent = true, isPolled }) {
  const { http, cache, connectionStore } = useAccount();
  const id = getQueryId(key);
  const entry = useStore(cache.store, (entries) => entries[id] ?? EMPTY_ENTRY);
  const connection = useStore(connectionStore);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const fetchIfStale = useEffectEvent(() =>
    cache.fetchQueryIfStale(id, () => load(http), { isPersistent }),
  );
  useEffect(() => {
    if (isEnabled) fetchIfStale();
  }, [id, entry.revision, isEnabled]);

  useEffect(() => {
    if (!isEnabled || !isPolled) return undefined;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') fetchIfStale();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, isEnabled, isPolled]);

  async function refresh() {
    setIsRefreshing(true);
    await cache.fetchQuery(id, () => load(http), { isPersistent });
    setIsRefreshing(false);
  }

  return {
    data: entry.data,
    error: entry.error,
    updatedAt: entry.updatedAt,
    isFetching: entry.isFetching,
    isStale: entry.isStale,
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
