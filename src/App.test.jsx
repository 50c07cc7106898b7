import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { fillField, launchApp, openTab, press, setUpStubServer } from '../tests/support';

const server = setUpStubServer();

const UNANSWERED_TEXT = 'The last attempt got no answer. You can try again.';

const launchAs = (username) => launchApp({ server, user: server.getUser(username) });

async function openComposer() {
  const app = await launchAs('ana.pop');
  await press('Boardroom');
  await press('Messages');
  await screen.findByText('Key is at reception');
  await app.waitForRequests();
  return app;
}

async function openRejectSheet() {
  const app = await launchAs('mihai.ionescu');
  await openTab('Approvals');
  await press('Reject');
  await screen.findByLabelText('Reason (optional)');
  await app.waitForRequests();
  return app;
}

async function openEditForm() {
  const app = await launchAs('ana.pop');
  await openTab('Reservations');
  await press(/^Boardroom, .*Pending$/);
  await fillField('Description (optional)', 'Quarter review');
  await app.waitForRequests();
  return app;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Message', openComposer],
  ['Reason (optional)', openRejectSheet],
])('typing in "%s" renders no list', async (label, openField) => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await openField();
  expect(renderList).toHaveBeenCalled();
  renderList.mockClear();

  for (const text of ['N', 'No', 'Not']) await fillField(label, text);

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Not');
  expect(renderList).not.toHaveBeenCalled();
});

describe('once the server answers again', () => {
  async function openFilledComposer() {
    const app = await openComposer();
    await fillField('Message', 'Thank you');
    return app;
  }

  test.each([
    ['Save', openEditForm],
    ['Send', openFilledComposer],
    ['Reject request', openRejectSheet],
  ])('a failed "%s" says that it can be repeated', async (buttonName, openScreen) => {
    const app = await openScreen();
    server.addFault({ dropsConnection: true });
    await press(buttonName);
    await screen.findByRole('alert', { name: /unreachable/ });

    server.clearFaults();
    await app.advanceTime(4000);

    expect(screen.getByText(UNANSWERED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('The server is unreachable')).not.toBeOnTheScreen();
  });
});

describe('a response that arrives after the user has left its screen', () => {
  /** Launches the app with every write delayed until `releaseWrites()`. */
  async function launchWithDelayedWrites() {
    const app = await launchAs('ana.pop');
    const { env } = app.services.transport.httpOptions;
    const { fetch } = env;
    let resolveRelease;
    const release = new Promise((resolve) => (resolveRelease = resolve));
    env.fetch = async (url, options) => {
      if (options.method === 'GET') return fetch(url, options);
      await release;
      // The stub has no password route.
      return url.endsWith('/me/password')
        ? new Response(null, { status: 204 })
        : fetch(url, options);
    };
    await app.relaunch();

    return async function releaseWrites() {
      resolveRelease();
      await app.waitForRequests();
      await app.waitForRequests();
    };
  }

  test('a refused edit does not replace the tabs', async () => {
    const releaseWrites = await launchWithDelayedWrites();
    await openTab('Reservations');
    await press(/^Boardroom, .*Pending$/);
    server.addFault({ route: 'PUT /reservations/1', status: 409 });
    await press('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await press('Back');

    await releaseWrites();

    expect(screen.getByRole('heading', { name: 'Reservations' })).toBeOnTheScreen();
  });

  test('a changed password does not close the next screen', async () => {
    const releaseWrites = await launchWithDelayedWrites();
    await openTab('Settings');
    await press('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', 'new password');
    await press('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await press('Back');
    await press('Calendar subscription');

    await releaseWrites();

    await screen.findByText('Password changed');
    expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  });
});

test('a reservation that is first opened offline has no saved time in its banner', async () => {
  const app = await launchAs('mihai.ionescu');
  await openTab('Reservations');
  await app.waitForRequests();
  await app.setConnected(false);

  await press(/^Boardroom, .*Pending$/);

  await screen.findByText('Requested by');
  expect(screen.queryByText(/Invalid Date/i)).not.toBeOnTheScreen();
});
