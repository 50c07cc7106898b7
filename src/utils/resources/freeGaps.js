import { createSlot, getDaytimeRange } from '../reservations/defaultSlot';
import { getNextStart } from '../time/intervalInput';
import {
  countMinutes,
  getDayRange,
  intersectRanges,
  subtractRanges,
  toTimeRange,
} from '../time/timeRanges';

/** @typedef {{minMinutes: number, maxMinutes: number, isAlwaysOpen: boolean}} SlotLimits */

/** @returns {SlotLimits} */
export function getSlotLimits({ maxBookingMinutes, rules }, minMinutes) {
  return {
    minMinutes,
    maxMinutes: Math.min(maxBookingMinutes, rules.weeklyQuotaMinutes ?? Infinity),
    isAlwaysOpen: rules.openingHours.length === 0,
  };
}

/**
 * The parts of `date` that can still be reserved, each with the `slot` that prefills the form.
 * A resource that is always open offers its nights only when it has no gap in the daytime.
 * @param {object} options
 * @param {{start: string, end: string}[]} options.unavailableIntervals
 * @param {SlotLimits} options.limits
 */
export function findFreeGaps({ date, unavailableIntervals, limits, now }) {
  if (limits.maxMinutes < limits.minMinutes) return [];
  const isLongEnough = (range) => countMinutes(range) >= limits.minMinutes;
  const upcoming = intersectRanges(getDayRange(date), {
    start: getNextStart(now).valueOf(),
    end: Infinity,
  });
  const gaps = subtractRanges(upcoming, unavailableIntervals.map(toTimeRange)).filter(isLongEnough);

  const daytime = getDaytimeRange(date);
  const daytimeGaps = gaps.filter((gap) => isLongEnough(intersectRanges(gap, daytime)));
  const prefersDaytime = limits.isAlwaysOpen && daytimeGaps.length > 0;

  return (prefersDaytime ? daytimeGaps : gaps).map((gap) => ({
    ...gap,
    isFromDayStart: gap.start === upcoming.start,
    isUntilDayEnd: gap.end === upcoming.end,
    slot: createSlot(
      prefersDaytime ? Math.max(gap.start, daytime.start) : gap.start,
      limits,
      gap.end,
    ),
  }));
}
