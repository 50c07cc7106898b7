import { listExtensions } from '../../../utils/reservations/listExtensions';
import { hasStarted, isCheckInOpen } from '../../../utils/reservations/reservationActions';
import { isApproved, isPending } from '../../../utils/reservations/statuses';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../../utils/time/timeUnits';
import { isSameDate } from '../../../utils/time/wallClock';

const HORIZON_MS = MINUTES_PER_DAY * MINUTE_MS;

/** A request whose start has passed without a review gives its owner nowhere to be. */
function isAhead(reservation, now) {
  if (isPending(reservation)) return Date.parse(reservation.start) >= now;
  return isApproved(reservation) && Date.parse(reservation.end) > now;
}

/**
 * The reservation that is in progress or starts within 24 hours, and the count of the others today.
 * One that waits for a check-in comes first. `reservations` are the user's, by start.
 * @returns {{reservation: object, end: string, moreTodayCount: number} | null} For a reservation
 *   in progress, `end` is that of its last approved extension.
 */
export function findUpNext(reservations, now) {
  const candidates = reservations.filter(
    (row) => isAhead(row, now) && Date.parse(row.start) <= now + HORIZON_MS,
  );
  if (candidates.length === 0) return null;

  const reservation = candidates.find((row) => isCheckInOpen(row, now)) ?? candidates[0];
  const isToday = ({ start }) => Date.parse(start) <= now || isSameDate(start, now);
  const usableRows = reservations.filter((row) => isApproved(row) && !row.closure);
  const extensions = hasStarted(reservation, now) ? listExtensions(reservation, usableRows) : [];
  const shownRows = [reservation, ...extensions];
  const moreTodayCount = candidates.filter(
    (row) => !shownRows.includes(row) && isToday(row),
  ).length;
  return { reservation, end: shownRows.at(-1).end, moreTodayCount };
}
