import { useEffect, useMemo, useState } from 'react';

import { checkServer, fetchSignInOptions, requestPasswordReset } from '../../api/account';
import { createHttpClient } from '../../api/createHttpClient';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useRuntime';

async function loadOptions(http) {
  const [options] = await Promise.all([
    // A server without this route sends no reset mail.
    fetchSignInOptions(http).catch((error) => (error.status === 404 ? {} : Promise.reject(error))),
    checkServer(http),
  ]);
  return options;
}

/**
 * What the server at `baseUrl` offers for a forgotten password: its `options`, or the `error` of
 * loading them and `reload()`, and the `reset` mutation, whose `run(username)` asks for the mail.
 */
export function usePasswordHelp(baseUrl) {
  const { transport } = useServices();
  const http = useMemo(() => createHttpClient({ transport, baseUrl }), [transport, baseUrl]);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (outcome) return;
    loadOptions(http).then(
      (options) => setOutcome({ options }),
      (error) => setOutcome({ error }),
    );
  }, [http, outcome]);

  const reset = useMutation((username) => requestPasswordReset(http, username));
  return { ...outcome, reload: () => setOutcome(null), reset };
}
