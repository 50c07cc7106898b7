import { MINUTE_MS } from '../time/timeUnits';
import { hasEnded } from './reservationFilters';
import { isApproved } from './statuses';

const CHECK_IN_LEAD_MS = 15 * MINUTE_MS;

export function hasStarted(reservation, now) {
  return Date.parse(reservation.start) <= now;
}

export function isCheckInOpen(reservation, now) {
  return (
    Boolean(reservation.checkInDeadline) &&
    hasStarted(reservation, now + CHECK_IN_LEAD_MS) &&
    !hasEnded(reservation, now)
  );
}

/** True for an approved reservation that can be released before its start. */
export function isReleasable(reservation, now) {
  return (
    isApproved(reservation) && Boolean(reservation.allowRelease) && !hasStarted(reservation, now)
  );
}

/**
 * The actions that the viewer can take on `reservation` in the minute `now`, main action first.
 * @param {{isOwner: boolean, isAdministrator: boolean}} viewer
 * @returns {('checkIn' | 'extend' | 'release' | 'endNow')[]}
 */
export function listAvailableActions(reservation, { isOwner, isAdministrator }, now) {
  if (!isOwner && !isAdministrator) return [];
  if (!isApproved(reservation) || hasEnded(reservation, now)) return [];

  const { allowRelease, closure } = reservation;
  const canCheckIn = isCheckInOpen(reservation, now);
  // "End now" ends it at the next whole minute, which changes nothing in its last minute.
  const canEndEarly = hasStarted(reservation, now) && !hasEnded(reservation, now + MINUTE_MS);
  return [
    canCheckIn && 'checkIn',
    allowRelease && isOwner && !canCheckIn && !closure && 'extend',
    isReleasable(reservation, now) && 'release',
    allowRelease && canEndEarly && 'endNow',
  ].filter(Boolean);
}
