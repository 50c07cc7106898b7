import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  setUpServer,
  signIn,
  submitSignIn,
  testConnection,
} from '../../support';

const server = setUpServer();

test.each([
  ['an invalid address', () => 'my server', /^Invalid address/],
  ['an unknown host', () => 'booking.example.test', 'The server is unreachable'],
  ['a path without a server', () => `${server.url}/wiki`, 'Not a compatible server'],
])('Test connection names %s', async (_, getAddress, expectedText) => {
  await launchApp({ server });

  await testConnection(getAddress());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Test connection names a certificate that the phone does not trust', async () => {
  await launchApp({ server, trustsTestCa: false });

  await testConnection(server.url);

  expect(await screen.findByText('The server’s certificate is not trusted')).toBeOnTheScreen();
});

test('Sign in sends nothing to an HTTP address, whatever the case of its scheme', async () => {
  const app = await launchApp({ server });

  await submitSignIn('HTTP://example.test', { username: 'ana', password: 'secret' });

  expect(await screen.findByText('Only HTTPS addresses are allowed')).toBeOnTheScreen();
  expect(app.requests).toEqual([]);
});

test('Test connection keeps the port and the sub-path', async () => {
  const app = await launchApp({ server });

  await testConnection(' https://example.test:8443/booking/ ');
  await screen.findByRole('alert');

  expect(app.requests.map(({ url }) => url)).toEqual(['https://example.test:8443/booking/health']);
});

test('editing the address removes the result of the test', async () => {
  await launchApp({ server });
  await testConnection(server.url);
  await screen.findByText(/^Connected/);

  await fillField('Server address', `${server.url}/other`);

  expect(screen.queryByText(/^Connected/)).not.toBeOnTheScreen();
});

test('signing in opens Resources, whatever the case and spaces of the username', async () => {
  const { password } = await server.createUser({ username: 'member1' });
  await launchApp({ server });

  await submitSignIn(server.url, { username: 'Member1 ', password });

  expect(await screen.findByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
});

test('an email address signs in', async () => {
  const { password } = await server.createUser({ email: 'ana@example.org' });
  await launchApp({ server });

  await submitSignIn(server.url, { username: 'ana@example.org', password });

  expect(await screen.findByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
});

test('the token is kept in secure storage only', async () => {
  const { services } = await launchApp({ server });

  await signIn(server, await server.createUser());

  const { token } = JSON.parse(services.secureStore.items.get('slotline.session'));
  expect(JSON.stringify([...services.storage.items])).not.toContain(token);
});

test('a wrong password is named', async () => {
  const { username } = await server.createUser();
  await launchApp({ server });

  await submitSignIn(server.url, { username, password: 'not the password' });

  expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
});

test('the password is not sent to an address that is not a compatible server', async () => {
  const app = await launchApp({ server });

  await submitSignIn(`${server.url}/wiki`, { username: 'ana', password: 'secret' });
  await screen.findByText('Not a compatible server');

  expect(app.requests.map(({ method }) => method)).toEqual(['GET']);
});

test.each([
  ['ro', 'Autentificare'],
  ['de', 'Sign in'],
])('a first launch on a "%s" phone shows "%s"', async (deviceLanguage, name) => {
  await launchApp({ server, deviceLanguage });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
