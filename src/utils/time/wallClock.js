import dayjs from 'dayjs';

/** The device-local calendar date of an instant, as "2027-03-28". */
export function toDateString(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** The device-local time of an instant, as "09:30". */
export function toTimeString(instant) {
  return dayjs(instant).format('HH:mm');
}

export function addDays(date, dayCount) {
  return toDateString(dayjs(date).add(dayCount, 'day'));
}

/**
 * The instant of a device-local date and time, or null when a DST change skips that time.
 * When a DST change repeats the time, `fold` selects its first (0) or second (1) occurrence.
 */
export function parseWallClock(date, time, fold = 0) {
  const first = dayjs(`${date}T${time}`);
  if (toTimeString(first) !== time) return null;
  const second = first.add(first.utcOffset() - first.add(24, 'hour').utcOffset(), 'minute');
  return fold === 1 && toTimeString(second) === time ? second : first;
}

/** 1 when `instant` is the second occurrence of a local time that a DST change repeats, else 0. */
export function getFold(instant) {
  const first = parseWallClock(toDateString(instant), toTimeString(instant));
  return dayjs(instant).diff(first, 'minute') > 0 ? 1 : 0;
}

/** 1 for Monday to 7 for Sunday, as the API numbers them. */
export function getIsoWeekday(date) {
  return dayjs(date).day() || 7;
}

/** The calendar days from the date of `start` to the date of `end`. */
export function countDaysBetween(start, end) {
  return dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day');
}

export function isSameDate(first, second) {
  return dayjs(first).isSame(second, 'day');
}
