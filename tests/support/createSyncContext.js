import { createAccount } from '../../src/sync/createAccount';
import { createRuntime } from '../../src/sync/createRuntime';
import { createTestServices } from './createTestServices';

const SESSION = { baseUrl: 'https://example.test', userId: 1, token: 'token' };

/** A runtime and an account over in-memory services, for the modules that send no request. */
export function createSyncContext(deviceOptions) {
  const services = { ...createTestServices(deviceOptions), transport: { httpOptions: {} } };
  return {
    runtime: createRuntime(services),
    account: createAccount({ services, session: SESSION }),
    notifications: services.notifications,
  };
}
