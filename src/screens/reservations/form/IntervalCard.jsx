import { useController, useWatch } from 'react-hook-form';

import { Card, Divider } from '../../../components/Card';
import { IntervalFields } from '../../../components/IntervalFields';
import { useProfile } from '../../../hooks/account/useProfile';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { validateReservationInterval } from '../../../utils/reservations/reservationInput';
import { getRemainingQuota, omitReservation } from '../../../utils/resources/availability';
import {
  resolveIntervalInput,
  setDuration,
  toIntervalInput,
} from '../../../utils/time/intervalInput';
import { getDayRange } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { SlotSuggestions } from '../SlotSuggestions';
import { ConflictNotice } from './ConflictNotice';
import { DurationField } from './DurationField';
import { findConflict, isPendingConflict } from './findConflict';
import { SelectionBars } from './SelectionBars';
import { useNearbyAvailability } from './useNearbyAvailability';
import { WaitlistOffer } from './WaitlistOffer';

const TAKEN_ERROR_CODES = ['overlaps_approved', 'overlaps_pending', 'buffer_conflict'];

/**
 * The times of the form, with their errors, the day bar and the duration. With `onWaitlistJoined`,
 * a time that is taken offers the waitlist.
 */
export function IntervalCard({
  control,
  limits,
  reservationId,
  isInstant,
  saveError,
  onChange,
  onWaitlistJoined,
}) {
  const { user } = useProfile();
  const now = useCurrentMinute();
  const [resourceId, owner] = useWatch({ control, name: ['resourceId', 'owner'] });
  const { field } = useController({ control, name: 'interval' });
  const interval = field.value;
  const { start, end, minutes } = resolveIntervalInput(interval);
  const selection = minutes > 0 ? { start: start.valueOf(), end: end.valueOf() } : null;

  const nearby = useNearbyAvailability(resourceId, interval.startDate);
  const availability = nearby.availability && omitReservation(nearby.availability, reservationId);
  // The server reports the quota of the caller only.
  const remainingQuota =
    availability && !owner
      ? getRemainingQuota(availability, getDayRange(interval.startDate))
      : Infinity;

  const serverErrors = saveError?.fieldErrors ?? {};
  const errors = { ...serverErrors, ...validateReservationInterval(interval, limits) };
  const { bufferMinutes } = limits;
  // After a lost response, the conflict may be with the reservation that this form saved.
  const canConflict = availability && selection && !saveError && !errors.start && !errors.end;
  const conflict = canConflict
    ? findConflict({ availability, selection, bufferMinutes, userId: user.id })
    : undefined;

  const isRefused = Boolean(serverErrors.start) || serverErrors.end?.code === 'quota_exceeded';
  const needsOtherTime = isRefused || (conflict && !isPendingConflict(conflict));
  const isTaken =
    TAKEN_ERROR_CODES.includes(serverErrors.start?.code) || conflict?.type === 'approved';

  function changeInterval(newInterval) {
    field.onChange(newInterval);
    onChange();
  }

  return (
    <Card>
      <IntervalFields
        value={interval}
        errors={errors}
        minimumDate={toDateString(now)}
        onChange={changeInterval}
      >
        {conflict && (
          <ConflictNotice conflict={conflict} bufferMinutes={bufferMinutes} isInstant={isInstant} />
        )}
        {needsOtherTime && selection && (
          <SlotSuggestions
            resourceId={resourceId}
            selection={selection}
            reservationId={reservationId}
            ownerId={owner?.id}
            onSelect={(slot) => changeInterval(toIntervalInput(slot.start, slot.end))}
          />
        )}
        {isTaken && selection && onWaitlistJoined && (
          <WaitlistOffer
            key={`${resourceId}-${selection.start}-${selection.end}`}
            resourceId={resourceId}
            selection={selection}
            onJoined={onWaitlistJoined}
          />
        )}
      </IntervalFields>
      {resourceId && (
        <SelectionBars
          date={interval.startDate}
          availability={availability}
          selection={selection}
          now={now}
        />
      )}
      <Divider />
      <DurationField
        minutes={minutes}
        limits={limits}
        remainingQuota={remainingQuota}
        onChange={(newMinutes) => changeInterval(setDuration(interval, newMinutes))}
      />
    </Card>
  );
}
