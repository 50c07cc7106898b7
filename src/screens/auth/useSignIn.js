import { useRef, useState } from 'react';

import { useSession } from '../../hooks/account/useSession';
import { useMutation } from '../../hooks/useMutation';

/** The two actions of the sign-in screen: `connectionTest` and the `signIn` mutation. */
export function useSignIn() {
  const { testConnection, signIn } = useSession();
  const [testState, setTestState] = useState({});
  const abortControllerRef = useRef(null);

  function resetTest() {
    abortControllerRef.current?.abort();
    setTestState({});
  }

  async function runTest(baseUrl) {
    resetTest();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setTestState({ isPending: true });
    const outcome = await testConnection(baseUrl, signal).then(
      (serverVersion) => ({ serverVersion }),
      (error) => ({ error }),
    );
    if (!signal.aborted) setTestState(outcome);
  }

  return {
    connectionTest: { ...testState, run: runTest, reset: resetTest },
    signIn: useMutation(signIn),
  };
}
