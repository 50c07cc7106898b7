import { screen } from '@testing-library/react-native';

import { launchApp, openTab, press, setUpServer } from '../../support';

const server = setUpServer();

async function launchSignedIn() {
  const user = await server.createUser();
  await server.createResource({ name: 'Boardroom' });
  const app = await launchApp({ server, user });
  await screen.findByText('Boardroom');
  return { app, user };
}

async function signOut() {
  await openTab('Settings');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

test('a 401 returns to sign-in with the address kept', async () => {
  const { app, user } = await launchSignedIn();
  await user.api.post('/logout');

  await app.relaunch();

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
});

test('the session survives a relaunch without a connection', async () => {
  const { app } = await launchSignedIn();
  await app.setConnected(false);

  await app.relaunch();

  expect(await screen.findByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
});

test('an expired session ends without a connection', async () => {
  const { app, user } = await launchSignedIn();
  await app.setConnected(false);
  await server.setTime(user.session.expiresAt);

  await app.relaunch();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Sign out leaves only the preferences on the phone', async () => {
  const { app } = await launchSignedIn();

  await signOut();
  await app.waitForRequests();

  expect([...app.services.storage.items.keys()]).toEqual(['slotline.preferences']);
  expect(app.services.secureStore.items.size).toBe(0);
});

test('Sign out revokes the token', async () => {
  const { app, user } = await launchSignedIn();

  await signOut();
  await app.waitForRequests();

  await expect(user.api.get('/me')).rejects.toThrow('401');
});

test('a token that outlived an uninstall is not used', async () => {
  const { app } = await launchSignedIn();
  app.quit();
  app.services.storage.items.clear();

  await app.relaunch();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an unreadable cache is replaced from the server', async () => {
  const { app } = await launchSignedIn();
  app.quit();
  const { items } = app.services.storage;
  const cacheKeys = [...items.keys()].filter((key) => key.includes('cache.'));
  expect(cacheKeys).not.toEqual([]);
  cacheKeys.forEach((key) => items.set(key, '{"'));

  await app.relaunch();

  expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
});

test('the app reloads by itself when the connection returns', async () => {
  const { app } = await launchSignedIn();
  await app.setConnected(false);
  await server.createResource({ name: 'Projector' });

  await app.setConnected(true);

  expect(await screen.findByText('Projector')).toBeOnTheScreen();
});
