import { useStore } from 'zustand';

import { useRuntime } from '../useRuntime';

export function useSession() {
  const { store, testConnection, signIn, signOut } = useRuntime().sessionManager;
  return { ...useStore(store), testConnection, signIn, signOut };
}
