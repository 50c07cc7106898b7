import { hasEnded } from './reservationFilters';

/** The closure that keeps `reservation` from being used; null once the reservation has ended. */
export function findClosure(reservation) {
  return reservation.closure && !hasEnded(reservation, Date.now()) ? reservation.closure : null;
}

/** "Closed: new carpet", for the closure of a reservation in a list; null without one. */
export function formatClosureSummary(reservation, t) {
  const closure = findClosure(reservation);
  return closure && t(`detail.closure.summary.${closure.cause}`, { reason: closure.reason });
}
