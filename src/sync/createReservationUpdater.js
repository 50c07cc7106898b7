import { isAccessLost } from '../api/convertApiError';
import { MAX_PAGE_SIZE } from '../api/createHttpClient';
import { fetchApprovalChanges, fetchReservation, fetchReservationsById } from '../api/reservations';
import { getCachedUser } from '../queries/profile';
import { queryGroups, scheduleGroups } from '../queries/queryGroups';
import { applyReservations } from '../queries/reservationCopies';
import { fetchRuleResults, findVisibleRuleResults } from '../queries/reservationRules';

const ASSESSED_GROUPS = [queryGroups.approvals, queryGroups.series, queryGroups.reservation];

/**
 * Returns `updateReservations(resourceId, ids)`, which brings every cached copy of those
 * reservations up to date with one request. The ids that arrive during a request share the next one.
 */
export function createReservationUpdater({ http, cache }) {
  // The resource id of each reservation that awaits its request, by reservation id.
  const pendingChanges = new Map();
  let isRunning = false;

  /** Resolves with `{rows, ...computed}`, from the route that also updates the open screen. */
  async function fetchChanges(ids, resourceIds) {
    const openDetails = cache.listActiveEntries(queryGroups.reservation);
    // The detail includes the history.
    if (ids.length === 1 && openDetails.some(({ data }) => data.id === ids[0])) {
      return fetchReservation(http, ids[0]).then(
        (detail) => ({ rows: [detail] }),
        (error) => (isAccessLost(error) ? { rows: [] } : Promise.reject(error)),
      );
    }
    const dayBars = resourceIds.length === 1 && findVisibleRuleResults(cache, resourceIds[0]);
    if (dayBars) return fetchRuleResults(http, dayBars, ids);
    if (getCachedUser(cache)?.assignedResourceIds.some((id) => resourceIds.includes(id))) {
      const approvalPage = await fetchApprovalChanges(http, ids);
      return { rows: approvalPage.changedReservations, approvalPage };
    }
    return { rows: await fetchReservationsById(http, ids) };
  }

  async function updateBatch() {
    const ids = [...pendingChanges.keys()].slice(0, MAX_PAGE_SIZE);
    const resourceIds = [...new Set(ids.map((id) => pendingChanges.get(id)))];
    ids.forEach((id) => pendingChanges.delete(id));
    const { rows, ...computed } = await fetchChanges(ids, resourceIds).catch(() => ({}));
    if (!rows) return cache.invalidateGroups(...scheduleGroups);

    const removedIds = ids.filter((id) => !rows.some((row) => row.id === id));
    applyReservations(cache, rows, removedIds, computed);
    // More requests lie near the change than one page holds.
    if (computed.approvalPage?.nextCursor) cache.invalidateGroups(...ASSESSED_GROUPS);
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
