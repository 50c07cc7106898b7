import { isAccessLost } from '../api/convertApiError';
import { MAX_PAGE_SIZE } from '../api/createHttpClient';
import { fetchApprovalChanges, fetchReservation, fetchReservationsById } from '../api/reservations';
import { getCachedUser } from '../queries/profile';
import { queryGroups, scheduleGroups } from '../queries/queryGroups';
import { applyReservations } from '../queries/reservationCopies';
import { createReservationQuery } from '../queries/reservations';

const ASSESSED_GROUPS = [queryGroups.approvals, queryGroups.series, queryGroups.reservation];

/**
 * Returns `updateReservations(resourceId, ids)`, which brings every cached copy of those
 * reservations up to date with one request. The ids that arrive during a request share the next one.
 */
export function createReservationUpdater({ http, cache }) {
  // The resource id of each reservation that awaits its request, by reservation id.
  const pendingChanges = new Map();
  let isRunning = false;

  /** Resolves with `{rows, approvalPage?}`, from the route that leaves the least to reload. */
  async function fetchChanges(ids, resourceIds) {
    // The detail includes the history, which an open detail screen would have to request again.
    if (ids.length === 1 && cache.isObserved(createReservationQuery(ids[0]).key)) {
      return fetchReservation(http, ids[0]).then(
        (detail) => ({ rows: [detail] }),
        (error) => (isAccessLost(error) ? { rows: [] } : Promise.reject(error)),
      );
    }
    if (getCachedUser(cache)?.assignedResourceIds.some((id) => resourceIds.includes(id))) {
      const approvalPage = await fetchApprovalChanges(http, ids);
      return { rows: approvalPage.changedReservations, approvalPage };
    }
    return { rows: await fetchReservationsById(http, ids) };
  }

  async function updateBatch() {
    const ids = [...pendingChanges.keys()].slice(0, MAX_PAGE_SIZE);
    const resourceIds = ids.map((id) => pendingChanges.get(id));
    ids.forEach((id) => pendingChanges.delete(id));
    const { rows, approvalPage } = await fetchChanges(ids, resourceIds).catch(() => ({}));
    if (!rows) return cache.invalidateGroups(...scheduleGroups);

    const removedIds = ids.filter((id) => !rows.some((row) => row.id === id));
    applyReservations(cache, rows, removedIds, approvalPage);
    // More requests lie near the change than one page holds.
    if (approvalPage?.nextCursor) cache.invalidateGroups(...ASSESSED_GROUPS);
  }

  return async function updateReservations(resourceId, ids) {
    ids.forEach((id) => pendingChanges.set(id, resourceId));
    if (isRunning) return;
    isRunning = true;
    try {
      while (pendingChanges.size > 0) await updateBatch();
    } finally {
      isRunning = false;
    }
  };
}
