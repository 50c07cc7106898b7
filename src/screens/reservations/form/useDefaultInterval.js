import { useEffect, useRef } from 'react';

import { toIntervalInput } from '../../../utils/time/intervalInput';
import { toDateString } from '../../../utils/time/wallClock';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { getDefaultSlot, getPreferredSlot, isFlexible } from '../defaultInterval';
import { useNearbyAvailability } from './useNearbyAvailability';

/**
 * Keeps the form's times at `getDefaultSlot` while the availability loads and time passes.
 * Returns `lockInterval()`, after which they change only by the user's input.
 */
export function useDefaultInterval({ form, resourceId, params, limits, now }) {
  const preferredDate = toDateString(getPreferredSlot(params, limits, now).start);
  const {
    availability,
    isCurrent,
    endDate: searchEnd,
  } = useNearbyAvailability(resourceId, preferredDate);
  const isLockedRef = useRef(false);

  const applyDefault = useLatestCallback(() => {
    if (isLockedRef.current) return;
    const slot = getDefaultSlot({ params, limits, availability, searchEnd, now });
    form.resetField('interval', { defaultValue: toIntervalInput(slot.start, slot.end) });
    // Once a free time is chosen from the server's state, a later booking must not move it unseen.
    isLockedRef.current = Boolean(
      isFlexible(params) && params.resourceId && availability && isCurrent,
    );
  });
  useEffect(() => {
    applyDefault();
  }, [applyDefault, limits.maxMinutes, availability, isCurrent, now]);

  return function lockInterval() {
    isLockedRef.current = true;
  };
}
