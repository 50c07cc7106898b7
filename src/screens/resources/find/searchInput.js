import { validateReservationInterval } from '../../../utils/reservations/reservationInput';
import { resolveIntervalInput } from '../../../utils/time/intervalInput';

/**
 * The errors of a free-resource search, as `{start?, end?}`. The server answers such an interval
 * with an empty list, which would not tell the user why.
 */
export function validateSearchInput(input, { minMinutes, now }) {
  const { start } = resolveIntervalInput(input);
  if (start?.isBefore(now)) return { start: { code: 'in_past' } };
  return validateReservationInterval(input, { minMinutes });
}
