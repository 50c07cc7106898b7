import { ApiError } from './convertApiError';

// Spreads the repeats of the phones that were refused in the same second.
const MAX_JITTER_MS = 3000;

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    function abortWait() {
      clearTimeout(timer);
      reject(new ApiError('aborted'));
    }
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', abortWait);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', abortWait);
  });
}

/**
 * Repeats `sendRequest()`, after the server's Retry-After, for as long as its queue of password
 * checks is full. `onBusy()` precedes each delay, and `signal` ends it.
 */
export async function retryWhileBusy(sendRequest, { signal, onBusy }) {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'rate_limited' || error.params.reason !== 'busy') throw error;
      onBusy?.();
      const delayMs = (error.retryAfterSeconds ?? 1) * 1000 + Math.random() * MAX_JITTER_MS;
      await waitForDelay(delayMs, signal);
    }
  }
}
