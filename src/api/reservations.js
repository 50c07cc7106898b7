import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReservationPage']>} */
export function fetchReservations(http, params) {
  return http.get('/reservations', { params });
}

/** @returns {Promise<Schemas['ReservationDetail']>} */
export function fetchReservation(http, reservationId) {
  return http.get(`/reservations/${reservationId}`);
}

/** @returns {Promise<Schemas['Reservation']>} */
export function createReservation(http, body, idempotencyKey) {
  return http.post('/reservations', body, createIdempotentOptions(idempotencyKey));
}

/** @returns {Promise<Schemas['Reservation']>} */
export function updateReservation(http, { id, version }, body) {
  return http.put(`/reservations/${id}`, { ...body, version });
}

/**
 * @param {'approve' | 'reject' | 'cancel'} action
 * @returns {Promise<Schemas['Reservation']>}
 */
export function changeReservationStatus(http, { id, version }, action, reason) {
  return http.post(`/reservations/${id}/${action}`, { version, reason });
}

/** @returns {Promise<Schemas['ApprovalPage']>} */
export function fetchApprovals(http, params) {
  return http.get('/approvals', { params });
}
