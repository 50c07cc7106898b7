import { createIdempotentOptions, MAX_PAGE_SIZE } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReservationPage']>} */
export function fetchReservations(http, params) {
  return http.get('/reservations', { params });
}

/** Those of up to `MAX_PAGE_SIZE` reservations that the user may see. */
export async function fetchReservationsById(http, ids) {
  return (await fetchReservations(http, { id: ids, limit: MAX_PAGE_SIZE })).items;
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
 * @param {'approve' | 'reject' | 'cancel' | 'release'} action
 * @returns {Promise<Schemas['Reservation']>}
 */
export function changeReservationStatus(http, { id, version }, action, reason) {
  return http.post(`/reservations/${id}/${action}`, { version, reason });
}

/** Rejects up to `MAX_PAGE_SIZE` requests, of any owners and resources, at the given versions. */
export function rejectReservations(http, reservations, reason) {
  return http.post('/reservations/reject', {
    reservations: reservations.map(({ id, version }) => ({ id, version })),
    reason,
  });
}

/** @returns {Promise<Schemas['Reservation']>} */
export function checkInReservation(http, reservationId) {
  return http.post(`/reservations/${reservationId}/check-in`);
}

/** The adjoining intervals that the owner can reserve now, shortest first. */
export function fetchExtensions(http, reservationId) {
  return http.get(`/reservations/${reservationId}/extensions`);
}

/**
 * The reservations `changedIds` in `changedReservations`, and in `items` the requests of the queue
 * that lie near any time that those have held.
 * @returns {Promise<Schemas['ApprovalPage']>}
 */
export function fetchApprovalChanges(http, changedIds) {
  return fetchApprovals(http, { changedId: changedIds, limit: MAX_PAGE_SIZE });
}

/** @returns {Promise<Schemas['ApprovalPage']>} */
export function fetchApprovals(http, params) {
  return http.get('/approvals', { params });
}
