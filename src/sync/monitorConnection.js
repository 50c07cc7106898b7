import { fetchMe } from '../api/account';
import { hasNetworkReturned } from '../stores/createConnectionStore';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;
const BACKOFF_RESET_MS = 60_000;

/**
 * Tracks the device's network state, probes a failing server with backoff, and invalidates the
 * cache when the network returns or a probe is answered. Returns a function that stops it.
 */
export function monitorConnection({ http, cache, connectionStore }, connectivity) {
  let probeTimer = null;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;
  let lastFailureTime = 0;
  let isStopped = false;

  function scheduleProbe() {
    const { isConnected, failureCode } = connectionStore.getState();
    if (isStopped || probeTimer || !isConnected || !failureCode) return;

    // The delay resets only after a period without failures. Otherwise one route that keeps failing
    // while the probe succeeds would be requested again every second.
    if (Date.now() - lastFailureTime > BACKOFF_RESET_MS) probeDelayMs = FIRST_PROBE_DELAY_MS;
    lastFailureTime = Date.now();

    probeTimer = setTimeout(async () => {
      // The HTTP client records the outcome in connectionStore.
      await fetchMe(http).catch(() => {});
      probeTimer = null;
      // Not after any answered request: that would reload in a loop while one route keeps failing.
      if (!connectionStore.getState().failureCode) cache.invalidateAll();
      scheduleProbe();
    }, probeDelayMs);
    probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
  }

  const unsubscribeFromStore = connectionStore.subscribe((state, previousState) => {
    if (hasNetworkReturned(state, previousState)) cache.invalidateAll();
    scheduleProbe();
  });
  const unsubscribeFromNetwork = connectivity.subscribe((isConnected) =>
    connectionStore.setState({ isConnected }),
  );
  scheduleProbe();

  return function stopMonitoring() {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
