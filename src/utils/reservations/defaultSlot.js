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

export function getPreferredMinutes(limits) {
  return clampDuration(PREFERRED_MINUTES, limits);
}

/** A slot of the preferred length from `start`, within `limits`. */
export function createSlot(start, limits) {
  return { start, end: start + getPreferredMinutes(limits) * MINUTE_MS };
}

/** The first start from `now` that lies in the daytime of today or tomorrow. */
export function getDaytimeStart(now) {
  const date = toDateString(now);
  const daytime = getDaytimeRange(date);
  const start = Math.max(daytime.start, getNextStart(now).valueOf());
  return start < daytime.end ? start : getDaytimeRange(addDays(date, 1)).start;
}

/** The next daytime slot, as the initial value of `IntervalFields`. */
export function createDaytimeInput(now, limits = { minMinutes: 0 }) {
  const { start, end } = createSlot(getDaytimeStart(now), limits);
  return toIntervalInput(start, end);
}
