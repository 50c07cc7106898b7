import dayjs from 'dayjs';
import { useMemo } from 'react';

import { ApiError } from '../../api/convertApiError';
import { MAX_PAGE_SIZE } from '../../api/createHttpClient';
import { fetchReservations } from '../../api/reservations';
import { fetchAvailability } from '../../api/resources';
import { queryGroups } from '../../stores/queryGroups';
import { combineQueries } from '../../utils/combineQueries';
import { listLoadedDays, splitAvailabilityByDay } from '../../utils/resources/resourceDays';
import { addDays, toDateString } from '../../utils/time/wallClock';
import { usePagedQuery } from '../usePagedQuery';

const DAYS_PER_PAGE = 28;

/** One item per day. The cursor is the first date of a page, and there is always a next page. */
function useDailyAvailability(resourceId) {
  return usePagedQuery({
    key: [queryGroups.availability, 'resourceDays', resourceId],
    isPolled: true,
    async loadPage(http, firstDate = toDateString(Date.now())) {
      const nextCursor = addDays(firstDate, DAYS_PER_PAGE);
      const { items } = await fetchAvailability(http, {
        resourceId,
        from: dayjs(firstDate).toISOString(),
        to: dayjs(nextCursor).toISOString(),
      });
      if (items.length === 0) throw new ApiError('not_found', { status: 404 });
      return { items: splitAvailabilityByDay(items[0], firstDate, DAYS_PER_PAGE), nextCursor };
    },
  });
}

function useResourceReservations(resourceId) {
  return usePagedQuery({
    key: [queryGroups.reservations, 'resourceDays', resourceId],
    isPolled: true,
    loadPage: (http, cursor) =>
      fetchReservations(http, {
        resourceId,
        from: dayjs().startOf('day').toISOString(),
        status: ['pending', 'approved'],
        limit: MAX_PAGE_SIZE,
        cursor,
      }),
  });
}

/** A query whose `days` are the loaded days of one resource from `today`; `loadMore` adds days. */
export function useResourceDays(resourceId, today) {
  const availabilityQuery = useDailyAvailability(resourceId);
  const reservationsQuery = useResourceReservations(resourceId);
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
      // Until both first pages are known, the list is empty and asks for more.
      if (!dailyAvailability || !reservations) return;
      (isLimitedByReservations ? reservationsQuery : availabilityQuery).loadMore();
    },
  };
}
