import { fetchReservation } from '../../api/reservations';
import { queryGroups } from '../../stores/queryGroups';
import { useCachedQuery } from '../useCachedQuery';
import { useCachedReservation } from './useCachedReservation';

/**
 * One reservation with its history. Until it loads, `data` is the row of a cached list, which has
 * no `history`, so the reservation also opens offline.
 */
export function useReservation(reservationId) {
  const query = useCachedQuery({
    key: [queryGroups.reservation, reservationId],
    load: (http) => fetchReservation(http, reservationId),
  });
  const needsCachedRow = !query.data && query.error?.code !== 'not_found';
  const cachedRow = useCachedReservation(needsCachedRow ? reservationId : undefined);

  return { ...query, data: query.data ?? cachedRow };
}
