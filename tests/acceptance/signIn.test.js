import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { fillField, launchApp, openTab, press, setUpServer } from '../support';

const server = setUpServer();

test('check 1: Refuse plain HTTP', async () => {
  const app = await launchApp({ server });

  await fillField('Server address', 'http://example.test');
  await press('Test connection');

  expect(await screen.findByText('Only HTTPS addresses are allowed')).toBeOnTheScreen();
  expect(app.requests).toEqual([]);
});

test('check 2: Test connection', async () => {
  await launchApp({ server });

  await fillField('Server address', server.url);
  await press('Test connection');

  expect(await screen.findByText(`Connected: server v${version}`)).toBeOnTheScreen();
});

test('check 11: Language persists', async () => {
  const app = await launchApp({ server, user: await server.createUser() });
  await openTab('Settings');
  await press('Română', 'radio');

  await app.relaunch();

  expect(await screen.findByRole('heading', { name: 'Resurse' })).toBeOnTheScreen();
});
