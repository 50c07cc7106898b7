import { useEffect } from 'react';

import { useAppResume } from '../hooks/useAppResume';
import { useRuntime } from '../hooks/useRuntime';

/** Completes an offline sign-out: at launch, on resume, at a sign-in and when the network returns. */
export function useSessionRevocation(account) {
  const { services, sessionManager } = useRuntime();
  const { revokeEndedSessions } = sessionManager;

  useAppResume(revokeEndedSessions);
  useEffect(
    () => services.connectivity.subscribe((isConnected) => isConnected && revokeEndedSessions()),
    [services, revokeEndedSessions],
  );
  useEffect(() => {
    if (account) revokeEndedSessions();
  }, [account, revokeEndedSessions]);
}
