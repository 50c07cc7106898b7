import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useAppResume } from '../hooks/useAppResume';
import { useRuntime } from '../hooks/useRuntime';
import { monitorConnection } from '../sync/monitorConnection';
import { isSessionExpired } from '../sync/sessionLifetime';

/** Reloads what is on screen when the app resumes and when the server answers again. */
export function useConnectionRecovery() {
  const account = useAccount();
  const { services, sessionManager } = useRuntime();

  useEffect(() => monitorConnection(account, services.connectivity), [account, services]);

  useAppResume(() => {
    if (isSessionExpired(account.session)) sessionManager.expireSession(account.session);
    else account.cache.invalidateAll();
  });
}
