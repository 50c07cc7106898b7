import dayjs from 'dayjs';

import { listUnavailableIntervals } from '../resources/availability';
import { getNextStart, toIntervalInput } from '../time/intervalInput';
import { countMinutes, subtractRanges, toInterval, toTimeRange } from '../time/timeRanges';
import { MINUTE_MS } from '../time/timeUnits';
import { createSlot, getDaytimeStart } from './defaultSlot';
import { clampDuration } from './durationLimits';

/** The TimeRange of the given `start` and `end`, or the next daytime slot when either is absent. */
export function getPreferredSlot({ start, end }, now) {
  if (start && end) return toTimeRange({ start, end });
  return createSlot(start ? Date.parse(start) : getDaytimeStart(now), { minMinutes: 0 });
}

/**
 * The IntervalInput that a new reservation starts with: `preferredSlot` within `limits`. With
 * `availability`, it moves to the first free time that ends by `searchEnd`, if there is one.
 */
export function getDefaultInterval({ preferredSlot, limits, availability, searchEnd }) {
  const minutes = clampDuration(countMinutes(preferredSlot), limits);
  const freeRange =
    availability &&
    subtractRanges(
      { start: preferredSlot.start, end: dayjs(searchEnd).valueOf() },
      listUnavailableIntervals(availability).map(toTimeRange),
    ).find((range) => countMinutes(range) >= minutes);
  const { start } = freeRange ?? preferredSlot;
  return toIntervalInput(start, start + minutes * MINUTE_MS);
}

/** The times of `reservation` while they lie ahead, else its time of day on the next possible day. */
export function getRebookingTimes(reservation, now) {
  const earliestStart = getNextStart(now);
  const previousStart = dayjs(reservation.start);
  let start = previousStart;
  if (start.isBefore(earliestStart)) {
    start = earliestStart.hour(previousStart.hour()).minute(previousStart.minute());
    if (start.isBefore(earliestStart)) start = start.add(1, 'day');
  }
  const minutes = dayjs(reservation.end).diff(previousStart, 'minute');
  return toInterval({ start, end: start.add(minutes, 'minute') });
}
