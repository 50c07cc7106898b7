import { isAccessLost } from '../api/convertApiError';
import { MAX_PAGE_SIZE } from '../api/createHttpClient';
import { fetchReservation, fetchReservations } from '../api/reservations';
import { scheduleGroups } from '../queries/queryGroups';
import { applyReservations } from '../queries/reservationCopies';
import { createReservationQuery } from '../queries/reservations';

/**
 * Returns `updateReservations(ids)`, which requests those reservations and patches their cached
 * copies. The ids that arrive during a request share the next one.
 */
export function createReservationUpdater({ http, cache }) {
  const pendingIds = new Set();
  let isRunning = false;

  async function fetchRows(ids) {
    // The detail includes the history, which an open detail screen would have to request again.
    if (ids.length === 1 && cache.getData(createReservationQuery(ids[0]).key)) {
      return fetchReservation(http, ids[0]).then(
        (detail) => [detail],
        (error) => (isAccessLost(error) ? [] : Promise.reject(error)),
      );
    }
    return (await fetchReservations(http, { id: ids, limit: MAX_PAGE_SIZE })).items;
  }

  async function updateBatch() {
    const ids = [...pendingIds].slice(0, MAX_PAGE_SIZE);
    ids.forEach((id) => pendingIds.delete(id));
    const rows = await fetchRows(ids).catch(() => null);
    if (!rows) return cache.invalidateGroups(...scheduleGroups);
    const removedIds = ids.filter((id) => !rows.some((row) => row.id === id));
    applyReservations(cache, rows, removedIds);
  }

  return async function updateReservations(ids) {
    ids.forEach((id) => pendingIds.add(id));
    if (isRunning) return;
    isRunning = true;
    try {
      while (pendingIds.size > 0) await updateBatch();
    } finally {
      isRunning = false;
    }
  };
}
