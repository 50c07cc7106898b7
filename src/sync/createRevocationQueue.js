import { logOut } from '../api/account';
import { createHttpClient } from '../api/createHttpClient';
import { createTaskQueue } from '../utils/createTaskQueue';

const REVOCATIONS_KEY = 'slotline.revocations';
// The secure store takes values of up to about 2 KB.
const MAX_REVOCATION_COUNT = 5;

/**
 * The tokens of signed-out sessions that their servers have yet to revoke. They stay in the secure
 * store for that one request, and each goes only to the server that issued it.
 */
export function createRevocationQueue({ secureStore, transport }) {
  const enqueueUpdate = createTaskQueue();
  const readSessions = async () => JSON.parse(await secureStore.getItem(REVOCATIONS_KEY)) ?? [];

  function updateSessions(update) {
    return enqueueUpdate(async () => {
      const sessions = update(await readSessions()).slice(-MAX_REVOCATION_COUNT);
      await (sessions.length > 0
        ? secureStore.setItem(REVOCATIONS_KEY, JSON.stringify(sessions))
        : secureStore.removeItem(REVOCATIONS_KEY));
    });
  }

  async function revokeSession({ baseUrl, token, expiresAt }) {
    const isEnded =
      Date.parse(expiresAt) <= Date.now() ||
      (await logOut(createHttpClient({ transport, baseUrl, token })).then(
        () => true,
        (error) => error.status === 401,
      ));
    if (isEnded) await updateSessions((sessions) => sessions.filter((row) => row.token !== token));
  }

  return {
    addSession: ({ baseUrl, token, expiresAt }) =>
      updateSessions((sessions) => [...sessions, { baseUrl, token, expiresAt }]),

    /** Never rejects: a session that could not be revoked stays for the next call. */
    async revokeSessions() {
      const sessions = await readSessions().catch(() => []);
      await Promise.allSettled(sessions.map(revokeSession));
    },
  };
}
