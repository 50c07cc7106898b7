import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppResume } from '../useAppResume';
import { useRuntime } from '../useRuntime';

/**
 * `permission` is "granted", "denied" or "undetermined", and null until it is known.
 * `requestPermission()` shows the system's prompt only while it is undetermined.
 */
export function useNotificationPermission() {
  const { services, permissionStore } = useRuntime();
  const { notifications } = services;
  const permission = useStore(permissionStore, (state) => state.permission);

  // The user can change it in the system's settings while the app is in the background.
  useAppResume(() => refreshPermission(notifications, permissionStore));
  useEffect(() => {
    refreshPermission(notifications, permissionStore);
  }, [notifications, permissionStore]);

  async function requestPermission() {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    permissionStore.setState({ permission: await notifications.requestPermission() });
  }

  return { permission, requestPermission };
}

async function refreshPermission(notifications, permissionStore) {
  permissionStore.setState({ permission: await notifications.getPermission() });
}
