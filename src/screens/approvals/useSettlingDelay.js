import { useEffect, useState } from 'react';

export const SETTLING_DELAY_MS = 800;

/**
 * True from the render in which `layoutKey` changes until a person has had time to see the change.
 * Text appended to the key stands for rows added at the end, which move nothing.
 */
export function useSettlingDelay(layoutKey) {
  const [previousKey, setPreviousKey] = useState(layoutKey);
  const [unsettledKey, setUnsettledKey] = useState(null);

  if (layoutKey !== previousKey) {
    setPreviousKey(layoutKey);
    if (!layoutKey.startsWith(previousKey)) setUnsettledKey(layoutKey);
  }

  useEffect(() => {
    if (unsettledKey === null) return undefined;
    const timer = setTimeout(() => setUnsettledKey(null), SETTLING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsettledKey]);

  return unsettledKey !== null;
}
