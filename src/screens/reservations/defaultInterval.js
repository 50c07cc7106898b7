import dayjs from 'dayjs';

import { createSlot, getDaytimeStart } from '../../utils/reservations/defaultSlot';
import { clampDuration } from '../../utils/reservations/durationLimits';
import { listFreeRanges } from '../../utils/resources/availability';
import { findFirstSlot } from '../../utils/resources/freeGaps';
import { getNextStart } from '../../utils/time/intervalInput';
import { countMinutes, toInterval, toTimeRange } from '../../utils/time/timeRanges';
import { MINUTE_MS } from '../../utils/time/timeUnits';
import { addDays, toDateString } from '../../utils/time/wallClock';

/** The first free slot from the day of `start`, which is as long as the gap and the quota allow. */
function findSlotFromDate(start, { searchEnd, ...options }) {
  for (let date = toDateString(start); date < searchEnd; date = addDays(date, 1)) {
    const slot = findFirstSlot({ date, ...options });
    if (slot) return slot;
  }
  return undefined;
}

/** The first free slot that starts no earlier than `slot` and is equally long. */
function findSlotOfSameLength(slot, { availability, limits, searchEnd }) {
  const minutes = countMinutes(slot);
  const [freeRange] = listFreeRanges({
    range: { start: slot.start, end: dayjs(searchEnd).valueOf() },
    availability,
    bufferMinutes: limits.bufferMinutes,
    minutes,
  });
  return freeRange && { start: freeRange.start, end: freeRange.start + minutes * MINUTE_MS };
}

/** Whether the form's `params` leave the choice of a free time to the app. */
export function isFlexible({ start, isTimeFlexible }) {
  return isTimeFlexible ?? !start;
}

/** Whether the form's `params` name an interval in progress at `now`, as a waitlist offer can. */
export function isInProgress({ start, end }, now) {
  return Date.parse(start) <= now && Date.parse(end) > now + MINUTE_MS;
}

/**
 * The TimeRange of the form's `params`, or its rest after the minute `now` once it has begun.
 * Without `end` it has the usual length, within `limits`.
 */
export function getPreferredSlot({ start, end }, limits, now) {
  if (isInProgress({ start, end }, now)) return { start: now + MINUTE_MS, end: Date.parse(end) };
  if (start && end) return toTimeRange({ start, end });
  return createSlot(start ? Date.parse(start) : getDaytimeStart(now), limits);
}

/**
 * The TimeRange that a new reservation starts with. Times that the user chose are kept.
 * Flexible ones move to the first free time before the date `searchEnd`, if there is one.
 * @param {object} options
 * @param {{start?: string, end?: string, isTimeFlexible?: boolean}} options.params
 * @param {import('../../utils/resources/availability').SlotLimits} options.limits
 */
export function getDefaultSlot({ params, ...options }) {
  const { availability, limits, now } = options;
  const slot = getPreferredSlot(params, limits, now);
  if (!isFlexible(params) || !availability) return slot;
  if (!params.end) return findSlotFromDate(slot.start, options) ?? slot;

  const minutes = countMinutes(slot);
  const isAllowedLength = clampDuration(minutes, limits) === minutes;
  return (isAllowedLength && findSlotOfSameLength(slot, options)) || slot;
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
