import { getDayRange, mergeRanges, toTimeRange } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';

/** The intervals behind each state other than "free", in order of precedence. */
function groupIntervalsByState({ approved, pending, closed }) {
  const buffers = closed.filter(({ kind }) => kind === 'buffer');
  return {
    closed: closed.filter(({ kind }) => kind !== 'buffer'),
    busy: [...approved, ...buffers],
    requested: pending,
  };
}

/**
 * A resource's state at `now`, from its availability for that day.
 * @returns {{state: 'free' | 'closed' | 'busy' | 'requested', until: ?number}} `until` is null when
 *   the state lasts for the rest of the day and nothing is known beyond it.
 */
export function getCurrentStatus(availability, now) {
  const endOfDay = getDayRange(toDateString(now)).end;
  const intervalsByState = groupIntervalsByState(availability);

  for (const [state, intervals] of Object.entries(intervalsByState)) {
    const current = mergeRanges(intervals.map(toTimeRange)).find(
      ({ start, end }) => start <= now && now < end,
    );
    if (current) return { state, until: current.end === endOfDay ? null : current.end };
  }

  const laterStarts = Object.values(intervalsByState)
    .flat()
    .map(({ start }) => Date.parse(start))
    .filter((start) => start > now && start < endOfDay);
  return { state: 'free', until: laterStarts.length > 0 ? Math.min(...laterStarts) : null };
}
