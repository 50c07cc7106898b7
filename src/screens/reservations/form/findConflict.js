import { filterOverlapping, padRange } from '../../../utils/time/timeRanges';

/**
 * The first conflict of the TimeRange `selection` with the loaded `availability`, found without a
 * request. `count` is the number of intervals involved. Undefined without a conflict.
 * @returns {{type: 'closed' | 'notOpenYet' | 'ownApproved' | 'approved' | 'ownPending' | 'pending' |
 *   'pendingBuffer', count: number} | undefined}
 */
export function findConflict({ availability, selection, bufferMinutes = 0, userId }) {
  const closures = filterOverlapping(availability.closed, selection);
  const approved = filterOverlapping(availability.approved, selection);
  const pending = filterOverlapping(availability.pending, selection);
  const isOwn = (interval) => interval.userId === userId;

  const intervalsByType = {
    closed: closures.filter(({ kind }) => kind === 'hours' || kind === 'blackout'),
    notOpenYet: closures.filter(
      ({ kind, start }) => kind === 'advance_limit' && Date.parse(start) < selection.start,
    ),
    ownApproved: approved.filter(isOwn),
    approved,
    ownPending: pending.filter(isOwn),
    pending,
    pendingBuffer: filterOverlapping(availability.pending, padRange(selection, bufferMinutes)),
  };
  return Object.entries(intervalsByType)
    .map(([type, intervals]) => ({ type, count: intervals.length }))
    .find(({ count }) => count > 0);
}

export function isPendingConflict({ type }) {
  return ['ownPending', 'pending', 'pendingBuffer'].includes(type);
}
