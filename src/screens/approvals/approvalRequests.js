import {
  compareByStart,
  hasEnded,
  startsBefore,
} from '../../utils/reservations/reservationFilters';
import { isEditedRequest } from '../../utils/reservations/statuses';

/**
 * Groups the queue's rows into requests: one reservation, or the occurrences of one series by start.
 * With `hasMore`, a series at the end is left out, because the next page may hold more of it.
 */
export function groupIntoRequests(rows, hasMore) {
  const requestsByKey = new Map();
  for (const row of rows) {
    const key = row.seriesId ? `series-${row.seriesId}` : `reservation-${row.id}`;
    if (!requestsByKey.has(key)) requestsByKey.set(key, { key, reservations: [] });
    requestsByKey.get(key).reservations.push(row);
  }
  const requests = [...requestsByKey.values()];
  requests.forEach(({ reservations }) => reservations.sort(compareByStart));

  const incompleteSeriesId = hasMore && rows.at(-1)?.seriesId;
  return incompleteSeriesId
    ? requests.filter(({ reservations }) => reservations[0].seriesId !== incompleteSeriesId)
    : requests;
}

function listReservationFlags(reservation, now) {
  const { conflict, overlappingPendingCount } = reservation;
  const timeFlag = { type: hasEnded(reservation, now) ? 'ended' : 'started' };
  return [
    conflict && { type: 'conflict', conflict },
    overlappingPendingCount > 0 && { type: 'overlapsPending', count: overlappingPendingCount },
    isEditedRequest(reservation) && { type: 'edited', editedAt: reservation.updatedAt },
    startsBefore(reservation, now) && timeFlag,
  ].filter(Boolean);
}

function listSeriesFlags(reservations, now) {
  const countRows = (predicate) => reservations.filter(predicate).length;
  return [
    { type: 'conflictDates', count: countRows((row) => row.conflict) },
    { type: 'overlapDates', count: countRows((row) => row.overlappingPendingCount > 0) },
    { type: 'endedDates', count: countRows((row) => hasEnded(row, now)) },
  ].filter(({ count }) => count > 0);
}

/** What a reviewer should know about rows of the queue, most serious first. */
export function listReviewFlags(reservations, now) {
  return reservations.length === 1
    ? listReservationFlags(reservations[0], now)
    : listSeriesFlags(reservations, now);
}

/** A text that changes whenever `reservations` change in a way that can move a review control. */
export function getLayoutKey(reservations, now) {
  return reservations
    .map((row) => {
      const flagTypes = listReservationFlags(row, now).map(({ type }) => type);
      return `${row.id}:${row.version}:${flagTypes};`;
    })
    .join('');
}
