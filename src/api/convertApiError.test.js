import { AxiosError } from 'axios';

import { convertApiError } from './convertApiError';

function convertResponse({ headers = {}, ...response }) {
  return convertApiError(new AxiosError('Failed', null, null, null, { headers, ...response }));
}

test.each([
  ['javax.net.ssl.SSLHandshakeException: Trust anchor not found', 'certificate'],
  ['javax.net.ssl.SSLPeerUnverifiedException: Hostname not verified', 'certificate'],
  ['The certificate for this server is invalid.', 'certificate'],
  ['Certificatul pentru acest server este nevalid.', 'certificate'],
  ['java.net.UnknownHostException: Unable to resolve host "ssl.example.test"', 'unreachable'],
  ['javax.net.ssl.SSLException: Read error: Connection reset by peer', 'unreachable'],
])('the native message %j becomes %s', (message, code) => {
  expect(convertApiError(new AxiosError(message)).code).toBe(code);
});

test('an exception of the app itself does not become a network error', () => {
  const error = new TypeError('Converting circular structure to JSON');
  expect(convertApiError(error)).toBe(error);
});

test.each([302, 401, 403, 404, 500, 502, 504])("a proxy's %i page is an outage", (status) => {
  expect(convertResponse({ status, data: '<html></html>' })).toMatchObject({
    isOfflineCause: true,
    status: null,
  });
});

test("a proxy's 413 page says that the body is too large", () => {
  expect(convertResponse({ status: 413, data: '<html></html>' }).code).toBe('body_too_large');
});

test("the server's error keeps its code and field errors", () => {
  const fieldErrors = { start: { code: 'in_past', params: {} } };
  const data = { code: 'validation_failed', params: {}, fieldErrors };

  expect(convertResponse({ status: 422, data })).toMatchObject({
    code: 'validation_failed',
    fieldErrors,
  });
});
