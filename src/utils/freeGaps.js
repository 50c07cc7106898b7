import dayjs from 'dayjs';

import { getNextStart, toIntervalInput } from './intervalInput';
import { clampDuration } from './reservationInput';
import {
  countMinutes,
  getDayRange,
  intersectRanges,
  MINUTE_MS,
  subtractRanges,
  toTimeRange,
} from './timeRanges';
import { addDays, toDateString } from './wallClock';

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 20;
const PREFERRED_MINUTES = 60;

/** @typedef {{minMinutes: number, maxMinutes: number, isAlwaysOpen: boolean}} SlotLimits */

/** @returns {SlotLimits} */
export function getSlotLimits({ maxBookingMinutes, rules }, minMinutes) {
  return {
    minMinutes,
    maxMinutes: Math.min(maxBookingMinutes, rules.weeklyQuotaMinutes ?? Infinity),
    isAlwaysOpen: rules.openingHours.length === 0,
  };
}

function getDaytimeRange(date) {
  return {
    start: dayjs(date).hour(DAYTIME_START_HOUR).valueOf(),
    end: dayjs(date).hour(DAYTIME_END_HOUR).valueOf(),
  };
}

/** A slot of the preferred length from `start`, within `limits`, that ends by `latestEnd`. */
export function createSlot(start, limits, latestEnd = Infinity) {
  const minutes = clampDuration(PREFERRED_MINUTES, limits);
  return { start, end: Math.min(start + minutes * MINUTE_MS, latestEnd) };
}

/** The first start from `now` that lies in the daytime of `date` or of the day after it. */
export function getDaytimeStart(now, date = toDateString(now)) {
  const daytime = getDaytimeRange(date);
  const start = Math.max(daytime.start, getNextStart(now).valueOf());
  return start < daytime.end ? start : getDaytimeRange(addDays(date, 1)).start;
}

/** The next daytime slot, as the initial value of `IntervalFields`. */
export function createDaytimeInput(now, limits = { minMinutes: 0 }) {
  const { start, end } = createSlot(getDaytimeStart(now), limits);
  return toIntervalInput(start, end);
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
