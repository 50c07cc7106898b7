import { hasEnded } from './reservationFilters';
import { isActive, isPending, STATUSES } from './statuses';

export function canEditReservation(reservation, user) {
  return reservation.userId === user.id && isPending(reservation);
}

/** True for the user's own reservation once it is over, rejected or cancelled. */
export function canBookAgain(reservation, user, now) {
  return reservation.userId === user.id && (!isActive(reservation) || hasEnded(reservation, now));
}

/** The code with which the server refuses to change `reservation`; undefined while it is pending. */
export function getFinalStatusErrorCode(reservation) {
  return STATUSES[reservation.status].finalErrorCode;
}

export function isFinalStatusError(error) {
  const code = error?.code;
  return Boolean(code) && Object.values(STATUSES).some((status) => status.finalErrorCode === code);
}
