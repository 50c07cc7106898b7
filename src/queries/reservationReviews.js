// How a ReservationChange updates what an administrator reviews: the queue, series and details.
import { mergePages, updatePages } from '../stores/queryPages';
import { isPending } from '../utils/reservations/statuses';
import { isWithinDayOf } from '../utils/time/isWithinDayOf';
import { toTimeRange } from '../utils/time/timeRanges';
import { markOutdatedRequests } from './approvals';
import { getCachedUser } from './profile';
import { queryGroups } from './queryGroups';
import { patchRows } from './reservationLists';

const isSameVersion = (a, b) => a.id === b.id && a.version === b.version;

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
 * Stores the warnings and day bars of `requests`, which the server assessed after the change of
 * `rows`. A new request is the last of the queue, so it is added only when the last page is loaded.
 */
export function patchAssessments(cache, { rows }, { items: requests, waitingCount }) {
  const findRequest = (copy) => requests.find((request) => isSameVersion(request, copy));
  function patchWarnings(copy) {
    const request = findRequest(copy);
    if (!request) return copy;
    const { conflict, overlappingPendingCount } = request;
    return { ...copy, conflict, overlappingPendingCount };
  }
  // `rows` are sorted by start, and `requests` as the queue is.
  const changedRequests = requests.filter((request) =>
    rows.some((row) => isSameVersion(row, request)),
  );

  cache.updateGroup(queryGroups.approvals, (data) => {
    const loadedIds = new Set(mergePages(data).map(({ id }) => id));
    const newRequests = changedRequests.filter(({ id }) => !loadedIds.has(id));
    const pages = data.pages.map((page) => {
      const items = page.items.map((copy) => findRequest(copy) ?? copy);
      return { ...page, waitingCount, items: page.nextCursor ? items : [...items, ...newRequests] };
    });
    return { pages };
  });
  cache.updateGroup(queryGroups.series, (series) =>
    series.items.some(findRequest) ? { ...series, items: series.items.map(patchWarnings) } : series,
  );
  cache.updateGroup(queryGroups.reservation, patchWarnings);
}

/**
 * The server computes a request's warnings from the reservations around it, so those near a change
 * are reloaded, unless they are among `assessedRequests`: in the queue one by one, elsewhere with
 * their screen. The whole queue is reloaded when it lacks a request, or has an earlier version of it.
 */
export function invalidateReviews(
  cache,
  { rows, removedIds },
  previousRows,
  assessedRequests = [],
) {
  const assignedIds = getCachedUser(cache)?.assignedResourceIds ?? [];
  const isAssigned = ({ resourceId }) => assignedIds.includes(resourceId);
  const changedRows = [...rows, ...previousRows].filter(isAssigned);
  if (changedRows.length === 0) return;

  const lacksAssessment = ({ id }) => !assessedRequests.some((request) => request.id === id);
  const isNearChange = (request) =>
    lacksAssessment(request) &&
    !removedIds.includes(request.id) &&
    isPending(rows.find(({ id }) => id === request.id) ?? request) &&
    changedRows.some(
      (row) =>
        row.resourceId === request.resourceId &&
        row.id !== request.id &&
        isWithinDayOf(toTimeRange(row), toTimeRange(request)),
    );
  const newRequests = rows.filter(isAssigned).filter(isPending).filter(lacksAssessment);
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
