// Only the native half is replaced, so NetInfo's own reachability logic runs.
const mockNativeInterface = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  eventEmitter: { addListener: jest.fn(() => ({ remove: jest.fn() })) },
};
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  __esModule: true,
  default: mockNativeInterface,
}));

const listener = jest.fn();

function emitNativeState(state) {
  const [, handleState] = mockNativeInterface.eventEmitter.addListener.mock.lastCall;
  handleState(state);
}

async function subscribe(nativeState) {
  mockNativeInterface.getCurrentState.mockResolvedValue(nativeState);
  const unsubscribe = require('./createConnectivity').createConnectivity().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test('an unconfigured NetInfo requests a third-party host', async () => {
  mockNativeInterface.getCurrentState.mockResolvedValue({ isConnected: true });

  await require('@react-native-community/netinfo').fetch();

  expect(global.fetch).toHaveBeenCalledWith(expect.stringContaining('google'), expect.anything());
});

test('subscribing makes no request', async () => {
  await subscribe({ isConnected: true });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test('a network without internet counts as connected', async () => {
  await subscribe({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('an unknown state counts as connected', async () => {
  await subscribe({ isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a lost connection is reported', async () => {
  await subscribe({ isConnected: true });

  emitNativeState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('nothing is reported after unsubscribing', async () => {
  const unsubscribe = await subscribe({ isConnected: true });

  unsubscribe();
  emitNativeState({ isConnected: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});
