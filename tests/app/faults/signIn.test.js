import { screen, waitFor } from '@testing-library/react-native';

import {
  createValidationError,
  DROPPED_CONNECTION,
  FORBIDDEN,
  launchApp,
  setUpStubServer,
  submitSignIn,
  testConnection,
  TIMEOUT,
} from '../../support';

const OFFLINE_BANNER = 'Offline — showing saved data';

const server = setUpStubServer();

describe('Test connection', () => {
  test('names a timeout', async () => {
    server.addFault(TIMEOUT.fault);
    const app = await launchApp({ server });

    await testConnection(server.url);
    await app.timeOutRequest('GET /health');

    expect(await screen.findByText(TIMEOUT.message)).toBeOnTheScreen();
  });

  test('refuses the page of a captive portal', async () => {
    server.addFault({ status: 200, text: '<html>Accept the terms</html>' });
    await launchApp({ server });

    await testConnection(server.url);

    expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
  });

  test.each([302, 307])('does not follow a %i to a working address', async (status) => {
    const headers = { Location: `${server.url}/health` };
    server.addFault({ route: 'GET /portal/health', status, headers, text: '' });
    await launchApp({ server });

    await testConnection(`${server.url}/portal`);

    expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  async function signInWithFault(fault) {
    server.addFault({ route: 'POST /login', ...fault });
    const app = await launchApp({ server });
    await submitSignIn(server.url, server.getUser('ana.pop'));
    return app;
  }

  test.each([FORBIDDEN, createValidationError('username'), DROPPED_CONNECTION])(
    'names $name and keeps the input',
    async ({ fault, message }) => {
      await signInWithFault(fault);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText('Username')).toHaveDisplayValue('ana.pop');
    },
  );

  test('names a timeout', async () => {
    const app = await signInWithFault(TIMEOUT.fault);

    await app.timeOutRequest('POST /login');

    expect(await screen.findByText(TIMEOUT.message)).toBeOnTheScreen();
  });
});

describe('a launch with saved data', () => {
  async function relaunchWithFault(fault) {
    const app = await launchApp({ server, user: server.getUser('ana.pop') });
    await screen.findByText('Free today');
    server.addFault(fault);
    await app.relaunch({ waitsForRequests: false });
    return app;
  }

  const hasToken = (app) => app.services.secureStore.items.has('slotline.session');

  test('shows it before any response', async () => {
    await relaunchWithFault(TIMEOUT.fault);

    expect(await screen.findByText('Boardroom')).toBeOnTheScreen();
  });

  test('shows it under the banner after a 502, and keeps the token', async () => {
    const app = await relaunchWithFault({ status: 502, text: 'Bad Gateway' });

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Boardroom')).toBeOnTheScreen();
    expect(hasToken(app)).toBe(true);
  });

  test('names a timeout in the banner, and keeps the token', async () => {
    const app = await relaunchWithFault(TIMEOUT.fault);
    await screen.findByText('Boardroom');

    await app.timeOutRequest('GET /resources');

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText(TIMEOUT.message)).toBeOnTheScreen();
    expect(hasToken(app)).toBe(true);
  });

  test('removes the banner by itself when the server answers again', async () => {
    const app = await relaunchWithFault({ dropsConnection: true });
    await screen.findByText(OFFLINE_BANNER);

    server.clearFaults();
    await app.advanceTime(15_000);

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
  });
});
