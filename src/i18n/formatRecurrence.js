/** "Every 2 weeks on Monday and Thursday", from the `recurrence` of a series. */
export function formatRecurrence({ frequency, interval, weekdays }, { t }) {
  const period = t(`series.frequency.${frequency}`, { count: interval ?? 1 });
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
