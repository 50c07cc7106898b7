import { ISO_WEEKDAYS } from '../../../utils/time/timeUnits';

/**
 * Joins consecutive weekdays that have the same hours. Closed days are left out.
 * @returns {{firstWeekday: number, lastWeekday: number, periods: {opensAt: string, closesAt: string}[]}[]}
 */
export function groupOpeningHours(openingHours) {
  const groups = [];
  for (const weekday of ISO_WEEKDAYS) {
    const periods = openingHours
      .filter((period) => period.weekday === weekday)
      .map(({ opensAt, closesAt }) => ({ opensAt, closesAt }));
    const previous = groups.at(-1);
    if (JSON.stringify(previous?.periods) === JSON.stringify(periods)) {
      previous.lastWeekday = weekday;
    } else {
      groups.push({ firstWeekday: weekday, lastWeekday: weekday, periods });
    }
  }
  return groups.filter(({ periods }) => periods.length > 0);
}
