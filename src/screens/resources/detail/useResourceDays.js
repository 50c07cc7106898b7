import { useMemo } from 'react';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { createDailyAvailabilityQuery } from '../../../queries/availability';
import { createResourceReservationsQuery } from '../../../queries/reservations';
import { listLoadedDays } from '../../../utils/resources/resourceDays';
import { combineQueries } from '../combineQueries';

/** A query whose `days` are the loaded days of one resource from `today`; `loadMore` adds days. */
export function useResourceDays(resourceId, today) {
  const availabilityQuery = usePagedQuery({
    ...createDailyAvailabilityQuery(resourceId),
    isPolled: true,
  });
  const reservationsQuery = usePagedQuery({
    ...createResourceReservationsQuery(resourceId),
    isPolled: true,
  });
  const { items: dailyAvailability } = availabilityQuery;
  const { items: reservations, hasMore: hasMoreReservations } = reservationsQuery;

  const days = useMemo(
    () =>
      dailyAvailability && reservations
        ? listLoadedDays({ dailyAvailability, reservations, hasMoreReservations, today })
        : [],
    [dailyAvailability, reservations, hasMoreReservations, today],
  );
  const isLimitedByReservations =
    hasMoreReservations && days.at(-1)?.date !== dailyAvailability?.at(-1).id;

  return {
    ...combineQueries(availabilityQuery, reservationsQuery),
    data: days.length > 0 ? days : undefined,
    days,
    isLoadingMore: availabilityQuery.isLoadingMore || reservationsQuery.isLoadingMore,
    loadMore() {
      // Until both first pages are known, the list is empty and fires `onEndReached`.
      if (!dailyAvailability || !reservations) return;
      (isLimitedByReservations ? reservationsQuery : availabilityQuery).loadMore();
    },
  };
}
