import { listExtensions } from '../../../utils/reservations/listExtensions';
import { hasStarted, isCheckInOpen } from '../../../utils/reservations/reservationActions';
import { hasEnded, startsBefore } from '../../../utils/reservations/reservationFilters';
import { isApproved, isPending } from '../../../utils/reservations/statuses';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../../utils/time/timeUnits';
import { isSameDate } from '../../../utils/time/wallClock';

const HORIZON_MS = MINUTES_PER_DAY * MINUTE_MS;

/** False for a pending request whose start has passed, since its owner cannot use it. */
function isCurrentOrUpcoming(reservation, now) {
  if (isPending(reservation)) return !startsBefore(reservation, now);
  return isApproved(reservation) && !hasEnded(reservation, now);
}

/**
 * The reservation that is in progress or starts within 24 hours, and the count of the others today.
 * One that waits for a check-in comes first. `reservations` are the user's, by start.
 * @returns {{reservation: object, end: string, moreTodayCount: number} | null} For a reservation
 *   in progress, `end` is that of its last approved extension.
 */
export function findUpNext(reservations, now) {
  const candidates = reservations.filter(
    (row) => isCurrentOrUpcoming(row, now) && hasStarted(row, now + HORIZON_MS),
  );
  if (candidates.length === 0) return null;

  const reservation = candidates.find((row) => isCheckInOpen(row, now)) ?? candidates[0];
  const isToday = (row) => hasStarted(row, now) || isSameDate(row.start, now);
  const usableRows = reservations.filter((row) => isApproved(row) && !row.closure);
  const extensions = hasStarted(reservation, now) ? listExtensions(reservation, usableRows) : [];
  const shownRows = [reservation, ...extensions];
  const moreTodayCount = candidates.filter(
    (row) => !shownRows.includes(row) && isToday(row),
  ).length;
  return { reservation, end: shownRows.at(-1).end, moreTodayCount };
}
