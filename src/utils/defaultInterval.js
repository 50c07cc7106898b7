import dayjs from 'dayjs';

import { getNextStart, toIntervalInput } from './intervalInput';
import { clampDuration } from './reservationInput';

const DEFAULT_MINUTES = 60;

/** The given `start` and `end`, or an hour from the next quarter hour, as `{start, minutes}`. */
export function getPreferredSlot({ start, end }, now) {
  return {
    start: start && !dayjs(start).isBefore(now, 'minute') ? dayjs(start) : getNextStart(now),
    minutes: start && end ? dayjs(end).diff(start, 'minute') : DEFAULT_MINUTES,
  };
}

/** The first start from `earliestStart` on at which `minutes` overlap nothing in `availability`. */
function findFreeStart({ approved, pending, closed }, earliestStart, minutes) {
  const busyIntervals = [...approved, ...pending, ...closed].sort((first, second) =>
    dayjs(first.start).diff(second.start),
  );
  let start = earliestStart;
  for (const busy of busyIntervals) {
    if (start.isBefore(busy.end) && start.add(minutes, 'minute').isAfter(busy.start)) {
      start = dayjs(busy.end);
    }
  }
  return start;
}

/**
 * The IntervalInput that a new reservation starts with: `preferredSlot` within `limits`. With
 * `availability`, it moves to the first free time, if there is one that starts before `searchEnd`.
 */
export function getDefaultInterval({ preferredSlot, limits, availability, searchEnd }) {
  const minutes = clampDuration(preferredSlot.minutes, limits);
  const freeStart = availability && findFreeStart(availability, preferredSlot.start, minutes);
  const start = freeStart?.isBefore(searchEnd) ? freeStart : preferredSlot.start;
  return toIntervalInput(start, start.add(minutes, 'minute'));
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
  return { start: start.toISOString(), end: start.add(minutes, 'minute').toISOString() };
}
