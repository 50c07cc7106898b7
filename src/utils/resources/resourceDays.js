import { isActive } from '../reservations/statuses';
import { createOverlapFilter, getDayRange, subtractRanges, toTimeRange } from '../time/timeRanges';
import { addDays, toDateString } from '../time/wallClock';
import { getRemainingQuota } from './availability';
import { findFirstSlot, findFreeGaps } from './freeGaps';

/** Splits one resource's availability into `dayCount` days from `firstDate`, with the date as id. */
export function splitAvailabilityByDay(availability, firstDate, dayCount) {
  const selectApproved = createOverlapFilter(availability.approved);
  const selectPending = createOverlapFilter(availability.pending);
  const selectClosed = createOverlapFilter(availability.closed);
  const selectQuotaWeeks = createOverlapFilter(availability.quotaWeeks ?? []);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    const day = getDayRange(date);
    return {
      id: date,
      approved: selectApproved(day),
      pending: selectPending(day),
      closed: selectClosed(day),
      quotaWeeks: selectQuotaWeeks(day),
    };
  });
}

/**
 * The days from `today` whose availability and reservations are both fully loaded. A reservation is
 * listed under every day that it touches.
 */
export function listLoadedDays({ dailyAvailability, reservations, hasMoreReservations, today }) {
  // Reservations arrive by start, so the next page can add rows from the last row's date on.
  const isComplete = (date) =>
    !hasMoreReservations ||
    (reservations.length > 0 && date < toDateString(reservations.at(-1).start));
  const selectReservations = createOverlapFilter(reservations.filter(isActive));

  return dailyAvailability
    .filter(({ id: date }) => date >= today && isComplete(date))
    .map((availability) => ({
      date: availability.id,
      availability,
      reservations: selectReservations(getDayRange(availability.id)),
    }));
}

/** The options of `findFreeGaps`. A day's rows count too: they can be newer than its availability. */
function getGapOptions({ date, availability, reservations }, limits, now) {
  const approved = [...availability.approved, ...reservations];
  return { date, availability: { ...availability, approved }, limits, now };
}

/** The reservations, blackouts and gaps of a day that are not over at `now`, in time order. */
export function listDayEntries(day, limits, now) {
  const blackouts = day.availability.closed.filter(({ kind }) => kind === 'blackout');
  const createEntries = (type, items) =>
    items.map((item, index) => ({
      type,
      item,
      key: `${type}-${item.id ?? index}`,
      ...(type === 'gap' ? { start: item.start, end: item.end } : toTimeRange(item)),
    }));

  return [
    ...createEntries('blackout', blackouts),
    ...createEntries('reservation', day.reservations),
    ...createEntries('gap', findFreeGaps(getGapOptions(day, limits, now))),
  ]
    .filter(({ end }) => end > now)
    .sort((a, b) => a.start - b.start);
}

/**
 * The slot that Reserve opens the form with: the first free one of the loaded `days` from `date`.
 * It is undefined when they have none.
 */
export function chooseSlot({ date, days, limits, now }) {
  for (const day of days.filter((loadedDay) => loadedDay.date >= date)) {
    const slot = findFirstSlot(getGapOptions(day, limits, now));
    if (slot) return slot;
  }
  return undefined;
}

/** @returns {'closed' | 'notOpenYet' | 'quotaUsed' | 'noTimeLeft'} Why a day has no gap. */
export function getEmptyDayReason({ date, availability }, { minMinutes }) {
  const { closed } = availability;
  const day = getDayRange(date);
  const hours = closed.filter(({ kind }) => kind === 'hours').map(toTimeRange);
  if (subtractRanges(day, hours).length === 0) return 'closed';
  if (closed.some(({ kind }) => kind === 'advance_limit')) return 'notOpenYet';
  return getRemainingQuota(availability, day) < minMinutes ? 'quotaUsed' : 'noTimeLeft';
}
