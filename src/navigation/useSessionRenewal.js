import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { selectIsOffline } from '../stores/createConnectionStore';
import { MINUTE_MS } from '../utils/time/timeUnits';
import { useLatestCallback } from '../utils/useLatestCallback';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Renews the session while the app is used: when the profile reloads, and while it stays open. */
export function useSessionRenewal({ isStale, updatedAt }) {
  const { sessionManager } = useRuntime();
  const { connectionStore, signal } = useAccount();

  const renewIfOnline = useLatestCallback(() => {
    if (isStale || signal.aborted || selectIsOffline(connectionStore.getState())) return;
    // After a failure, the next check repeats the attempt.
    sessionManager.renewSessionIfDue().catch(() => {});
  });

  useEffect(() => {
    renewIfOnline();
    const timer = setInterval(renewIfOnline, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updatedAt, renewIfOnline]);
}
