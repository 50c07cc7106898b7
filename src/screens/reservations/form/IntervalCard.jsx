import { useController, useWatch } from 'react-hook-form';

import { Card, Divider } from '../../../components/Card';
import { IntervalFields } from '../../../components/IntervalFields';
import { Notice } from '../../../components/Notice';
import { useProfile } from '../../../hooks/account/useProfile';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useFormatters } from '../../../i18n/useFormatters';
import { validateReservationInterval } from '../../../utils/reservations/reservationInput';
import { omitPendingRequest } from '../../../utils/resources/availability';
import {
  resolveIntervalInput,
  setDuration,
  toIntervalInput,
} from '../../../utils/time/intervalInput';
import { filterOverlapping } from '../../../utils/time/timeRanges';
import { toDateString } from '../../../utils/time/wallClock';
import { DurationField } from './DurationField';
import { SelectionBars } from './SelectionBars';
import { SlotSuggestions } from '../SlotSuggestions';
import { useNearbyAvailability } from './useNearbyAvailability';

/** The times of the form, with their errors, the day bar and the duration. */
export function IntervalCard({ control, limits, reservationId, saveError, onChange }) {
  const { t } = useFormatters();
  const { allowOverlapPending } = useProfile().config;
  const now = useCurrentMinute();
  const resourceId = useWatch({ control, name: 'resourceId' });
  const { field } = useController({ control, name: 'interval' });
  const interval = field.value;
  const { start, end, minutes } = resolveIntervalInput(interval);
  const selection = minutes > 0 ? { start: start.valueOf(), end: end.valueOf() } : null;

  const nearby = useNearbyAvailability(resourceId, interval.startDate);
  const availability =
    nearby.availability && omitPendingRequest(nearby.availability, reservationId);
  const overlapCount =
    selection && availability ? filterOverlapping(availability.pending, selection).length : 0;

  const serverErrors = saveError?.fieldErrors ?? {};
  const errors = { ...serverErrors, ...validateReservationInterval(interval, limits) };
  // After a lost response, the overlapping request may be the one that this form saved.
  const showsOverlap = overlapCount > 0 && !saveError && !errors.start && !errors.end;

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
        {serverErrors.start && selection && (
          <SlotSuggestions
            resourceId={resourceId}
            selection={selection}
            reservationId={reservationId}
            onSelect={(slot) => changeInterval(toIntervalInput(slot.start, slot.end))}
          />
        )}
        {showsOverlap && (
          <Notice
            tone="warning"
            message={t('form.pendingOverlap', { count: overlapCount })}
            detail={t(
              allowOverlapPending ? 'form.pendingOverlapAllowed' : 'form.pendingOverlapRefused',
            )}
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
        onChange={(newMinutes) => changeInterval(setDuration(interval, newMinutes))}
      />
    </Card>
  );
}
