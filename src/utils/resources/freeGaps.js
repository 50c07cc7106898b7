import { getDaytimeRange, getPreferredMinutes } from '../reservations/defaultSlot';
import { getNextStart } from '../time/intervalInput';
import { countMinutes, getDayRange, intersectRanges } from '../time/timeRanges';
import { MINUTE_MS } from '../time/timeUnits';
import { getRemainingQuota, listFreeRanges } from './availability';

/** The slot of `gap.slotMinutes` that lies in `gap` and starts nearest to `preferredStart`. */
export function createSlotInGap(gap, preferredStart) {
  const durationMs = gap.slotMinutes * MINUTE_MS;
  const start = Math.max(gap.start, Math.min(preferredStart, gap.end - durationMs));
  return { start, end: start + durationMs };
}

/**
 * The parts of `date` that the user can still reserve, each with the `slot` that prefills the form.
 * On a resource that is always open, that slot is the one nearest to the daytime.
 * @param {object} options
 * @param {import('./availability').SlotLimits} options.limits
 */
export function findFreeGaps({ date, availability, limits, now }) {
  const { minMinutes, maxMinutes, bufferMinutes, isAlwaysOpen } = limits;
  if (maxMinutes < minMinutes) return [];
  const upcoming = intersectRanges(getDayRange(date), {
    start: getNextStart(now).valueOf(),
    end: Infinity,
  });
  const preferredStart = isAlwaysOpen ? getDaytimeRange(date).start : upcoming.start;

  return listFreeRanges({ range: upcoming, availability, bufferMinutes, minutes: minMinutes }).map(
    (range) => {
      const slotMinutes = Math.min(
        getPreferredMinutes(limits),
        countMinutes(range),
        getRemainingQuota(availability, range),
      );
      return {
        ...range,
        isFromDayStart: range.start === upcoming.start,
        isUntilDayEnd: range.end === upcoming.end,
        slotMinutes,
        slot: createSlotInGap({ ...range, slotMinutes }, preferredStart),
      };
    },
  );
}

/** The slot of the first gap that reaches into the daytime of `date`, or else of its first gap. */
export function findFirstSlot(options) {
  const slots = findFreeGaps(options).map(({ slot }) => slot);
  const daytime = getDaytimeRange(options.date);
  return slots.find(({ end }) => end > daytime.start) ?? slots[0];
}
