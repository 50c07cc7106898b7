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

/** The instant of a device-local date and time, or null when a DST change skips that time. */
export function parseWallClock(date, time) {
  const instant = dayjs(`${date}T${time}`);
  return toTimeString(instant) === time ? instant : null;
}

/** The calendar days from the date of `start` to the date of `end`. */
export function countDaysBetween(start, end) {
  return dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day');
}
