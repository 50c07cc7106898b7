import dayjs from 'dayjs';

import { getNextStart, toIntervalInput } from '../time/intervalInput';
import { MINUTE_MS } from '../time/timeUnits';
import { addDays, toDateString } from '../time/wallClock';
import { clampDuration } from './durationLimits';

const DAYTIME_START_HOUR = 8;
const DAYTIME_END_HOUR = 20;
const PREFERRED_MINUTES = 60;

export function getDaytimeRange(date) {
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
