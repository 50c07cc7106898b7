import { getIsoWeekday } from '../../../utils/time/wallClock';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'];
export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 104;
export const MAX_INTERVAL = 99;

/**
 * A recurrence as the user enters it. `frequency` is null for a single reservation, and `weekdays`
 * is null while it follows the start date.
 */
export const DEFAULT_RECURRENCE = {
  frequency: null,
  interval: 1,
  weekdays: null,
  occurrenceCount: 4,
};

export function getSelectedWeekdays(recurrence, startDate) {
  return recurrence.weekdays ?? [getIsoWeekday(startDate)];
}

/** Adds or removes `weekday`, and keeps the list sorted. The last weekday cannot be removed. */
export function toggleWeekday(weekdays, weekday) {
  if (!weekdays.includes(weekday)) return [...weekdays, weekday].sort();
  return weekdays.length > 1 ? weekdays.filter((selected) => selected !== weekday) : weekdays;
}

/** The `recurrence` of the API, which takes `weekdays` only with the weekly frequency. */
export function toApiRecurrence(recurrence, startDate) {
  const isWeekly = recurrence.frequency === 'weekly';
  return {
    ...recurrence,
    weekdays: isWeekly ? getSelectedWeekdays(recurrence, startDate) : undefined,
  };
}
