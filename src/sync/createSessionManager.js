import { createStore } from 'zustand';

import { checkServer, logIn, renewSession } from '../api/account';
import { ApiError } from '../api/convertApiError';
import { createHttpClient } from '../api/createHttpClient';
import { retryWhileBusy } from '../api/retryWhileBusy';
import { getCachedUser, profileQuery } from '../queries/profile';
import { removeAccountData } from '../stores/accountStorage';
import { DRAFTS_NAME } from '../stores/createDraftStore';
import { createAccount } from './createAccount';
import { createRevocationQueue } from './createRevocationQueue';
import { isRenewalDue, isSessionExpired } from './sessionLifetime';

const SESSION_KEY = 'slotline.session';

/**
 * Starts, restores, renews and ends the session. `store` holds `{account, hasExpired}` and, in
 * memory only, two values that spare the user typing: the `oneTimePassword` of this sign-in, and
 * the `lastUsername` of a session that has expired.
 */
export function createSessionManager(services, preferencesStore) {
  const { secureStore, storage, transport } = services;
  const store = createStore(() => ({ account: null, hasExpired: false }));
  const revocationQueue = createRevocationQueue(services);
  const saveSession = (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session));

  /** The unsent drafts of an `expiredSession` stay until another user signs in. */
  async function endSession({ expiredSession } = {}) {
    const { account } = store.getState();
    account?.close();
    store.setState({
      account: null,
      hasExpired: Boolean(expiredSession),
      lastUsername: expiredSession && account ? getCachedUser(account.cache)?.username : undefined,
      oneTimePassword: undefined,
    });
    // One failing step must not leave the others' data on the device.
    await Promise.allSettled([
      secureStore.removeItem(SESSION_KEY),
      removeAccountData(storage, expiredSession, DRAFTS_NAME),
      services.notifications.clearAll(),
      services.photoCache.clear(),
      services.backgroundTask.unregister(),
    ]);
  }

  const expireSession = (session) => endSession({ expiredSession: session });

  async function openAccount(session) {
    const onUnauthorized = () => expireSession(session);
    const account = createAccount({ services, session, onUnauthorized });
    await removeAccountData(storage, session);
    await Promise.all([account.cache.restore(), account.draftStore.persist.rehydrate()]);
    return account;
  }

  /** Resolves with the server's version, and remembers the address. */
  async function testConnection(baseUrl, signal) {
    const serverVersion = await checkServer(createHttpClient({ transport, baseUrl, signal }));
    if (!store.getState().account) preferencesStore.setState({ lastServerUrl: baseUrl });
    return serverVersion;
  }

  async function revokeSession(session) {
    await Promise.allSettled([revocationQueue.addSession(session)]);
    revocationQueue.revokeSessions();
  }

  return {
    store,
    expireSession,
    testConnection,
    revokeEndedSessions: revocationQueue.revokeSessions,

    async restoreSession() {
      const session = JSON.parse(await secureStore.getItem(SESSION_KEY));
      if (!session) return;
      // The iOS keychain survives an uninstall, and the preferences do not.
      if (!preferencesStore.getState().lastServerUrl) return endSession();
      if (isSessionExpired(session)) return expireSession(session);
      store.setState({ account: await openAccount(session) });
    },

    /** `signal` cancels the sign-in, and `onBusy()` reports that it waits in the server's queue. */
    async signIn({ baseUrl, username, password }, { signal, onBusy }) {
      // The password is sent only to an address that identifies itself as a Slotline server.
      await testConnection(baseUrl, signal);
      const http = createHttpClient({ transport, baseUrl, signal });
      const sendLogin = () => logIn(http, { username, password });
      const issued = await retryWhileBusy(sendLogin, { signal, onBusy });
      const session = { baseUrl, ...issued, renewedAt: Date.now() };

      const account = await openAccount(session);
      await account.cache.fetchQuery(profileQuery);
      if (signal.aborted) {
        account.close();
        await Promise.all([
          revokeSession(session),
          removeAccountData(storage, session, DRAFTS_NAME),
        ]);
        throw new ApiError('aborted');
      }

      await saveSession(session);
      preferencesStore.setState({ lastServerUrl: baseUrl });
      const mustChangePassword = getCachedUser(account.cache)?.mustChangePassword;
      const oneTimePassword = mustChangePassword ? password : undefined;
      store.setState({ account, hasExpired: false, oneTimePassword });
    },

    /** Extends the session when that is due. Its earlier tokens stay valid, so no client changes. */
    async renewSessionIfDue() {
      const { session, http, signal } = store.getState().account;
      if (!isRenewalDue(session)) return;
      await saveSession(Object.assign(session, { renewalSentAt: Date.now() }));
      const renewed = await renewSession(http);
      Object.assign(session, renewed, { renewedAt: Date.now(), renewalSentAt: undefined });
      if (!signal.aborted) await saveSession(session);
    },

    /** Works offline too: the token is then revoked when the server next answers. */
    async signOut() {
      await Promise.all([revokeSession(store.getState().account.session), endSession()]);
    },
  };
}
