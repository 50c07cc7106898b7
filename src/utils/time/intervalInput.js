import dayjs from 'dayjs';

import { MINUTE_MS } from './timeUnits';
import { getFold, parseWallClock, toDateString, toTimeString } from './wallClock';

const STEP_MS = 15 * MINUTE_MS;
// A default start lies at least this far ahead, so that it is still valid when the user saves.
const LEAD_MS = 5 * MINUTE_MS;

/**
 * An interval as the user enters it, in device-local wall-clock strings.
 * `startFold` and `endFold` are the `fold` of `parseWallClock`.
 * @typedef {{startDate: string, startTime: string, startFold?: number,
 *   endDate: string, endTime: string, endFold?: number}} IntervalInput
 */

/** @returns {IntervalInput} */
export function toIntervalInput(start, end) {
  return {
    startDate: toDateString(start),
    startTime: toTimeString(start),
    startFold: getFold(start),
    endDate: toDateString(end),
    endTime: toTimeString(end),
    endFold: getFold(end),
  };
}

/** The first quarter hour that leaves time to fill in a form. */
export function getNextStart(now) {
  return dayjs(Math.ceil((dayjs(now).valueOf() + LEAD_MS) / STEP_MS) * STEP_MS);
}

/** The instants and elapsed minutes of `input`. Each is null when DST skips a time it needs. */
export function resolveIntervalInput(input) {
  const start = parseWallClock(input.startDate, input.startTime, input.startFold);
  const end = parseWallClock(input.endDate, input.endTime, input.endFold);
  return { start, end, minutes: start && end ? end.diff(start, 'minute') : null };
}

/** Sets the end `minutes` after the start. Returns `input` unchanged when the start is skipped. */
export function setDuration(input, minutes) {
  const { start } = resolveIntervalInput(input);
  return start ? toIntervalInput(start, start.add(minutes, 'minute')) : input;
}

/** Applies a new `startDate` or `startTime` and keeps the duration when there is one. */
export function moveStart(input, change) {
  const { minutes } = resolveIntervalInput(input);
  const moved = { ...input, ...change };
  if (input.endDate === input.startDate) moved.endDate = moved.startDate;
  return minutes > 0 ? setDuration(moved, minutes) : moved;
}

/** The errors that need no server, as `{start?, end?}` in the shape of the API's field errors. */
export function validateIntervalInput(input) {
  const { start, end, minutes } = resolveIntervalInput(input);
  if (!start) return { start: { code: 'nonexistent_local_time' } };
  if (!end) return { end: { code: 'nonexistent_local_time' } };
  return minutes > 0 ? {} : { end: { code: 'not_after_start' } };
}
