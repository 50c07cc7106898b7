// How a ReservationChange updates the cached availability, which the day bars draw.
import { updatePages } from '../stores/queryPages';
import { compareByStart } from '../utils/reservations/reservationFilters';
import { ACTIVE_STATUSES } from '../utils/reservations/statuses';
import { isWithinDayOf } from '../utils/time/isWithinDayOf';
import { filterOverlapping, getDayRange, toTimeRange } from '../utils/time/timeRanges';
import { addDays } from '../utils/time/wallClock';
import { getCachedUser } from './profile';
import { queryGroups } from './queryGroups';
import { resourcesQuery } from './resources';

const DAILY = 'resourceDays';

function getWindow([, , date, dayCount]) {
  return { start: getDayRange(date).start, end: getDayRange(addDays(date, dayCount)).start };
}

function toReservedInterval({ id, start, end, userId, userDisplayName, description }) {
  return { reservationId: id, start, end, userId, userDisplayName, description };
}

function listChangedIds({ rows, removedIds }) {
  return new Set([...rows.map(({ id }) => id), ...removedIds]);
}

function holdsAnyOf(availability, reservationIds) {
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
  const patchItem = (availability, resourceId, range) =>
    patchAvailability(availability, { resourceId, range, rows: change.rows, changedIds });
  const changedIds = listChangedIds(change);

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

/** The server computes buffers and the remaining quota, so availability that has them is reloaded. */
export function invalidateDayBars(cache, change) {
  const resources = cache.getData(resourcesQuery.key)?.items ?? [];
  const getRules = (resourceId) => resources.find(({ id }) => id === resourceId)?.rules;
  const hasBuffer = ({ resourceId }) => Boolean(getRules(resourceId)?.bufferMinutes);
  const usesQuota = ({ resourceId, userId }) =>
    userId === getCachedUser(cache)?.id && Boolean(getRules(resourceId)?.weeklyQuotaMinutes);
  const changedIds = listChangedIds(change);

  function isAffected({ key, data }) {
    const isDaily = key[1] === DAILY;
    const resourceId = isDaily ? key[2] : key[1];
    const rows = change.rows.filter((row) => resourceId === null || row.resourceId === resourceId);
    const isInWindow = (row) => isDaily || isWithinDayOf(toTimeRange(row), getWindow(key));
    const availabilities =
      (isDaily ? data?.pages.flatMap((page) => page.items) : data?.items) ?? [];
    return (
      rows.some((row) => usesQuota(row) || (hasBuffer(row) && isInWindow(row))) ||
      availabilities.some(
        (item) => hasBuffer({ resourceId, ...item }) && holdsAnyOf(item, changedIds),
      )
    );
  }

  cache.invalidateMatching(queryGroups.availability, isAffected);
}
