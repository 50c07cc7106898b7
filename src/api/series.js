import { createIdempotentOptions } from './createHttpClient';

export function previewSeries(http, body) {
  return http.post('/reservations/series/preview', body);
}

export function createSeries(http, body, idempotencyKey) {
  return http.post('/reservations/series', body, createIdempotentOptions(idempotencyKey));
}

export function fetchSeries(http, seriesId) {
  return http.get(`/reservations/series/${seriesId}`);
}

/**
 * Changes the given occurrences of one series, at the versions that the user saw.
 * @param {'approve' | 'reject' | 'cancel'} action
 */
export function changeSeriesStatus(http, reservations, action, reason) {
  return http.post(`/reservations/series/${reservations[0].seriesId}/${action}`, {
    occurrences: reservations.map(({ id, version }) => ({ id, version })),
    reason,
  });
}
