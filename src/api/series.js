import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SeriesPreview']>} */
export function previewSeries(http, body) {
  return http.post('/reservations/series/preview', body);
}

/** @returns {Promise<Schemas['CreatedSeries']>} */
export function createSeries(http, body, idempotencyKey) {
  return http.post('/reservations/series', body, createIdempotentOptions(idempotencyKey));
}

/** @returns {Promise<Schemas['Series']>} */
export function fetchSeries(http, seriesId) {
  return http.get(`/reservations/series/${seriesId}`);
}

/**
 * Changes the given occurrences of one series, at the versions that the user saw.
 * @param {'approve' | 'reject' | 'cancel' | 'release'} action
 * @returns {Promise<Schemas['SeriesResult']>}
 */
export function changeSeriesStatus(http, reservations, action, reason) {
  return http.post(`/reservations/series/${reservations[0].seriesId}/${action}`, {
    occurrences: reservations.map(({ id, version }) => ({ id, version })),
    reason,
  });
}
