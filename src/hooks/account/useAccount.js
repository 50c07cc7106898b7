import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { selectIsOffline } from '../../stores/createConnectionStore';

export const AccountContext = createContext(null);

/** @returns {ReturnType<typeof import('../../sync/createAccount').createAccount>} */
export function useAccount() {
  return useContext(AccountContext);
}

export function useIsOffline() {
  return useStore(useAccount().connectionStore, selectIsOffline);
}
