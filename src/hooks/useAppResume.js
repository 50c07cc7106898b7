import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLatestCallback } from '../utils/useLatestCallback';

/** Calls `onResume` each time the app returns to the foreground. */
export function useAppResume(onResume) {
  const handleChange = useLatestCallback((state) => state === 'active' && onResume());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [handleChange]);
}
