import dayjs from 'dayjs';

const isMidnight = (instant) => dayjs(instant).isSame(dayjs(instant).startOf('day'));

/** "Mon 11 Jan – Tue 12 Jan, all day" for whole days; otherwise the exact interval. */
export function formatBlackoutPeriod({ start, end }, { t, formatInterval, formatDateRange }) {
  if (!isMidnight(start) || !isMidnight(end)) return formatInterval(start, end);
  return t('blackouts.wholeDays', { dates: formatDateRange(start, dayjs(end).subtract(1, 'day')) });
}
