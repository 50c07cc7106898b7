import { z } from 'zod';

import { createTextSchema } from '../textSchema';
import { resolveIntervalInput, validateIntervalInput } from '../time/intervalInput';
import { isSameInterval, toInterval } from '../time/timeRanges';

export const MAX_DESCRIPTION_LENGTH = 500;

/**
 * `validateIntervalInput`, plus the duration limits. As on the server, they do not apply to
 * `savedInterval`, the times that an edited reservation already has.
 */
export function validateReservationInterval(input, { minMinutes, maxMinutes, savedInterval }) {
  const errors = validateIntervalInput(input);
  if (errors.start || errors.end) return errors;

  const { minutes, ...range } = resolveIntervalInput(input);
  if (savedInterval && isSameInterval(toInterval(range), savedInterval)) return {};
  if (minutes < minMinutes) {
    return { end: { code: 'duration_below_minimum', params: { minMinutes } } };
  }
  if (minutes > maxMinutes) {
    return { end: { code: 'duration_above_maximum', params: { maxMinutes } } };
  }
  return {};
}

/** The schema of the form's values. `getLimits(resourceId)` returns DurationLimits. */
export function createReservationSchema(getLimits) {
  return z
    .looseObject({
      resourceId: z.number('form.resourceRequired'),
      description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
    })
    .refine(
      ({ resourceId, interval }) =>
        Object.keys(validateReservationInterval(interval, getLimits(resourceId))).length === 0,
      { path: ['interval'] },
    );
}

/** The fields that a create and an edit share, from valid form values. */
export function toReservationBody({ interval, description, descriptionShared }) {
  const times = toInterval(resolveIntervalInput(interval));
  return { ...times, description: description || null, descriptionShared };
}

/** Whether `reservation` already has the values of `body`. */
export function matchesReservationBody(reservation, body) {
  return (
    isSameInterval(reservation, body) &&
    reservation.description === body.description &&
    reservation.descriptionShared === body.descriptionShared
  );
}
