import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isAccessLost } from '../../../api/convertApiError';
import { useAccount } from '../../../hooks/account/useAccount';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { readCachedLists, selectListEntries } from '../../../queries/reservationCopies';
import {
  createUpcomingQuery,
  pastReservationsQuery,
  UPCOMING,
} from '../../../queries/reservations';
import {
  compareByStart,
  hasEnded,
  matchesScope,
  startsBefore,
} from '../../../utils/reservations/reservationFilters';
import { useCachedReservation } from '../useCachedReservation';
import { coversWindow, mergeReservationLists } from './mergeReservationLists';

/** All cached lists, their rows and the time of the latest response; null if disabled or empty. */
function useMergedLists(isEnabled) {
  const { cache } = useAccount();
  const entries = useStore(
    cache.store,
    useShallow((state) => (isEnabled ? selectListEntries(state) : {})),
  );

  return useMemo(() => {
    const lists = readCachedLists(entries).map(({ key: [, kind, scope], ...list }) => ({
      ...list,
      scope: kind === UPCOMING ? scope : null,
    }));
    if (lists.length === 0) return null;
    return { lists, rows: mergeReservationLists(lists), updatedAt: lists.at(-1).updatedAt };
  }, [entries]);
}

function includeRow(rows, row) {
  return !row || rows.some(({ id }) => id === row.id) ? rows : [...rows, row].sort(compareByStart);
}

/**
 * The reservations that have not ended at `now` and start before `windowEnd`, as a paged query.
 * The window is applied on the device, so changing it costs no request. Until the server answers
 * for this resource and user, the rows are derived from the other cached lists. `isPartial` means
 * that the server cannot be reached, and that the saved lists may lack some of the rows.
 * @param {object} [options.savedReservation] Listed before a page includes it.
 */
export function useUpcomingReservations({
  resourceId = null,
  isMine,
  now,
  windowEnd = Infinity,
  savedReservation,
}) {
  const { session } = useAccount();
  const userId = isMine ? session.userId : null;
  const query = usePagedQuery({ ...createUpcomingQuery({ resourceId, userId }), isPolled: true });
  const isCurrent = Boolean(query.data) && !query.isStale && !query.isOffline;
  const merged = useMergedLists(!isCurrent && !isAccessLost(query.error));
  const rows = isCurrent ? query.items : merged?.rows;
  const savedRow = useCachedReservation(savedReservation?.id) ?? savedReservation;
  const isComplete = isCurrent && !query.hasMore;
  const extraRow = isComplete ? undefined : savedRow;

  const items = useMemo(
    () =>
      includeRow(rows ?? [], extraRow).filter(
        (row) =>
          matchesScope(row, { resourceId, userId }) &&
          !hasEnded(row, now) &&
          startsBefore(row, windowEnd),
      ),
    [rows, extraRow, resourceId, userId, now, windowEnd],
  );

  const lastRow = query.items?.at(-1);
  const hasMore = query.hasMore && (!lastRow || startsBefore(lastRow, windowEnd));
  const isCovered =
    (Boolean(query.data) && !hasMore) ||
    Boolean(merged?.lists.some((list) => coversWindow(list, { resourceId, userId }, windowEnd)));
  // Online, an empty derived result may be outdated, so the screen waits for the response.
  const isKnown = items.length > 0 || (isCovered && (Boolean(query.data) || query.isOffline));
  return {
    ...query,
    data: isKnown ? items : undefined,
    items,
    updatedAt: query.updatedAt ?? merged?.updatedAt ?? now,
    isPartial: !isCovered && (query.isOffline || Boolean(query.error)),
    hasMore,
    loadMore: hasMore ? query.loadMore : undefined,
  };
}

/** The user's reservations that have ended at `now`, newest first, as a paged query. */
export function usePastReservations({ now }) {
  const query = usePagedQuery(pastReservationsQuery);
  const rows = query.items;
  const items = useMemo(() => (rows ?? []).filter((row) => hasEnded(row, now)), [rows, now]);
  const isPartial = query.hasMore && (query.isOffline || Boolean(query.error));
  return { ...query, items, isPartial };
}
