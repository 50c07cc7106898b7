import { useEffect } from 'react';

import { isSessionExpired } from '../../sync/createSessionManager';
import { monitorConnection } from '../../sync/monitorConnection';
import { useAppResume } from '../useAppResume';
import { useRuntime } from '../useRuntime';
import { useAccount } from './useAccount';

/** Reloads what is on screen when the app resumes and when the server answers again. */
export function useConnectionRecovery() {
  const account = useAccount();
  const { services, sessionManager } = useRuntime();

  useEffect(() => monitorConnection(account, services.connectivity), [account, services]);

  useAppResume(() => {
    if (isSessionExpired(account.session)) sessionManager.expireSession();
    else account.cache.invalidateAll();
  });
}
