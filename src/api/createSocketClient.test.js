import { createSocketClient } from './createSocketClient';

const SESSION = { baseUrl: 'https://example.test:8443/booking', token: 'a+b' };

function connectClient() {
  const sockets = [];
  const callbacks = { onOpen: jest.fn(), onEvent: jest.fn(), onSessionRefused: jest.fn() };
  function openSocket(url) {
    sockets.push({ url, openTime: Date.now(), close: jest.fn() });
    return sockets.at(-1);
  }
  const client = createSocketClient({ transport: { openSocket }, session: SESSION, ...callbacks });
  client.connect();

  /** Closes the current socket and returns the delay before the next one, in milliseconds. */
  function measureRetryDelay(code = 1006) {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code });
    jest.advanceTimersToNextTimer();
    return sockets.at(-1).openTime - closeTime;
  }
  return { client, sockets, measureRetryDelay, ...callbacks };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

test('the URL keeps the port and the sub-path', () => {
  expect(connectClient().sockets[0].url).toBe('wss://example.test:8443/booking/ws?token=a%2Bb');
});

test('an event is delivered as an object', () => {
  const { sockets, onEvent } = connectClient();
  sockets[0].onmessage({ data: '{"type":"resync"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: 'resync' });
});

test('the retry delay doubles up to 30 seconds', () => {
  const { measureRetryDelay } = connectClient();
  const delays = Array.from({ length: 7 }, () => measureRetryDelay());
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('jitter shortens the retry delay by up to half', () => {
  Math.random.mockReturnValue(0);
  expect(connectClient().measureRetryDelay()).toBe(500);
});

test('a socket that is accepted and then refused does not reset the retry delay', () => {
  const { sockets, measureRetryDelay } = connectClient();
  measureRetryDelay();
  sockets.at(-1).onopen();
  expect(measureRetryDelay(4429)).toBe(2000);
});

test('a lasting connection resets the retry delay', () => {
  const { sockets, measureRetryDelay } = connectClient();
  measureRetryDelay();
  sockets.at(-1).onopen();
  jest.advanceTimersByTime(10_000);
  expect(measureRetryDelay()).toBe(1000);
});

test.each([
  [4401, 1],
  [4403, 1],
  [4429, 0],
  [1006, 0],
])('close code %i reports a refused session %i times', (code, callCount) => {
  const { sockets, onSessionRefused } = connectClient();
  sockets[0].onclose({ code });
  expect(onSessionRefused).toHaveBeenCalledTimes(callCount);
});

test('disconnect cancels a pending retry', () => {
  const { client, sockets } = connectClient();
  sockets[0].onclose({ code: 1006 });
  client.disconnect();
  jest.runOnlyPendingTimers();
  expect(sockets).toHaveLength(1);
});

test('connect closes the previous socket', () => {
  const { client, sockets } = connectClient();
  client.connect();
  expect(sockets.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test('a socket that opens after disconnect() is closed again', () => {
  const { client, sockets } = connectClient();
  client.disconnect();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
