/** "on the second Tuesday". `weekOfMonth` is 1 to 4, or -1 for the last. */
export function formatWeekdayOfMonth(weekOfMonth, weekday, { t }) {
  return t('recurrence.weekdayOfMonth', {
    ordinal: t(`recurrence.ordinals.${weekOfMonth}`),
    weekday: t(`recurrence.weekdays.${weekday}`),
  });
}

/** "Every 2 weeks on Monday and Thursday", from the `recurrence` of a series. */
export function formatRecurrence({ frequency, interval, weekdays, weekOfMonth }, { t }) {
  const period = t(`series.frequency.${frequency}`, { count: interval ?? 1 });
  if (weekOfMonth) {
    const day = formatWeekdayOfMonth(weekOfMonth, weekdays[0], { t });
    return t('recurrence.periodWithDay', { period, day });
  }
  if (frequency !== 'weekly' || !weekdays?.length) return period;

  const names = [...weekdays].sort().map((weekday) => t(`series.weekdays.${weekday}`));
  const days =
    names.length === 1
      ? names[0]
      : t('series.weekdayList', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
  return t('series.periodWithWeekdays', { period, days });
}

/** "8 dates · Mon 11 Jan – Mon 1 Mar", from occurrences that are sorted by start. */
export function formatDateSpan(occurrences, { t, formatDateRange }) {
  const dates = formatDateRange(occurrences[0].start, occurrences.at(-1).start);
  return `${t('series.dateCount', { count: occurrences.length })} · ${dates}`;
}
