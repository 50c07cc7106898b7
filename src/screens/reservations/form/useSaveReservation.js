import { ApiError } from '../../../api/convertApiError';
import { createReservation, fetchReservation, updateReservation } from '../../../api/reservations';
import { createSeries, previewSeries } from '../../../api/series';
import { useScheduleMutation } from '../../../hooks/reservations/useScheduleMutation';
import { useIdempotentWrite } from '../../../hooks/useIdempotentWrite';
import { useServices } from '../../../hooks/useRuntime';
import { applyReservation } from '../../../queries/reservationCopies';
import { matchesReservationBody } from '../../../utils/reservations/reservationInput';

/** `run(body)` creates a reservation. Repeating it after a lost response creates no second one. */
export function useCreateReservation() {
  const writeOnce = useIdempotentWrite();
  return useScheduleMutation(async ({ http, cache }, body) => {
    const reservation = await writeOnce(body, (key) => createReservation(http, body, key));
    applyReservation(cache, reservation);
    return reservation;
  });
}

/** `run({id, version}, body)` edits a reservation. A mismatch has `params.currentVersion`. */
export function useUpdateReservation() {
  return useScheduleMutation(async ({ http, cache }, target, body) => {
    const reservation = await updateReservation(http, target, body).catch(async (error) => {
      if (error.code !== 'version_mismatch') throw error;
      // An earlier attempt whose response was lost has also changed the version.
      const current = await fetchReservation(http, target.id);
      if (matchesReservationBody(current, body)) return current;
      applyReservation(cache, current);
      throw new ApiError(error.code, {
        status: error.status,
        params: { currentVersion: current.version },
      });
    });
    applyReservation(cache, reservation);
    return reservation;
  });
}

/**
 * `run(body)` resolves with `{body, occurrences}`, where `body` has the device's time zone.
 * The preview is not a cached query: after a lost response, a reload would count the saved series
 * as conflicts and change the request that is about to be repeated.
 */
export function usePreviewSeries() {
  const { locale } = useServices();
  return useScheduleMutation(async ({ http }, seriesBody) => {
    const body = { ...seriesBody, timeZone: locale.getTimeZone() };
    const { occurrences } = await previewSeries(http, body);
    return { body, occurrences };
  });
}

/** `run(body)` creates a series. Repeating it after a lost response creates no second one. */
export function useCreateSeries() {
  const writeOnce = useIdempotentWrite();
  return useScheduleMutation(async ({ http, cache }, body) => {
    const series = await writeOnce(body, (key) => createSeries(http, body, key));
    applyReservation(cache, series.items[0]);
    return series;
  });
}
