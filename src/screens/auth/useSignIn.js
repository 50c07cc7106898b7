import { useEffect, useRef, useState } from 'react';

import { useSession } from '../../hooks/account/useSession';
import { useMutation } from '../../hooks/useMutation';

/** `abort()` aborts the last signal of `createSignal()`, as do the next one and unmounting. */
function useAbortSignal() {
  const controllerRef = useRef(null);
  const abort = () => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createSignal() {
    abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }
  return { createSignal, abort };
}

export function useConnectionTest() {
  const { testConnection } = useSession();
  const { createSignal, abort } = useAbortSignal();
  const [state, setState] = useState({});

  async function run(baseUrl) {
    const signal = createSignal();
    setState({ isPending: true });
    const outcome = await testConnection(baseUrl, signal).then(
      (serverVersion) => ({ serverVersion }),
      (error) => ({ error }),
    );
    if (!signal.aborted) setState(outcome);
  }

  function reset() {
    abort();
    setState({});
  }

  return { ...state, run, reset };
}

/** The sign-in mutation. `isQueued` is true while it waits for a busy server; `cancel()` ends it. */
export function useSignIn() {
  const { signIn } = useSession();
  const { createSignal, abort } = useAbortSignal();
  const [isQueued, setIsQueued] = useState(false);

  const mutation = useMutation((credentials) =>
    signIn(credentials, { signal: createSignal(), onBusy: () => setIsQueued(true) }).finally(() =>
      setIsQueued(false),
    ),
  );
  return { ...mutation, isQueued, cancel: abort };
}
