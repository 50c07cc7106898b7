import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']['Reservation']} Reservation */

/** @returns {Promise<{items: Reservation[], nextCursor: ?string}>} */
export function fetchReservations(http, params) {
  return http.get('/reservations', { params });
}

export function fetchReservation(http, reservationId) {
  return http.get(`/reservations/${reservationId}`);
}

/** @returns {Promise<Reservation>} */
export function createReservation(http, body, idempotencyKey) {
  return http.post('/reservations', body, createIdempotentOptions(idempotencyKey));
}

/** @returns {Promise<Reservation>} */
export function updateReservation(http, { id, version }, body) {
  return http.put(`/reservations/${id}`, { ...body, version });
}

/**
 * @param {'approve' | 'reject' | 'cancel'} action
 * @returns {Promise<Reservation>}
 */
export function changeReservationStatus(http, { id, version }, action, reason) {
  return http.post(`/reservations/${id}/${action}`, { version, reason });
}

export function fetchApprovals(http, params) {
  return http.get('/approvals', { params });
}
