import {
  compareByStart,
  matchesScope,
  startsBefore,
} from '../../../utils/reservations/reservationFilters';

/** Whether the server would have included `reservation` in the loaded pages of `list`. */
function isCoveredBy(reservation, { scope, rows, hasMore }) {
  if (!scope || !matchesScope(reservation, scope)) return false;
  return !hasMore || compareByStart(reservation, rows.at(-1)) <= 0;
}

/** Whether the loaded pages of `list` hold every reservation of `filter` that starts before `windowEnd`. */
export function coversWindow({ scope, rows, hasMore }, filter, windowEnd) {
  if (!scope || !matchesScope(filter, scope)) return false;
  return !hasMore || (rows.length > 0 && !startsBefore(rows.at(-1), windowEnd));
}

/**
 * Combines cached lists into one, sorted by start. A later list replaces the rows that it covers,
 * so a reservation that has since been removed does not return from an earlier list.
 * @param {{scope: ?object, rows: object[], hasMore: boolean}[]} lists Oldest response first.
 *   A list without a `scope` only adds rows.
 */
export function mergeReservationLists(lists) {
  const rowsById = new Map();
  for (const list of lists) {
    for (const row of rowsById.values()) {
      if (isCoveredBy(row, list)) rowsById.delete(row.id);
    }
    for (const row of list.rows) rowsById.set(row.id, row);
  }
  return [...rowsById.values()].sort(compareByStart);
}
