import { parseAppLink } from './parseAppLink';

const SERVER = 'server=https%3A%2F%2Fexample.org%2Fbooking';
const baseUrl = 'https://example.org/booking';

test.each([
  [`slotline://sign-in?${SERVER}&username=%C8%99tefan`, { baseUrl, username: 'ștefan' }],
  [`slotline://resources/12?${SERVER}`, { baseUrl, resourceId: 12 }],
  ['slotline://resources/12', { resourceId: 12 }],
  [`slotline://sign-in?${SERVER}&password=secret&token=secret`, { baseUrl }],
])('%s is read', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});

test.each([
  'slotline://sign-in?server=http%3A%2F%2Fexample.org',
  'slotline://sign-in?server=https%3A%2F%2Fexample.org%40other.test',
  'slotline://resources/12/blackouts',
  'slotline://settings',
  'exp://192.0.2.1:8081',
])('%s is ignored', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
