import dayjs from 'dayjs';

import { DAYS_PER_WEEK } from '../../../utils/time/timeUnits';
import { getIsoWeekday, toDateString } from '../../../utils/time/wallClock';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'];
export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 104;
export const MAX_INTERVAL = 99;

const MAX_WEEK_OF_MONTH = 4;
const LAST_WEEK_OF_MONTH = -1;
const DEFAULT_SPANS = { daily: [1, 'week'], weekly: [3, 'month'], monthly: [1, 'year'] };

/**
 * A recurrence as the user enters it. Whatever depends on the start date is derived from that date,
 * so that the date is always the first of the series. `frequency` is null for a single reservation.
 * `monthlyMode` is "dayOfMonth", "nthWeekday" or "lastWeekday". `untilDate`, when it is set,
 * replaces `occurrenceCount`.
 */
export const DEFAULT_RECURRENCE = {
  frequency: null,
  interval: 1,
  extraWeekdays: [],
  monthlyMode: 'dayOfMonth',
  occurrenceCount: 4,
  untilDate: null,
};

export function getSelectedWeekdays({ extraWeekdays }, startDate) {
  return [...new Set([getIsoWeekday(startDate), ...extraWeekdays])].sort();
}

export function toggleWeekday(weekdays, weekday) {
  return weekdays.includes(weekday)
    ? weekdays.filter((selected) => selected !== weekday)
    : [...weekdays, weekday];
}

/** The ways to repeat `startDate` each month, as `{mode, weekOfMonth?}`. */
export function listMonthlyOptions(startDate) {
  const date = dayjs(startDate);
  const weekOfMonth = Math.ceil(date.date() / DAYS_PER_WEEK);
  const isInLastWeek = date.date() + DAYS_PER_WEEK > date.daysInMonth();
  return [
    { mode: 'dayOfMonth' },
    weekOfMonth <= MAX_WEEK_OF_MONTH && { mode: 'nthWeekday', weekOfMonth },
    isInLastWeek && { mode: 'lastWeekday', weekOfMonth: LAST_WEEK_OF_MONTH },
  ].filter(Boolean);
}

/** The chosen option, or the other weekday option when `startDate` no longer allows that one. */
export function getMonthlyOption({ monthlyMode }, startDate) {
  const options = listMonthlyOptions(startDate);
  return options.find(({ mode }) => mode === monthlyMode) ?? options.at(-1);
}

export function getDefaultUntilDate({ frequency }, startDate) {
  return toDateString(dayjs(startDate).add(...DEFAULT_SPANS[frequency]));
}

function getApiDays(recurrence, startDate) {
  if (recurrence.frequency === 'daily') return {};
  if (recurrence.frequency === 'weekly') {
    return { weekdays: getSelectedWeekdays(recurrence, startDate) };
  }
  const { weekOfMonth } = getMonthlyOption(recurrence, startDate);
  return weekOfMonth ? { weekOfMonth, weekdays: [getIsoWeekday(startDate)] } : {};
}

/** The `recurrence` of the API, which refuses an option that its frequency does not use. */
export function toApiRecurrence(recurrence, startDate) {
  const { frequency, interval, occurrenceCount, untilDate } = recurrence;
  return {
    frequency,
    interval,
    ...getApiDays(recurrence, startDate),
    ...(untilDate ? { untilDate } : { occurrenceCount }),
  };
}
