import { useStore } from 'zustand';

import { useAccount } from '../../hooks/account/useAccount';
import { findCachedReservation } from '../../queries/reservationCopies';

/** The latest copy of a reservation in any cached result, or undefined. It makes no request. */
export function useCachedReservation(reservationId) {
  const { cache } = useAccount();
  return useStore(
    cache.store,
    (entries) => reservationId && findCachedReservation(entries, reservationId),
  );
}
