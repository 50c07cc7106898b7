import { useCallback, useInsertionEffect, useRef } from 'react';

/**
 * A function of stable identity that calls the `callback` of the latest render. It replaces
 * `useEffectEvent`, which React 19.2 does not update inside `memo` and `forwardRef`.
 */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useInsertionEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
