// How a ReservationChange updates the results of searches for free time, which the server computes.
import { isWithinDayOf } from '../utils/time/isWithinDayOf';
import { toTimeRange } from '../utils/time/timeRanges';
import { queryGroups } from './queryGroups';
import { usesOwnQuota } from './reservationRules';

/** Invalidates the searches that `change` can alter. `previousRows` are the cached earlier copies. */
export function invalidateSearches(cache, { rows, removedIds }, previousRows) {
  const existingIds = [
    ...rows.filter(({ version }) => version > 1).map(({ id }) => id),
    ...removedIds,
  ];
  // Without its earlier copy, a reservation may have left any time on any resource.
  if (existingIds.some((id) => !previousRows.some((row) => row.id === id))) {
    cache.invalidateGroups(queryGroups.freeResources, queryGroups.suggestions);
    return;
  }

  const changedRows = [...rows, ...previousRows];
  cache.invalidateMatching(
    queryGroups.freeResources,
    ({ key: [, interval] }) =>
      interval &&
      changedRows.some(
        (row) => usesOwnQuota(cache, row) || isWithinDayOf(toTimeRange(row), toTimeRange(interval)),
      ),
  );
  cache.invalidateMatching(
    queryGroups.suggestions,
    ({ key: [, resourceId] }) =>
      resourceId === 'extensions' || changedRows.some((row) => row.resourceId === resourceId),
  );
}
