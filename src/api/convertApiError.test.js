import { convertApiError } from './convertApiError';

test.each([
  ['javax.net.ssl.SSLHandshakeException: Trust anchor not found', 'certificate'],
  ['javax.net.ssl.SSLPeerUnverifiedException: Hostname not verified', 'certificate'],
  ['The certificate for this server is invalid.', 'certificate'],
  ['Certificatul pentru acest server este nevalid.', 'certificate'],
  ['java.net.UnknownHostException: Unable to resolve host "ssl.example.test"', 'unreachable'],
  ['javax.net.ssl.SSLException: Read error: Connection reset by peer', 'unreachable'],
])('the native message %j becomes %s', (message, code) => {
  expect(convertApiError(new Error(message)).code).toBe(code);
});

test.each([
  [502, 'unavailable'],
  [504, 'unavailable'],
  [500, 'internal_error'],
  [413, 'body_too_large'],
  [302, 'incompatible_server'],
])("a proxy's %i page becomes %s", (status, code) => {
  expect(convertApiError({ response: { status, data: '<html></html>' } }).code).toBe(code);
});

test("the server's error keeps its code and field errors", () => {
  const fieldErrors = { start: { code: 'in_past', params: {} } };
  const data = { code: 'validation_failed', params: {}, fieldErrors };

  expect(convertApiError({ response: { status: 422, data } })).toMatchObject({
    code: 'validation_failed',
    fieldErrors,
  });
});
