import { useEffect, useState } from 'react';

const SETTLING_DELAY_MS = 800;
const ACTIVE_PROPS = { disabled: true };
const INACTIVE_PROPS = {};

/**
 * Returns the props that make a Button ignore presses, without a change of colour, from the render
 * in which `layoutKey` changes until a person has had time to see the change. Text appended to the
 * key stands for rows added at the end, which move nothing.
 */
export function usePressGuard(layoutKey, { isInitiallyActive = false } = {}) {
  const [previousKey, setPreviousKey] = useState(layoutKey);
  const [unsettledKey, setUnsettledKey] = useState(isInitiallyActive ? layoutKey : null);

  if (layoutKey !== previousKey) {
    setPreviousKey(layoutKey);
    if (!layoutKey.startsWith(previousKey)) setUnsettledKey(layoutKey);
  }

  useEffect(() => {
    if (unsettledKey === null) return undefined;
    const timer = setTimeout(() => setUnsettledKey(null), SETTLING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsettledKey]);

  return unsettledKey === null ? INACTIVE_PROPS : ACTIVE_PROPS;
}
