import dayjs from 'dayjs';

const isMidnight = (instant) => dayjs(instant).isSame(dayjs(instant).startOf('day'));

/** "Mon 11 Jan – Tue 12 Jan, all day" for whole days; otherwise the exact interval. */
export function formatBlackoutPeriod({ start, end }, { t, formatInterval, formatShortDate }) {
  if (!isMidnight(start) || !isMidnight(end)) return formatInterval(start, end);
  const dates = new Set([formatShortDate(start), formatShortDate(dayjs(end).subtract(1, 'day'))]);
  return t('blackouts.wholeDays', { dates: [...dates].join(' – ') });
}
