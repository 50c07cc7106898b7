import {
  changeReservationStatus,
  fetchReservationsById,
  rejectReservations,
} from '../../api/reservations';
import { changeSeriesStatus } from '../../api/series';
import { fetchCompetingRequests } from '../../queries/approvals';
import { applyReservations } from '../../queries/reservationCopies';
import { isActionApplied, isApproved, isPending } from '../../utils/reservations/statuses';
import { useAccount } from '../account/useAccount';
import { useScheduleMutation } from './useScheduleMutation';

/** Sends a request for each row. One that is still pending is cancelled, having nothing to release. */
async function releaseEach(http, reservations, reason) {
  const requests = reservations.map((row) =>
    isPending(row)
      ? changeReservationStatus(http, row, 'cancel')
      : changeReservationStatus(http, row, 'release', reason),
  );
  // After a failure the rows are read again, so no request may still be running.
  await Promise.allSettled(requests);
  const rows = await Promise.all(requests);
  return { results: rows.map((reservation) => ({ reservation, error: null })) };
}

async function sendStatusChange(http, reservations, action, reason) {
  const [first] = reservations;
  if (reservations.length === 1) {
    const response = await changeReservationStatus(http, first, action, reason);
    const { competingRequests, ...reservation } = response;
    return { results: [{ reservation, error: null }], competingRequests };
  }
  const isOneSeries = reservations.every(({ seriesId }) => seriesId && seriesId === first.seriesId);
  if (isOneSeries) return changeSeriesStatus(http, reservations, action, reason);
  return action === 'release'
    ? releaseEach(http, reservations, reason)
    : rejectReservations(http, reservations, reason);
}

/** Reads the rows of a change that failed with `error`, which this or an earlier attempt may have made. */
async function fetchFailedResults(http, reservations, error) {
  const mayBeApplied = error.status === 409 || error.needsOutcomeCheck;
  if (!mayBeApplied) throw error;

  const ids = reservations.map(({ id }) => id);
  const visibleRows = await fetchReservationsById(http, ids).catch(() => []);
  const rows = ids.map((id) => visibleRows.find((row) => row.id === id));
  if (rows.includes(undefined)) throw error;
  return { results: rows.map((reservation) => ({ reservation, error })), failure: error };
}

/**
 * A `useMutation` whose `run(reservations, reason)` changes them at the given versions: one, several
 * occurrences of one series, or for "reject" and "release" any. Its `data` is `{results,
 * competingRequests}`, with a `{reservation, error}` for each. The refusal of a single reservation
 * is the mutation's `error`. An action whose response was lost is a success, and so is its repeat.
 * @param {'approve' | 'reject' | 'cancel' | 'release'} action
 */
export function useStatusChange(action) {
  const { userId } = useAccount().session;

  return useScheduleMutation(async ({ http, cache }, reservations, reason) => {
    const response = await sendStatusChange(http, reservations, action, reason).catch((error) =>
      fetchFailedResults(http, reservations, error),
    );
    const results = response.results.map(({ reservation: current, error }) => {
      const sent = reservations.find(({ id }) => id === current.id);
      const isApplied = isActionApplied(action, { sent, current, userId });
      return { reservation: current, error: isApplied ? null : error };
    });
    const currentRows = results.map(({ reservation }) => reservation);
    applyReservations(cache, currentRows);

    if (response.failure && results.every(({ error }) => error)) throw response.failure;

    // Only the response to the attempt that made an approval lists its competing requests.
    const isRecovered = results.some(({ error }, index) => !error && response.results[index].error);
    const competingRequests =
      action === 'approve' && isRecovered
        ? await fetchCompetingRequests({ http, cache }, currentRows.filter(isApproved)).catch(
            () => [],
          )
        : (response.competingRequests ?? []);
    return { results, competingRequests };
  });
}
