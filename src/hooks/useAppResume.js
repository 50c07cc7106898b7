import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onResume` each time the app returns to the foreground. */
export function useAppResume(onResume) {
  const handleChange = useEffectEvent((state) => state === 'active' && onResume());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
