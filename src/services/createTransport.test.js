import { AbortController as PhoneAbortController } from 'abort-controller/dist/abort-controller';
import axios from 'axios';

import { createHttpClient, REQUEST_TIMEOUT_MS } from '../api/createHttpClient';
import { createTransport } from './createTransport';

// Only the native half is replaced, so axios and Expo's fetch run as they do on a phone.
const mockStartRequest = jest.fn();
const mockCancelRequest = jest.fn();
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
      cancel = mockCancelRequest;
    },
    NativeResponse: class {
      addListener() {}
    },
  },
}));

const http = axios.create({ ...createTransport().httpOptions, baseURL: 'https://example.test' });

async function captureNativeRequest(sendRequest) {
  mockStartRequest.mockRejectedValue(new Error('No network in this test'));
  await expect(sendRequest()).rejects.toThrow('No network in this test');
  const [url, options, body] = mockStartRequest.mock.lastCall;
  return { url, options, body: body && Buffer.from(body).toString() };
}

test.each(['get', 'post'])(
  'a %s tells the native client not to follow redirects',
  async (method) => {
    const { options } = await captureNativeRequest(() => http[method]('/login'));

    expect(options.redirect).toBe('manual');
  },
);

test('a JSON request reaches the native client unchanged', async () => {
  const request = await captureNativeRequest(() => http.post('/messages', { body: 'Ședință' }));

  expect(request).toMatchObject({
    url: 'https://example.test/messages',
    options: { headers: expect.arrayContaining([['Content-Type', 'application/json']]) },
    body: '{"body":"Ședință"}',
  });
});

describe("with React Native's AbortController and a server that does not answer", () => {
  const { AbortController: NodeAbortController } = global;

  beforeEach(() => {
    jest.useFakeTimers();
    global.AbortController = PhoneAbortController;
    mockStartRequest.mockImplementation(
      () =>
        new Promise((_resolve, reject) =>
          mockCancelRequest.mockImplementation(() => reject(new Error('Request canceled'))),
        ),
    );
  });

  afterEach(() => {
    jest.useRealTimers();
    global.AbortController = NodeAbortController;
  });

  function getErrorCode(signal) {
    const options = { transport: createTransport(), baseUrl: 'https://example.test', signal };
    return createHttpClient(options)
      .get('/me')
      .catch((error) => error.code);
  }

  test('a request fails as a timeout after 15 seconds', async () => {
    const errorCode = getErrorCode();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await errorCode).toBe('timeout');
  });

  test('a request that its caller aborts fails as aborted', async () => {
    const controller = new AbortController();
    const errorCode = getErrorCode(controller.signal);
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();

    expect(await errorCode).toBe('aborted');
  });
});
