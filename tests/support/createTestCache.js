import { createAccountStorage } from '../../src/stores/accountStorage';
import { createCachePersistence } from '../../src/stores/createCachePersistence';
import { createQueryCache } from '../../src/stores/createQueryCache';
import { createMemoryStorage } from './createMemoryStorage';

const SESSION = { baseUrl: 'https://example.test', userId: 1 };

/** A query cache over in-memory storage. Its loaders receive `http`, with their request's signal. */
export function createTestCache({ http = {}, storage = createMemoryStorage() } = {}) {
  const accountStorage = createAccountStorage(storage, SESSION, new AbortController().signal);
  return createQueryCache({
    persistence: createCachePersistence(accountStorage),
    createHttp: (signal) => ({ ...http, signal }),
  });
}
