import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 800;
const ACTIVE_PROPS = { disabled: true };
const INACTIVE_PROPS = {};

/**
 * Returns the props that make a Button ignore presses, without a change of colour, from the render
 * in which `layoutKey` changes until `GUARD_DURATION_MS` have passed. Text appended to the
 * key stands for rows added at the end, which move nothing.
 */
export function usePressGuard(layoutKey, { isInitiallyActive = false } = {}) {
  const [previousKey, setPreviousKey] = useState(layoutKey);
  const [guardedKey, setGuardedKey] = useState(isInitiallyActive ? layoutKey : null);

  if (layoutKey !== previousKey) {
    setPreviousKey(layoutKey);
    if (!layoutKey.startsWith(previousKey)) setGuardedKey(layoutKey);
  }

  useEffect(() => {
    if (guardedKey === null) return undefined;
    const timer = setTimeout(() => setGuardedKey(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardedKey]);

  return guardedKey === null ? INACTIVE_PROPS : ACTIVE_PROPS;
}
