import { MINUTE_MS, MINUTES_PER_DAY } from './timeUnits';

const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** Whether two time ranges overlap or lie at most a day apart, which is the longest buffer. */
export function isWithinDayOf(first, second) {
  return first.start <= second.end + DAY_MS && second.start <= first.end + DAY_MS;
}
