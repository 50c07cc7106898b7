import { changeReservationStatus } from '../../api/reservations';
import { changeSeriesStatus } from '../../api/series';
import { applyReservations } from '../../queries/reservationCopies';
import { useScheduleMutation } from './useScheduleMutation';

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
  return useScheduleMutation(async ({ http, cache }, reservations, reason) => {
    const results = await sendStatusChange(http, reservations, action, reason);
    const currentRows = results.map(({ reservation }) => reservation);
    applyReservations(cache, currentRows);
    return results;
  });
}
