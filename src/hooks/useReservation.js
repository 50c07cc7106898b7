import { useStore } from 'zustand';

import { fetchReservation } from '../api/reservations';
import { queryGroups } from '../stores/queryGroups';
import { findCachedReservation } from '../stores/reservationCache';
import { useAccount } from './useAccount';
import { useCachedQuery } from './useCachedQuery';

/**
 * One reservation with its history. Until it loads, `data` is the row of a cached list, which has
 * no `history`, so the reservation also opens offline.
 */
export function useReservation(reservationId) {
  const { cache } = useAccount();
  const query = useCachedQuery({
    key: [queryGroups.reservation, reservationId],
    load: (http) => fetchReservation(http, reservationId),
  });
  const needsCachedRow = !query.data && query.error?.code !== 'not_found';
  const cachedRow = useStore(cache.store, (entries) =>
    needsCachedRow ? findCachedReservation(entries, reservationId) : undefined,
  );
  return { ...query, data: query.data ?? cachedRow };
}
