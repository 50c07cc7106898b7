// How a ReservationChange updates what an administrator reviews: the queue, series and details.
import { mergePages, updatePages } from '../stores/queryPages';
import { isPending } from '../utils/reservations/statuses';
import { isWithinDayOf } from '../utils/time/isWithinDayOf';
import { toTimeRange } from '../utils/time/timeRanges';
import { markOutdatedRequests } from './approvals';
import { getCachedUser } from './profile';
import { queryGroups } from './queryGroups';
import { patchRows } from './reservationLists';

/** A series counts as one request. */
function countRequests(data) {
  return new Set(mergePages(data).map(({ id, seriesId }) => (seriesId ? `s${seriesId}` : id))).size;
}

export function patchQueue(cache, change) {
  cache.updateGroup(queryGroups.approvals, (data) => {
    const patchedData = updatePages(data, (items) => patchRows(items, change).filter(isPending));
    if (patchedData === data) return data;
    const [firstPage, ...otherPages] = patchedData.pages;
    const reviewedCount = countRequests(data) - countRequests(patchedData);
    const waitingCount = firstPage.waitingCount - reviewedCount;
    return { pages: [{ ...firstPage, waitingCount }, ...otherPages] };
  });
}

/**
 * The server computes a request's warnings from the reservations around it, so those near a change
 * are reloaded: in the queue one by one, elsewhere with their screen. The whole queue is reloaded
 * when it lacks a request, or has an earlier version of it.
 */
export function invalidateReviews(cache, { rows, removedIds }, previousRows) {
  const assignedIds = getCachedUser(cache)?.assignedResourceIds ?? [];
  const isAssigned = ({ resourceId }) => assignedIds.includes(resourceId);
  const changedRows = [...rows, ...previousRows].filter(isAssigned);
  if (changedRows.length === 0) return;

  const isNearChange = (request) =>
    !removedIds.includes(request.id) &&
    isPending(rows.find(({ id }) => id === request.id) ?? request) &&
    changedRows.some(
      (row) =>
        row.resourceId === request.resourceId &&
        row.id !== request.id &&
        isWithinDayOf(toTimeRange(row), toTimeRange(request)),
    );
  const newRequests = rows.filter(isAssigned).filter(isPending);
  const lacksAny = (requests, expectedRows) =>
    expectedRows.some(
      (row) => !requests.some(({ id, version }) => id === row.id && version >= row.version),
    );

  cache.invalidateMatching(
    queryGroups.approvals,
    ({ data }) => !data || lacksAny(mergePages(data), newRequests),
  );
  markOutdatedRequests(cache, isNearChange);
  cache.invalidateMatching(queryGroups.series, ({ key: [, seriesId], data }) => {
    const occurrences = data?.items ?? [];
    const expectedRows = newRequests.filter((row) => row.seriesId === seriesId);
    return occurrences.some(isNearChange) || lacksAny(occurrences, expectedRows);
  });
  cache.invalidateMatching(queryGroups.reservation, ({ data }) => data && isNearChange(data));
}
