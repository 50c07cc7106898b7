import {
  countMinutes,
  filterOverlapping,
  intersectRanges,
  padRange,
  subtractRanges,
  toTimeRange,
} from '../time/timeRanges';

/**
 * What bounds the times that the app offers on one resource.
 * @typedef {{minMinutes: number, maxMinutes: number, bufferMinutes: number, isAlwaysOpen: boolean}} SlotLimits
 */

/** @returns {SlotLimits} */
export function getSlotLimits({ maxBookingMinutes, rules }, minMinutes) {
  return {
    minMinutes,
    maxMinutes: maxBookingMinutes,
    bufferMinutes: rules.bufferMinutes,
    isAlwaysOpen: rules.openingHours.length === 0,
  };
}

/** `availability` as it would be without the user's reservation `reservationId`. */
export function omitReservation(availability, reservationId) {
  const { approved, pending, quotaWeeks = [] } = availability;
  const omitted = [...approved, ...pending].find((item) => item.reservationId === reservationId);
  if (!omitted) return availability;

  const countReturnedMinutes = (week) =>
    Math.max(0, countMinutes(intersectRanges(toTimeRange(week), toTimeRange(omitted))));
  return {
    ...availability,
    approved: approved.filter((interval) => interval !== omitted),
    pending: pending.filter((interval) => interval !== omitted),
    quotaWeeks: quotaWeeks.map((week) => ({
      ...week,
      remainingMinutes: week.remainingMinutes + countReturnedMinutes(week),
    })),
  };
}

/** The least weekly quota that the user has left in the weeks of `range`; Infinity without a quota. */
export function getRemainingQuota({ quotaWeeks = [] }, range) {
  return Math.min(...filterOverlapping(quotaWeeks, range).map((week) => week.remainingMinutes));
}

/**
 * The parts of `range` in which a reservation of `minutes` fits, with enough quota left. They keep
 * the buffer from pending requests too, since the approval of one would rule the other out.
 */
export function listFreeRanges({ range, availability, bufferMinutes, minutes }) {
  const { approved, pending, closed, quotaWeeks = [] } = availability;
  const unavailableRanges = [
    ...[...approved, ...pending].map((booking) => padRange(toTimeRange(booking), bufferMinutes)),
    ...closed.map(toTimeRange),
    ...quotaWeeks.filter((week) => week.remainingMinutes < minutes).map(toTimeRange),
  ];
  return subtractRanges(range, unavailableRanges).filter((part) => countMinutes(part) >= minutes);
}
