import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, press, setUpStubServer } from '../../support';

const server = setUpStubServer();
let app;

beforeEach(async () => {
  app = await launchApp({ server, user: server.getUser('ana.pop') });
});
afterEach(() => console.error.mockRestore?.());

describe('when saved data cannot be rendered', () => {
  beforeEach(async () => {
    // React logs the exception that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app.quit();
    const { items } = app.services.storage;
    const profileKey = [...items.keys()].find((key) => key.endsWith('["profile"]'));
    items.set(profileKey, JSON.stringify({ version: 1, updatedAt: 1, data: { user: null } }));
    await app.relaunch();
  });

  test('the error screen appears', () => {
    expect(screen.getByText('Slotline ran into a problem')).toBeOnTheScreen();
  });

  test('a restart opens the app, still signed in', async () => {
    await press('Restart Slotline');
    await waitFor(() => expect(app.services.restartApp).toHaveBeenCalled());

    await app.relaunch();

    expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
  });
});

test('after a change of time zone, nothing but a restart is offered', async () => {
  app.services.locale.getTimeZone = () => 'America/New_York';

  await app.resume();

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Restart Slotline' }),
  ]);
});
