import { parseServerUrl } from './parseServerUrl';

test.each([
  [' https://example.test:8443/booking/ ', 'https://example.test:8443/booking'],
  ['HTTPS://Example.Test/', 'https://example.test'],
  ['example.test', 'https://example.test'],
  ['booking.local:8443', 'https://booking.local:8443'],
  ['https://[::1]:8443', 'https://[::1]:8443'],
])('%j is normalised to %s', (input, baseUrl) => {
  expect(parseServerUrl(input)).toEqual({ baseUrl });
});

test.each([
  'http://example.test',
  'HTTP://example.test',
  'http:/example.test',
  'ftp://example.test',
])('%j is refused as not HTTPS', (input) => {
  expect(parseServerUrl(input)).toEqual({ errorCode: 'not_https' });
});

test.each([
  '',
  'https://',
  'my server',
  'https://ana:secret@example.test',
  'https://example.test?team=1',
  'https://example.test#top',
  'example.test:99999',
])('%j is refused as invalid', (input) => {
  expect(parseServerUrl(input)).toEqual({ errorCode: 'invalid_address' });
});
