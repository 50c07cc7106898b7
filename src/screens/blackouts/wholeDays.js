import { toIntervalInput } from '../../utils/time/intervalInput';
import { getDayRange } from '../../utils/time/timeRanges';
import { addDays } from '../../utils/time/wallClock';

/** Widens an IntervalInput to every day that it touches, from midnight to midnight. */
export function widenToWholeDays({ startDate, endDate, endTime }) {
  const touchedEndDate = endTime === '00:00' ? addDays(endDate, -1) : endDate;
  const lastDate = touchedEndDate > startDate ? touchedEndDate : startDate;
  return toIntervalInput(getDayRange(startDate).start, getDayRange(lastDate).end);
}
