import { createHttpClient } from '../api/createHttpClient';
import { queryGroups } from '../queries/queryGroups';
import { createAccountStorage } from '../stores/accountStorage';
import { createCachePersistence } from '../stores/createCachePersistence';
import { createConnectionStore } from '../stores/createConnectionStore';
import { createDeliveryStore } from '../stores/createDeliveryStore';
import { createDraftStore } from '../stores/createDraftStore';
import { createQueryCache } from '../stores/createQueryCache';

/**
 * Everything that belongs to one session. `close()` aborts its requests and storage writes,
 * so a late response cannot reach the next account.
 */
export function createAccount({ services, session, onUnauthorized }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const storage = createAccountStorage(services.storage, session, signal);
  const cache = createQueryCache(createCachePersistence(storage));
  const connectionStore = createConnectionStore();

  function setFailureCode(failureCode) {
    // An unchanged state must not re-render every screen after every response.
    if (failureCode !== connectionStore.getState().failureCode) {
      connectionStore.setState({ failureCode });
    }
  }

  function handleFailure(error) {
    if (signal.aborted || error.code === 'aborted') return;
    setFailureCode(error.isOfflineCause ? error.code : null);
    if (error.status === 401) onUnauthorized();
    if (error.code === 'password_change_required') cache.invalidateGroups(queryGroups.profile);
  }

  const http = createHttpClient({
    transport: services.transport,
    baseUrl: session.baseUrl,
    token: session.token,
    signal,
    onSuccess: () => setFailureCode(null),
    onFailure: handleFailure,
  });

  return {
    session,
    http,
    storage,
    cache,
    connectionStore,
    deliveryStore: createDeliveryStore(),
    draftStore: createDraftStore(storage),
    signal,
    close: () => abortController.abort(),
  };
}
