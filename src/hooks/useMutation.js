import { useRef, useState } from 'react';

import { useServices } from './useRuntime';

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks one write. `run(...args)` calls `perform(...args)` and resolves with `{data}` or `{error}`.
 * A call made while another is running sends nothing and resolves with `{}`, as does one that the
 * end of the session aborts.
 */
export function useMutation(perform) {
  const { haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return {};
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      // A write without a response body still counts as a success for `if (data)`.
      const data = (await perform(...args)) || true;
      setState(IDLE_STATE);
      return { data };
    } catch (error) {
      if (error.code === 'aborted') return {};
      haptics.notifyError();
      setState({ isPending: false, error });
      return { error };
    } finally {
      isRunningRef.current = false;
    }
  }

  const clearError = () =>
    setState((current) => (current.error ? { ...current, error: null } : current));

  return { ...state, run, clearError };
}
