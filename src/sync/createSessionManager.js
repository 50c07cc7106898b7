import { createStore } from 'zustand';

import { checkServer, logIn, logOut } from '../api/account';
import { createHttpClient } from '../api/createHttpClient';
import { getCachedUser, profileQuery } from '../queries/profile';
import { removeAccountData } from '../stores/accountStorage';
import { createAccount } from './createAccount';

const SESSION_KEY = 'slotline.session';

export function isSessionExpired(session) {
  return Date.parse(session.expiresAt) <= Date.now();
}

/**
 * Starts, restores and ends the session. `store` holds `{account, hasExpired}`, and in memory
 * only, the `oneTimePassword` of this sign-in, so that the user need not type it a second time.
 */
export function createSessionManager(services, preferencesStore) {
  const { secureStore, storage, transport } = services;
  const store = createStore(() => ({ account: null, hasExpired: false }));

  async function endSession({ hasExpired }) {
    store.getState().account?.close();
    store.setState({ account: null, hasExpired, oneTimePassword: undefined });
    // One failing step must not leave the others' data on the device.
    await Promise.allSettled([
      secureStore.removeItem(SESSION_KEY),
      removeAccountData(storage),
      services.notifications.clearAll(),
      services.photoCache.clear(),
      services.backgroundTask.unregister(),
    ]);
  }

  const readSession = async () => JSON.parse(await secureStore.getItem(SESSION_KEY));
  const expireSession = () => endSession({ hasExpired: true });

  async function openAccount(session) {
    const account = createAccount({ services, session, onUnauthorized: expireSession });
    await removeAccountData(storage, session);
    await Promise.all([account.cache.restore(), account.draftStore.persist.rehydrate()]);
    return account;
  }

  /** Resolves with the server's version, and remembers the address. */
  async function testConnection(baseUrl, signal) {
    const serverVersion = await checkServer(createHttpClient({ transport, baseUrl, signal }));
    preferencesStore.setState({ lastServerUrl: baseUrl });
    return serverVersion;
  }

  return {
    store,
    expireSession,
    testConnection,

    async restoreSession() {
      const session = await readSession();
      if (!session) return;
      // The iOS keychain survives an uninstall, and the preferences do not.
      if (session.baseUrl !== preferencesStore.getState().lastServerUrl) {
        return endSession({ hasExpired: false });
      }
      if (isSessionExpired(session)) return expireSession();
      store.setState({ account: await openAccount(session) });
    },

    async signIn({ baseUrl, username, password }) {
      // The password is sent only to an address that identifies itself as a Slotline server.
      await testConnection(baseUrl);
      const http = createHttpClient({ transport, baseUrl });
      const session = { baseUrl, ...(await logIn(http, { username, password })) };
      await secureStore.setItem(SESSION_KEY, JSON.stringify(session));

      const account = await openAccount(session);
      await account.cache.fetchQuery(profileQuery);
      const oneTimePassword = getCachedUser(account.cache)?.mustChangePassword
        ? password
        : undefined;
      if (!account.signal.aborted) store.setState({ account, hasExpired: false, oneTimePassword });
    },

    signOut() {
      const { baseUrl, token } = store.getState().account.session;
      // Signing out works offline too; the server then keeps the session until it expires.
      logOut(createHttpClient({ transport, baseUrl, token })).catch(() => {});
      return endSession({ hasExpired: false });
    },
  };
}
