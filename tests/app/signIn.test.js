import { screen } from '@testing-library/react-native';

import { fillField, launchApp, press, setUpServer, signIn } from '../support';

const server = setUpServer();

async function submitCredentials(address, { username, password }) {
  await fillField('Server address', address);
  await fillField('Username', username);
  await fillField('Password', password);
  await press('Sign in');
}

test.each([
  ['an invalid address', () => 'my server', /^Invalid address/],
  ['an unknown host', () => 'booking.example.test', 'The server is unreachable'],
  ['a path without a server', () => `${server.url}/wiki`, 'Not a compatible server'],
])('Test connection names %s', async (_, getAddress, expectedText) => {
  await launchApp({ server });

  await fillField('Server address', getAddress());
  await press('Test connection');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Test connection keeps the port and the sub-path', async () => {
  const app = await launchApp({ server });

  await fillField('Server address', ' https://example.test:8443/booking/ ');
  await press('Test connection');
  await screen.findByRole('alert');

  expect(app.requests.map(({ url }) => url)).toEqual(['https://example.test:8443/booking/health']);
});

test('editing the address removes the result of the test', async () => {
  await launchApp({ server });
  await fillField('Server address', server.url);
  await press('Test connection');
  await screen.findByText(/^Connected/);

  await fillField('Server address', `${server.url}/other`);

  expect(screen.queryByText(/^Connected/)).toBeNull();
});

test('signing in opens Resources', async () => {
  await launchApp({ server });

  await signIn(server, await server.createUser());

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

  await submitCredentials(server.url, { username, password: 'not the password' });

  expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
});

test('the password is not sent to an address that is not a compatible server', async () => {
  const app = await launchApp({ server });

  await submitCredentials(`${server.url}/wiki`, { username: 'ana', password: 'secret' });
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
