import dayjs from 'dayjs';

import { MINUTE_MS } from './timeUnits';
import { addDays } from './wallClock';

/**
 * A half-open interval in epoch milliseconds.
 * @typedef {{start: number, end: number}} TimeRange
 */

/** @returns {TimeRange} The range of an API object that has `start` and `end`. */
export function toTimeRange({ start, end }) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

/** @returns {TimeRange} The device-local day `date`, which lasts 23 to 25 hours. */
export function getDayRange(date) {
  return { start: dayjs(date).valueOf(), end: dayjs(addDays(date, 1)).valueOf() };
}

/** The common part of two ranges. Without one, its `end` is not after its `start`. */
export function intersectRanges(first, second) {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

/** `range`, extended by `minutes` at both ends. */
export function padRange({ start, end }, minutes) {
  return { start: start - minutes * MINUTE_MS, end: end + minutes * MINUTE_MS };
}

/** Whether two API objects have the same `start` and `end`, in any notation. */
export function isSameInterval(first, second) {
  return (
    Date.parse(first.start) === Date.parse(second.start) &&
    Date.parse(first.end) === Date.parse(second.end)
  );
}

export function countMinutes({ start, end }) {
  return (end - start) / MINUTE_MS;
}

/** Returns `filterOverlapping` for fixed `intervals`, whose times it parses only once. */
export function createOverlapFilter(intervals) {
  const ranges = intervals.map(toTimeRange);
  return (range) =>
    intervals.filter((_, index) => countMinutes(intersectRanges(ranges[index], range)) > 0);
}

/** The API objects among `intervals` that overlap `range`. */
export function filterOverlapping(intervals, range) {
  return createOverlapFilter(intervals)(range);
}

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** The parts of `range` that none of `excludedRanges` covers, in order. */
export function subtractRanges(range, excludedRanges) {
  const parts = [];
  let { start } = range;
  for (const excluded of mergeRanges(excludedRanges)) {
    parts.push({ start, end: Math.min(excluded.start, range.end) });
    start = Math.max(start, excluded.end);
  }
  return [...parts, { start, end: range.end }].filter((part) => part.end > part.start);
}

/** The API's form of a range whose bounds are epoch milliseconds or dayjs instants. */
export function toInterval({ start, end }) {
  return { start: dayjs(start).toISOString(), end: dayjs(end).toISOString() };
}
