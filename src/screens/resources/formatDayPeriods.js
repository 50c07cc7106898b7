import { getDayRange } from '../../utils/time/timeRanges';

/** "Free until 11:00", for a gap from `findFreeGaps`. */
export function formatGap({ start, end, isFromDayStart, isUntilDayEnd }, isToday, formatters) {
  const { t, formatTime, formatTimeRange } = formatters;
  if (isFromDayStart && isUntilDayEnd) {
    return t(isToday ? 'resources.gap.restOfDay' : 'resources.gap.allDay');
  }
  if (isFromDayStart) return t('resources.gap.until', { time: formatTime(end) });
  if (isUntilDayEnd) return t('resources.gap.from', { time: formatTime(start) });
  return t('resources.gap.between', { range: formatTimeRange(start, end) });
}

/** "Closed from 18:00", for the part of a TimeRange that lies on `date`. */
export function formatClosedPeriod({ start, end }, date, { t, formatTime, formatTimeRange }) {
  const day = getDayRange(date);
  const isFromDayStart = start <= day.start;
  const isUntilDayEnd = end >= day.end;
  if (isFromDayStart && isUntilDayEnd) return t('resources.closure.allDay');
  if (isFromDayStart) return t('resources.closure.until', { time: formatTime(end) });
  if (isUntilDayEnd) return t('resources.closure.from', { time: formatTime(start) });
  return t('resources.closure.between', { range: formatTimeRange(start, end) });
}
