import dayjs from 'dayjs';

import { clipToDate, getHourRange, getSpanPosition } from '../../../utils/resources/dayBarLayout';
import { createSlotInGap, findFreeGaps } from '../../../utils/resources/freeGaps';
import { getDayRange, mergeRanges, toTimeRange } from '../../../utils/time/timeRanges';
import { MINUTES_PER_HOUR } from '../../../utils/time/timeUnits';

const SNAP_MINUTES = 30;
// Today's axis shows at least this many hours after the current one.
const LOOKAHEAD_HOURS = 2;

/** The part of a span that the axis must show: all of it, or one hour when it meets a midnight. */
function getRequiredSpan({ startHour, endHour }) {
  if (startHour === 0) return { startHour: Math.max(0, endHour - 1), endHour };
  return endHour === 24 ? { startHour, endHour: startHour + 1 } : { startHour, endHour };
}

/**
 * The hours that every lane spans, as `{startHour, hourCount}`. It widens until each reservation is
 * visible, but one that runs through the night does not stretch it to midnight. `currentHour` is
 * null unless `date` is today.
 */
export function computeAxis({ date, availabilities, currentHour }) {
  const spans = availabilities
    .flatMap(({ approved, pending }) => [...approved, ...pending])
    .map((interval) => clipToDate(interval, date))
    .filter((span) => span && span.endHour - span.startHour < 24)
    .map(getRequiredSpan);
  if (currentHour !== null) {
    const hour = currentHour + LOOKAHEAD_HOURS;
    spans.push({ startHour: hour, endHour: hour });
  }
  return getHourRange(spans);
}

/** The hours between two labels of `axis`, whose length is a multiple of 4. */
export function getTickStep({ hourCount }) {
  return hourCount <= 16 ? 2 : 4;
}

/** The blackouts, and all other closed time joined into runs, as `{start, end, reason?}`. */
function listClosures({ closed }) {
  const blackouts = closed.filter(({ kind }) => kind === 'blackout');
  const others = closed.filter(({ kind }) => kind === 'hours' || kind === 'advance_limit');
  return [
    ...mergeRanges(others.map(toTimeRange)),
    ...blackouts.map((blackout) => ({ ...toTimeRange(blackout), reason: blackout.reason })),
  ];
}

/** Gives each of `bookings`, in order, the lowest `rowIndex` at which it overlaps no other. */
function assignRows(bookings) {
  const rows = [];
  for (const booking of bookings) {
    const overlapsBooking = ({ start, end }) => start < booking.end && end > booking.start;
    const freeRow = rows.find((row) => !row.some(overlapsBooking));
    if (freeRow) freeRow.push(booking);
    else rows.push([booking]);
  }
  return rows.flatMap((row, rowIndex) => row.map((booking) => ({ ...booking, rowIndex })));
}

/**
 * What one lane shows, in time order: `{type, start, end, left, width}` with the position in
 * percent of `axis`. `type` is "closed", "gap", "pending" or "approved"; the last two have a
 * `rowIndex`, for which the requests of `userId` precede the others. The other properties are those
 * of the gap or of the API's interval.
 */
export function listLaneSegments({ date, axis, availability, limits, now, userId }) {
  const createSegments = (type, ranges) =>
    ranges.flatMap((range) => {
      const span = clipToDate(range, date);
      const position = span && getSpanPosition(span, axis);
      return position?.width > 0 ? [{ ...range, type, ...position }] : [];
    });
  const { resourceId } = availability;
  const parseTimes = (interval) => ({ ...interval, resourceId, ...toTimeRange(interval) });
  const pending = createSegments('pending', availability.pending.map(parseTimes));
  const approved = createSegments('approved', availability.approved.map(parseTimes));
  const ownRequests = pending.filter((request) => request.userId === userId);
  const otherRequests = pending.filter((request) => request.userId !== userId);

  return [
    ...createSegments('closed', listClosures(availability)),
    ...createSegments('gap', findFreeGaps({ date, availability, limits, now })),
    ...assignRows([...approved, ...ownRequests, ...otherRequests]),
  ].sort((a, b) => a.start - b.start);
}

/** The slot in the segment `gap` from the half hour at `fraction`, 0 to 1, of its width. */
export function getSlotAt({ gap, fraction, date, axis }) {
  const hour = axis.startHour + ((gap.left + fraction * gap.width) / 100) * axis.hourCount;
  const minutes = Math.floor((hour * MINUTES_PER_HOUR) / SNAP_MINUTES) * SNAP_MINUTES;
  // Setting the minute counts wall-clock time from midnight, as the axis does.
  return createSlotInGap(gap, dayjs(getDayRange(date).start).minute(minutes).valueOf());
}
