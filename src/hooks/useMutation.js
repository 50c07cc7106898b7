import { useRef, useState } from 'react';

import { ApiError } from '../api/convertApiError';
import { useServices } from './useRuntime';

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks one write. `run(...args)` calls `perform(...args)` and resolves with `{data}` or `{error}`.
 * A call made while another is running sends nothing and resolves with `{}`, as does one that the
 * end of the session aborts.
 * @param {Function} [options.findResult] After a write whose outcome is unknown, the next `run`
 *   first calls this with the arguments of that write. If it resolves with a value, that write was
 *   applied: nothing is sent, and `run` resolves with `{data: value, isRecovered: true}`.
 */
export function useMutation(perform, { findResult } = {}) {
  const { haptics } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);
  const unansweredArgsRef = useRef(null);

  async function recoverOrPerform(args) {
    const result = unansweredArgsRef.current && (await findResult?.(...unansweredArgsRef.current));
    unansweredArgsRef.current = null;
    if (result) return { data: result, isRecovered: true };
    try {
      // A write without a response body still counts as a success for `if (data)`.
      return { data: (await perform(...args)) || true };
    } catch (error) {
      if (error.isOutcomeUnknown) unansweredArgsRef.current = args;
      throw error;
    }
  }

  async function run(...args) {
    if (isRunningRef.current) return {};
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      const outcome = await recoverOrPerform(args);
      setState(IDLE_STATE);
      return outcome;
    } catch (error) {
      if (error.code === 'aborted') {
        setState(IDLE_STATE);
        return {};
      }
      if (!(error instanceof ApiError)) console.error(error);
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
