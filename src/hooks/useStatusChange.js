import { changeReservationStatus } from '../api/reservations';
import { changeSeriesStatus } from '../api/series';
import { queryGroups, scheduleGroups } from '../stores/queryGroups';
import { applyReservations } from '../stores/reservationCache';
import { useAccount } from './useAccount';
import { useMutation } from './useMutation';

async function sendStatusChange(http, reservations, action, reason) {
  if (reservations.length > 1) {
    return (await changeSeriesStatus(http, reservations, action, reason)).results;
  }
  const reservation = await changeReservationStatus(http, reservations[0], action, reason);
  return [{ reservation, error: null }];
}

/**
 * A `useMutation` whose `run(reservations, reason)` changes one reservation, or several occurrences
 * of one series, at the given versions. Its `data` holds a `{reservation, error}` for each.
 * The refusal of a single reservation is the mutation's `error`.
 * @param {'approve' | 'reject' | 'cancel'} action
 */
export function useStatusChange(action) {
  const { http, cache } = useAccount();

  return useMutation(async (reservations, reason) => {
    try {
      const results = await sendStatusChange(http, reservations, action, reason);
      applyReservations(
        cache,
        results.map(({ reservation }) => reservation),
      );
      return results;
    } catch (error) {
      // These refusals mean that the cached rows, or the user's assignments, are out of date.
      if ([403, 404, 409].includes(error.status)) cache.invalidateGroups(...scheduleGroups);
      if (error.status === 403) cache.invalidateGroups(queryGroups.profile);
      throw error;
    }
  });
}
