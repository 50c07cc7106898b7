import { HEALTH_PATH } from '../api/account';
import { ApiError } from '../api/convertApiError';
import { createHttpClient } from '../api/createHttpClient';
import { queryGroups } from '../queries/queryGroups';
import { createAccountStorage } from '../stores/accountStorage';
import { createCachePersistence } from '../stores/createCachePersistence';
import { createConnectionStore } from '../stores/createConnectionStore';
import { createDeliveryStore } from '../stores/createDeliveryStore';
import { createDraftStore } from '../stores/createDraftStore';
import { createLocationStore } from '../stores/createLocationStore';
import { createQueryCache } from '../stores/createQueryCache';

/**
 * Everything that belongs to one session. `close()` aborts its requests and storage writes,
 * so a late response cannot reach the next account.
 */
export function createAccount({ services, session, onUnauthorized }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const storage = createAccountStorage(services.storage, session, signal);
  const cache = createQueryCache({ persistence: createCachePersistence(storage), createHttp });
  const connectionStore = createConnectionStore();

  function setFailureCode(failureCode) {
    // An unchanged state must not re-render every screen after every response.
    if (failureCode !== connectionStore.getState().failureCode) {
      connectionStore.setState({ failureCode });
    }
  }

  function handleFailure(error) {
    if (signal.aborted || !(error instanceof ApiError) || error.code === 'aborted') return;
    setFailureCode(error.isOfflineCause ? error.code : null);
    if (error.status === 401) onUnauthorized();
    if (error.code === 'password_change_required') cache.invalidateGroups(queryGroups.profile);
  }

  function createHttp(requestSignal) {
    return createHttpClient({
      transport: services.transport,
      baseUrl: session.baseUrl,
      token: session.token,
      // A query that starts after `close()` is aborted at once.
      signal: signal.aborted ? signal : requestSignal,
      // The health route answers without the database, and would hide an outage.
      onSuccess: (path) => path !== HEALTH_PATH && setFailureCode(null),
      onFailure: handleFailure,
    });
  }

  return {
    session,
    http: createHttp(signal),
    storage,
    cache,
    connectionStore,
    deliveryStore: createDeliveryStore(),
    draftStore: createDraftStore(storage),
    locationStore: createLocationStore(storage),
    signal,
    close() {
      abortController.abort();
      cache.abortRequests();
    },
  };
}
