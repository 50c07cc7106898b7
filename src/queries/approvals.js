import { fetchApprovalChanges, fetchApprovals } from '../api/reservations';
import { compareByStart } from '../utils/reservations/reservationFilters';
import { filterOverlapping, padRange, toTimeRange } from '../utils/time/timeRanges';
import { queryGroups } from './queryGroups';
import { getCachedRules } from './resources';

// More than the longest series (104), so that every page completes at least one request.
const PAGE_SIZE = 120;

export const approvalsQuery = {
  key: [queryGroups.approvals],
  loadPage: (http, cursor) => fetchApprovals(http, { limit: PAGE_SIZE, cursor }),
};

/** Sets `outdatedAt` on the queue's rows whose warnings and day bar a change may have altered. */
export function markOutdatedRequests(cache, isOutdated) {
  const outdatedAt = Date.now();
  cache.updateItems(queryGroups.approvals, (rows) =>
    rows.map((row) => (isOutdated(row) ? { ...row, outdatedAt } : row)),
  );
}

/** Reloads `outdatedRows` with one request, however many pages of the queue are loaded. */
export async function reloadOutdatedRequests({ http, cache }, outdatedRows) {
  const ids = outdatedRows.slice(0, PAGE_SIZE).map(({ id }) => id);
  const page = await fetchApprovals(http, { id: ids, limit: PAGE_SIZE }).catch(() => null);
  if (page?.items.length !== outdatedRows.length) {
    cache.invalidateGroups(queryGroups.approvals);
    return;
  }

  // A row that was marked again during the request keeps its mark.
  const isReloaded = (row) =>
    outdatedRows.some(({ id, outdatedAt }) => id === row.id && outdatedAt === row.outdatedAt);
  cache.updateItems(queryGroups.approvals, (rows) =>
    rows.map((row) => (isReloaded(row) ? page.items.find(({ id }) => id === row.id) : row)),
  );
}

/** The requests that cannot be approved because of `approvedRows`, which share one resource. */
export async function fetchCompetingRequests({ http, cache }, approvedRows) {
  const { items } = await fetchApprovalChanges(
    http,
    approvedRows.map(({ id }) => id),
  );
  const bufferMinutes = getCachedRules(cache, approvedRows[0].resourceId)?.bufferMinutes ?? 0;
  const isWithinBuffer = (request) =>
    filterOverlapping(approvedRows, padRange(toTimeRange(request), bufferMinutes)).length > 0;
  return items
    .filter((request) => request.conflict && isWithinBuffer(request))
    .sort(compareByStart);
}
