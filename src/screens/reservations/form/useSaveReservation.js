import { useRef, useState } from 'react';

import { ApiError } from '../../../api/convertApiError';
import { createReservation, fetchReservation, updateReservation } from '../../../api/reservations';
import { createSeries, previewSeries } from '../../../api/series';
import { useScheduleMutation } from '../../../hooks/reservations/useScheduleMutation';
import { useServices } from '../../../hooks/useRuntime';
import {
  applyReservation,
  applyReservations,
  findCachedReservation,
} from '../../../queries/reservationCopies';
import { findReusedKeyError } from '../../../utils/findReusedKeyError';
import { matchesReservationBody } from '../../../utils/reservations/reservationInput';

/** Resolves with `{earlierAttempt}` when `error` says that the key has saved a different body. */
async function fetchEarlierAttempt({ http, cache }, error) {
  const keyError = findReusedKeyError(error);
  if (!keyError) throw error;
  const earlierAttempt = await fetchReservation(http, keyError.params.reservationId);
  applyReservation(cache, earlierAttempt);
  return { earlierAttempt };
}

/** A repeated request gets the first response again, which the cache may know to be outdated. */
function getLatestCopy(cache, reservation) {
  const copy = findCachedReservation(cache.store.getState(), reservation.id);
  return copy?.version > reservation.version ? copy : reservation;
}

/**
 * The two writes of one form. They share one idempotency key, so the form saves at most once,
 * whatever changes in it after a lost response. `run(body)` resolves with `{reservation}` or
 * `{series}`, or with `{earlierAttempt}`, the reservation that a different body has saved.
 */
export function useCreation() {
  const [idempotencyKey] = useState(useServices().createUuid);

  const creation = useScheduleMutation(async (account, body) => {
    try {
      const reservation = await createReservation(account.http, body, idempotencyKey);
      applyReservation(account.cache, reservation);
      return { reservation: getLatestCopy(account.cache, reservation) };
    } catch (error) {
      return fetchEarlierAttempt(account, error);
    }
  });

  const seriesCreation = useScheduleMutation(async (account, body) => {
    try {
      const series = await createSeries(account.http, body, idempotencyKey);
      applyReservations(account.cache, series.items);
      const items = series.items.map((row) => getLatestCopy(account.cache, row));
      return { series: { ...series, items } };
    } catch (error) {
      return fetchEarlierAttempt(account, error);
    }
  });

  return { creation, seriesCreation };
}

/** `run({id, version}, body)` edits a reservation. A mismatch has `params.currentVersion`. */
export function useUpdateReservation() {
  // The bodies of the attempts that got no answer. Each of them may have changed the version.
  const unansweredBodiesRef = useRef([]);

  async function sendUpdate(account, target, body) {
    try {
      return await updateReservation(account.http, target, body);
    } catch (error) {
      if (error.isOutcomeUnknown) unansweredBodiesRef.current.push(body);
      if (error.code !== 'version_mismatch') throw error;

      const current = await fetchReservation(account.http, target.id);
      if (matchesReservationBody(current, body)) return current;
      const isOwnEdit = unansweredBodiesRef.current.some((sent) =>
        matchesReservationBody(current, sent),
      );
      if (isOwnEdit) return sendUpdate(account, current, body);

      applyReservation(account.cache, current);
      throw new ApiError(error.code, {
        status: error.status,
        params: { currentVersion: current.version },
      });
    }
  }

  return useScheduleMutation(async (account, target, body) => {
    const reservation = await sendUpdate(account, target, body);
    applyReservation(account.cache, reservation);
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
