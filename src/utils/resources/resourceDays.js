import { createSlot, getDaytimeStart } from '../reservations/defaultSlot';
import { createOverlapFilter, getDayRange, subtractRanges, toTimeRange } from '../time/timeRanges';
import { addDays, toDateString } from '../time/wallClock';
import { listUnavailableIntervals } from './availability';
import { findFreeGaps } from './freeGaps';

const LISTED_STATUSES = ['pending', 'approved'];

/** Splits one resource's availability into `dayCount` days from `firstDate`, with the date as id. */
export function splitAvailabilityByDay({ approved, pending, closed }, firstDate, dayCount) {
  const [selectApproved, selectPending, selectClosed] = [approved, pending, closed].map(
    createOverlapFilter,
  );
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    const day = getDayRange(date);
    return {
      id: date,
      approved: selectApproved(day),
      pending: selectPending(day),
      closed: selectClosed(day),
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
  const selectReservations = createOverlapFilter(
    reservations.filter(({ status }) => LISTED_STATUSES.includes(status)),
  );

  return dailyAvailability
    .filter(({ id: date }) => date >= today && isComplete(date))
    .map((availability) => ({
      date: availability.id,
      availability,
      reservations: selectReservations(getDayRange(availability.id)),
    }));
}

/** The gaps of a loaded day. Its rows count too, since they can be newer than its availability. */
function findDayGaps({ date, availability, reservations }, limits, now) {
  const unavailableIntervals = [...listUnavailableIntervals(availability), ...reservations];
  return findFreeGaps({ date, unavailableIntervals, limits, now });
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
    ...createEntries('gap', findDayGaps(day, limits, now)),
  ]
    .filter(({ end }) => end > now)
    .sort((a, b) => a.start - b.start);
}

/**
 * The slot that Reserve opens the form with: the first gap of `date`, or its morning when it has no
 * gap or `day` is not loaded. It is null when that would be on another date.
 */
export function chooseSlot({ date, day, limits, now }) {
  const [firstGap] = day ? findDayGaps(day, limits, now) : [];
  const slot = firstGap?.slot ?? createSlot(getDaytimeStart(now, date), limits);
  return toDateString(slot.start) === date ? slot : null;
}

/** @returns {'closed' | 'notOpenYet' | 'noTimeLeft'} Why a day without entries has no gap. */
export function getEmptyDayReason({ date, availability: { closed } }) {
  const hours = closed.filter(({ kind }) => kind === 'hours').map(toTimeRange);
  if (subtractRanges(getDayRange(date), hours).length === 0) return 'closed';
  return closed.some(({ kind }) => kind === 'advance_limit') ? 'notOpenYet' : 'noTimeLeft';
}
