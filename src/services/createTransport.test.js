import axios from 'axios';

import { createTransport } from './createTransport';

// Only the native half is replaced, so axios and Expo's fetch run as they do on a phone.
const mockStartRequest = jest.fn();
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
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
