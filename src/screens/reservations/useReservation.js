import { isAccessLost } from '../../api/convertApiError';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { createReservationQuery } from '../../queries/reservations';
import { useCachedReservation } from './useCachedReservation';

/**
 * One reservation with its history. Until it loads, `data` is the row of a cached list, which has
 * no `history`, so the reservation also opens offline.
 */
export function useReservation(reservationId) {
  const query = useCachedQuery(createReservationQuery(reservationId));
  const needsCachedRow = !query.data && !isAccessLost(query.error);
  const cachedRow = useCachedReservation(needsCachedRow ? reservationId : undefined);

  return { ...query, data: query.data ?? cachedRow };
}
