import dayjs from 'dayjs';

export const MONTH_COUNTS = [1, 2, 3];
export const DEFAULT_FILTERS = { resourceId: null, isMine: false, monthCount: 1 };

/** `monthCount` calendar months after `now` in the device's zone, clamped at the month's end. */
export function getWindowEnd(now, monthCount) {
  return dayjs(now).add(monthCount, 'month').valueOf();
}

export function hasEnded(reservation, now) {
  return Date.parse(reservation.end) <= now;
}

export function startsBefore(reservation, instant) {
  return Date.parse(reservation.start) < instant;
}

/** The server's order: by start, then by id. */
export function compareByStart(a, b) {
  return Date.parse(a.start) - Date.parse(b.start) || a.id - b.id;
}

/** A null `resourceId` or `userId` matches every reservation. */
export function matchesScope(reservation, { resourceId, userId }) {
  return (
    (resourceId === null || reservation.resourceId === resourceId) &&
    (userId === null || reservation.userId === userId)
  );
}

/** The smallest window that holds `reservation`, or undefined when it starts after all of them. */
export function findMonthCount(reservation, now) {
  return MONTH_COUNTS.find((count) => startsBefore(reservation, getWindowEnd(now, count)));
}

/** Turns Mine on, and widens the other filters as far as needed to show the user's `reservation`. */
export function widenFilters({ resourceId, monthCount }, reservation, now) {
  return {
    isMine: true,
    resourceId: resourceId === reservation.resourceId ? resourceId : null,
    monthCount: Math.max(monthCount, findMonthCount(reservation, now) ?? monthCount),
  };
}
