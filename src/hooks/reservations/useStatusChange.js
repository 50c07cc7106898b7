import {
  changeReservationStatus,
  fetchReservation,
  rejectReservations,
} from '../../api/reservations';
import { changeSeriesStatus } from '../../api/series';
import { applyReservations } from '../../queries/reservationCopies';
import { isActionApplied } from '../../utils/reservations/statuses';
import { useAccount } from '../account/useAccount';
import { useScheduleMutation } from './useScheduleMutation';

/** Changes one reservation. A 409 becomes a result with the current row, as in a series. */
async function changeOne(http, sent, action, reason) {
  try {
    const response = await changeReservationStatus(http, sent, action, reason);
    const { competingRequests, ...reservation } = response;
    return { results: [{ reservation, error: null }], competingRequests };
  } catch (error) {
    if (error.status !== 409) throw error;
    const reservation = await fetchReservation(http, sent.id).catch(() => Promise.reject(error));
    return { results: [{ reservation, error }] };
  }
}

function sendStatusChange(http, reservations, action, reason) {
  const [first] = reservations;
  if (reservations.length === 1) return changeOne(http, first, action, reason);
  const isOneSeries = reservations.every(({ seriesId }) => seriesId && seriesId === first.seriesId);
  return isOneSeries
    ? changeSeriesStatus(http, reservations, action, reason)
    : rejectReservations(http, reservations, reason);
}

/**
 * A `useMutation` whose `run(reservations, reason)` changes them at the given versions: one, several
 * occurrences of one series, or for "reject" any requests. Its `data` is `{results,
 * competingRequests}`, with a `{reservation, error}` for each. The refusal of a single reservation
 * is the mutation's `error`. Repeating an action whose response was lost is a success.
 * @param {'approve' | 'reject' | 'cancel' | 'release'} action
 */
export function useStatusChange(action) {
  const { userId } = useAccount().session;

  return useScheduleMutation(async ({ http, cache }, reservations, reason) => {
    const response = await sendStatusChange(http, reservations, action, reason);
    const results = response.results.map(({ reservation: current, error }) => {
      const sent = reservations.find(({ id }) => id === current.id);
      const isApplied = isActionApplied(action, { sent, current, userId });
      return { reservation: current, error: isApplied ? null : error };
    });
    applyReservations(
      cache,
      results.map(({ reservation }) => reservation),
    );

    if (results.length === 1 && results[0].error) throw results[0].error;
    return { results, competingRequests: response.competingRequests ?? [] };
  });
}
