import dayjs from 'dayjs';
import 'dayjs/locale/ro';

import { capitalizeText } from '../utils/text';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../utils/time/timeUnits';
import { countDaysBetween, isSameDate } from '../utils/time/wallClock';

const RELATIVE_DAY_KEYS = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };
// A Monday without a DST change in any zone.
const REFERENCE_MONDAY = '2001-01-01';

const isMidnight = (instant) => dayjs(instant).isSame(dayjs(instant).startOf('day'));
const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');
/** A line can wrap after the dash, and not before it. */
const joinRange = (first, last) => `${first}\u00a0– ${last}`;

/** Formats instants in the device's time zone. An `instant` is any value that dayjs accepts. */
export function createTimeFormatters({ t, language, is24Hour }) {
  function formatPattern(instant, pattern) {
    const text = dayjs(instant).locale(language).format(pattern);
    // Romanian writes the names of days and months in lower case.
    return language === 'ro' ? text.toLowerCase() : text;
  }

  function formatDatePattern(instant, pattern) {
    const isThisYear = dayjs(instant).isSame(dayjs(), 'year');
    return formatPattern(instant, isThisYear ? pattern : `${pattern} YYYY`);
  }

  const formatTime = (instant) => dayjs(instant).format(is24Hour ? 'HH:mm' : 'h:mm[\u00a0]A');
  const formatLongDate = (instant) => capitalizeText(formatDatePattern(instant, 'dddd, D MMMM'));
  const formatShortDate = (instant) =>
    preventWrapping(capitalizeText(formatDatePattern(instant, 'ddd D MMM')));
  const formatDateTime = (instant) => `${formatShortDate(instant)},\u00a0${formatTime(instant)}`;
  const formatWallClockTime = (time) =>
    is24Hour ? time : formatTime(`${REFERENCE_MONDAY}T${time}`);

  /** "clocks go back" or "clocks go forward" when the UTC offset changes in between; else null. */
  function formatClockChange(start, end) {
    const offsetChange = dayjs(end).utcOffset() - dayjs(start).utcOffset();
    if (offsetChange === 0) return null;
    return t(offsetChange < 0 ? 'time.clocksBack' : 'time.clocksForward');
  }

  function formatTimeRange(start, end) {
    const range = joinRange(formatTime(start), formatTime(end));
    const clockChange = formatClockChange(start, end);
    return clockChange ? `${range} (${clockChange})` : range;
  }

  function formatDateRange(first, last) {
    return isSameDate(first, last)
      ? formatShortDate(first)
      : joinRange(formatShortDate(first), formatShortDate(last));
  }

  function formatInterval(start, end) {
    return isSameDate(start, end)
      ? `${formatShortDate(start)}, ${formatTimeRange(start, end)}`
      : joinRange(formatDateTime(start), formatDateTime(end));
  }

  return {
    is24Hour,
    /** "09:30" or "9:30 AM" */
    formatTime,
    /** "Monday, 11 January" */
    formatLongDate,
    /** "Mon 11 Jan" */
    formatShortDate,
    /** "Mon 11 Jan, 09:30" */
    formatDateTime,
    /** "09:30 – 11:00", or "03:00 – 03:00 (clocks go back)" */
    formatTimeRange,
    formatClockChange,

    /** "January" */
    formatMonth: (instant) => capitalizeText(formatDatePattern(instant, 'MMMM')),

    /** "11 January" */
    formatDayOfMonth: (instant) => formatDatePattern(instant, 'D MMMM'),

    /** A wall-clock string such as "18:00" or "24:00", in the device's clock format. */
    formatWallClockTime,
    /** "08:00 – 18:00", for one period of a resource's opening hours. */
    formatOpeningPeriod: ({ opensAt, closesAt }) =>
      joinRange(formatWallClockTime(opensAt), formatWallClockTime(closesAt)),
    /** "Mon 11 Jan – Tue 12 Jan", or one date when both instants lie on it. */
    formatDateRange,

    /** A whole hour from 0 to 24, as "08" or "8a". */
    formatHour: (hour) =>
      is24Hour ? String(hour).padStart(2, '0') : `${hour % 12 || 12}${hour % 24 < 12 ? 'a' : 'p'}`,

    /** "Mon" for ISO weekday 1; "Monday" with the pattern "dddd". */
    formatWeekday: (weekday, pattern = 'ddd') =>
      capitalizeText(formatPattern(dayjs(REFERENCE_MONDAY).add(weekday - 1, 'day'), pattern)),

    /** "Today", "Tomorrow", "Yesterday" or the long date. */
    formatDay(instant) {
      const key = RELATIVE_DAY_KEYS[countDaysBetween(dayjs(), instant)];
      return key ? t(key) : formatLongDate(instant);
    },

    /** "Mon 11 Jan, 09:30 – 11:00", with the end's date when it differs. */
    formatInterval,

    /** "Mon 11 Jan – Tue 12 Jan, all day" for whole days; otherwise the exact interval. */
    formatClosedPeriod(start, end) {
      if (!isMidnight(start) || !isMidnight(end)) return formatInterval(start, end);
      return t('time.wholeDays', { dates: formatDateRange(start, dayjs(end).subtract(1, 'day')) });
    },

    /** "1 h 30 min" or "3 days" */
    formatDuration(totalMinutes) {
      const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
      const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
      const minutes = totalMinutes % MINUTES_PER_HOUR;
      const parts = [];
      if (days) parts.push(preventWrapping(t('time.days', { count: days })));
      if (hours) parts.push(`${hours}\u00a0h`);
      if (minutes || totalMinutes === 0) parts.push(`${minutes}\u00a0min`);
      return parts.join(' ');
    },

    /** "just now", "40 minutes ago", "2 hours ago" or "3 days ago" */
    formatAge(instant, now) {
      const minutes = dayjs(now).diff(instant, 'minute');
      const formatAgo = (key, count) =>
        t('time.ago', { duration: t(key, { count: Math.floor(count) }) });

      if (minutes < 1) return t('time.justNow');
      if (minutes < MINUTES_PER_HOUR) return formatAgo('time.minutes', minutes);
      if (minutes < MINUTES_PER_DAY) return formatAgo('time.hours', minutes / MINUTES_PER_HOUR);
      return formatAgo('time.days', minutes / MINUTES_PER_DAY);
    },
  };
}
