import { hasEnded } from './reservationFilters';

export function canEditReservation(reservation, user) {
  return reservation.userId === user.id && reservation.status === 'pending';
}

/** True for the user's own reservation once it is over, rejected or cancelled. */
export function canBookAgain(reservation, user, now) {
  const isReleased = ['rejected', 'cancelled'].includes(reservation.status);
  return reservation.userId === user.id && (isReleased || hasEnded(reservation, now));
}

const FINAL_STATUS_ERROR_CODES = {
  approved: 'already_reviewed',
  rejected: 'already_reviewed',
  cancelled: 'already_cancelled',
};

/** The code with which the server refuses to change `reservation`; undefined while it is pending. */
export function getFinalStatusErrorCode(reservation) {
  return FINAL_STATUS_ERROR_CODES[reservation.status];
}

export function isFinalStatusError(error) {
  return Object.values(FINAL_STATUS_ERROR_CODES).includes(error?.code);
}
