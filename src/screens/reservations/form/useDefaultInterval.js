import { useEffect, useEffectEvent, useRef } from 'react';

import { getDefaultInterval } from '../../../utils/reservations/defaultInterval';
import { toDateString } from '../../../utils/time/wallClock';
import { useNearbyAvailability } from './useNearbyAvailability';

/**
 * Keeps the default interval within `limits` and, when `isFlexible`, on a free time.
 * Returns `lockInterval()`, after which the interval changes only by the user's input.
 */
export function useDefaultInterval({ form, resourceId, preferredSlot, limits, isFlexible }) {
  const nearby = useNearbyAvailability(resourceId, toDateString(preferredSlot.start));
  const availability = isFlexible ? nearby.availability : undefined;
  const isLockedRef = useRef(false);

  const applyDefault = useEffectEvent(() => {
    if (isLockedRef.current) return;
    const searchEnd = nearby.endDate;
    form.resetField('interval', {
      defaultValue: getDefaultInterval({ preferredSlot, limits, availability, searchEnd }),
    });
  });
  useEffect(() => {
    applyDefault();
  }, [limits.maxMinutes, availability]);

  return function lockInterval() {
    isLockedRef.current = true;
  };
}
