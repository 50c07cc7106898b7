import { MINUTES_PER_DAY } from '../time/timeUnits';

const DURATION_OPTION_COUNT = 4;

/**
 * The duration limits of the reservation form. `maxMinutes` is undefined without a resource.
 * @typedef {{minMinutes: number, maxMinutes?: number}} DurationLimits
 */

export function clampDuration(minutes, { minMinutes, maxMinutes = Infinity }) {
  return Math.min(Math.max(minutes, minMinutes), maxMinutes);
}

function listCommonDurations(maxMinutes) {
  if (maxMinutes <= 120) return [15, 30, 60, 90];
  return maxMinutes <= MINUTES_PER_DAY ? [30, 60, 120, 240] : [60, 240, MINUTES_PER_DAY];
}

/** The durations that the form offers as chips, in minutes. The last one is the maximum. */
export function listDurationOptions({ minMinutes, maxMinutes = 120 }) {
  return [...listCommonDurations(maxMinutes).filter((minutes) => minutes < maxMinutes), maxMinutes]
    .filter((minutes) => minutes >= minMinutes)
    .slice(-DURATION_OPTION_COUNT);
}
