// How a ReservationChange updates the cached availability, which the day bars draw.
import { updatePages } from '../stores/queryPages';
import { compareByStart } from '../utils/reservations/reservationFilters';
import { ACTIVE_STATUSES } from '../utils/reservations/statuses';
import { filterOverlapping, getDayRange } from '../utils/time/timeRanges';
import { addDays } from '../utils/time/wallClock';
import { DAILY } from './availability';
import { queryGroups } from './queryGroups';

export function getWindow([, , date, dayCount]) {
  return { start: getDayRange(date).start, end: getDayRange(addDays(date, dayCount)).start };
}

function toReservedInterval({ id, start, end, userId, userDisplayName, description }) {
  return { reservationId: id, start, end, userId, userDisplayName, description };
}

export function listChangedIds({ rows, removedIds }) {
  return new Set([...rows.map(({ id }) => id), ...removedIds]);
}

export function holdsAnyOf(availability, reservationIds) {
  return ACTIVE_STATUSES.some((status) =>
    availability[status].some(({ reservationId }) => reservationIds.has(reservationId)),
  );
}

/** An availability lists its intervals under the name of their status. */
function patchAvailability(availability, { resourceId, range, rows, changedIds }) {
  const addedRows = filterOverlapping(
    rows.filter((row) => row.resourceId === resourceId),
    range,
  );
  if (addedRows.length === 0 && !holdsAnyOf(availability, changedIds)) return availability;

  const listIntervals = (status) =>
    [
      ...availability[status].filter(({ reservationId }) => !changedIds.has(reservationId)),
      ...addedRows.filter((row) => row.status === status).map(toReservedInterval),
    ].sort(compareByStart);
  return {
    ...availability,
    approved: listIntervals('approved'),
    pending: listIntervals('pending'),
  };
}

export function patchDayBars(cache, change) {
  const changedIds = listChangedIds(change);
  const patchItem = (availability, resourceId, range) =>
    patchAvailability(availability, { resourceId, range, rows: change.rows, changedIds });

  cache.updateGroup(queryGroups.availability, (data, key) => {
    if (key[1] === DAILY) {
      return updatePages(data, (days) =>
        days.map((day) => patchItem(day, key[2], getDayRange(day.id))),
      );
    }
    const range = getWindow(key);
    const items = data.items.map((item) => patchItem(item, item.resourceId, range));
    return items.every((item, index) => item === data.items[index]) ? data : { ...data, items };
  });
}
