import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

const TOAST_DURATIONS_MS = { success: 2500, danger: 5000 };

export function useToast() {
  const { toastStore, services } = useRuntime();
  return useMemo(
    () => ({
      showSuccess(message) {
        services.haptics.notifySuccess();
        toastStore.setState({ toast: { tone: 'success', message } });
      },
      showError(message) {
        toastStore.setState({ toast: { tone: 'danger', message } });
      },
    }),
    [toastStore, services],
  );
}

/** The toast to show now, or null once its time is over. */
export function useCurrentToast() {
  const { toastStore } = useRuntime();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    const hideToast = () => toastStore.setState({ toast: null });
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  return toast;
}
