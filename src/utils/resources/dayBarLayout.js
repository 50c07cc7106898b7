import dayjs from 'dayjs';

import { getDayRange } from '../time/timeRanges';

const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 20;
const TICK_COUNT = 5;

/** The part of an interval that lies on `date`, in wall-clock hours from 0 to 24, or null. */
export function clipToDate(interval, date) {
  const { start: dayStart, end: dayEnd } = getDayRange(date);
  const start = dayjs(interval.start);
  const end = dayjs(interval.end);
  if (end <= dayStart || start >= dayEnd) return null;
  return {
    startHour: start <= dayStart ? 0 : start.hour() + start.minute() / 60,
    endHour: end >= dayEnd ? 24 : end.hour() + end.minute() / 60,
  };
}

/** Widens 08:00–20:00 to hold `spans`, to a length that puts every tick on a whole hour. */
export function getHourRange(spans) {
  const earliestHour = Math.min(DEFAULT_START_HOUR, ...spans.map((span) => span.startHour));
  const latestHour = Math.max(DEFAULT_END_HOUR, ...spans.map((span) => span.endHour));
  const firstHour = Math.floor(earliestHour);
  const lastHour = Math.min(24, Math.ceil(latestHour));
  const hourCount = Math.ceil((lastHour - firstHour) / (TICK_COUNT - 1)) * (TICK_COUNT - 1);
  return { startHour: Math.min(firstHour, 24 - hourCount), hourCount };
}

export function listTickHours({ startHour, hourCount }, step = hourCount / (TICK_COUNT - 1)) {
  return Array.from({ length: hourCount / step + 1 }, (_, index) => startHour + index * step);
}

/** `{left, width}` of `span` in percent of the hour range. Outside that range, `width` is 0. */
export function getSpanPosition(span, { startHour, hourCount }) {
  const toPercent = (hour) => Math.min(100, Math.max(0, ((hour - startHour) / hourCount) * 100));
  const left = toPercent(span.startHour);
  return { left, width: toPercent(span.endHour) - left };
}

/** The position of `now` in percent of the hour range on `date`, or null when it lies outside. */
export function getNowPercent({ date, now, startHour, hourCount }) {
  const span = now && clipToDate({ start: now, end: now }, date);
  const percent = span ? ((span.startHour - startHour) / hourCount) * 100 : -1;
  return percent >= 0 && percent <= 100 ? percent : null;
}

/**
 * Positions one day of a resource's availability, in percent of the bar's width.
 * Closed intervals and the current time do not widen the bar.
 */
export function computeDayBarLayout({ date, availability, selection, now }) {
  const clipAll = (intervals = []) =>
    intervals.map((interval) => clipToDate(interval, date)).filter(Boolean);
  const approved = clipAll(availability?.approved);
  const pending = clipAll(availability?.pending);
  const selected = clipAll(selection ? [selection] : []);
  const hourRange = getHourRange([...approved, ...pending, ...selected]);
  const toSegments = (spans) =>
    spans.map((span) => getSpanPosition(span, hourRange)).filter(({ width }) => width > 0);

  return {
    approved: toSegments(approved),
    pending: toSegments(pending),
    closed: toSegments(clipAll(availability?.closed)),
    selection: toSegments(selected),
    nowPercent: getNowPercent({ date, now, ...hourRange }),
    tickHours: listTickHours(hourRange),
  };
}
