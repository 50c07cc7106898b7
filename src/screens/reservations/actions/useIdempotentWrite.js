import { useRef } from 'react';

import { useServices } from '../../../hooks/useRuntime';

/**
 * Returns `writeOnce(body, send)`, which calls `send(idempotencyKey)`. The key stays the same until
 * the body changes or the write succeeds, so saving again after a timeout cannot duplicate it.
 */
export function useIdempotentWrite() {
  const { createUuid } = useServices();
  const attemptRef = useRef(null);

  return async function writeOnce(body, send) {
    const serializedBody = JSON.stringify(body);
    if (attemptRef.current?.serializedBody !== serializedBody) {
      attemptRef.current = { serializedBody, idempotencyKey: createUuid() };
    }
    const result = await send(attemptRef.current.idempotencyKey);
    attemptRef.current = null;
    return result;
  };
}
