import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  openReservation,
  openTab,
  openThread,
  press,
  setUpStubServer,
} from '../../support';

const server = setUpStubServer();

const launchAs = (username) => launchApp({ server, user: server.getUser(username) });

describe('once the server answers again', () => {
  async function prepareEdit() {
    await openReservation();
    await fillField('Description (optional)', 'Quarter review');
  }

  async function prepareMessage() {
    await openThread();
    await fillField('Message', 'Thank you');
  }

  async function prepareRejection() {
    await openTab('Approvals');
    await press('Reject');
  }

  test.each([
    ['Save', 'ana.pop', prepareEdit],
    ['Send', 'ana.pop', prepareMessage],
    ['Reject request', 'mihai.ionescu', prepareRejection],
  ])('a failed "%s" says that it can be repeated', async (buttonName, username, prepareWrite) => {
    const app = await launchAs(username);
    await prepareWrite();
    await app.waitForRequests();
    server.addFault({ dropsConnection: true });
    await press(buttonName);
    await screen.findByRole('alert', { name: /unreachable/ });

    server.clearFaults();
    await app.advanceTime(4000);

    expect(
      screen.getByText('The last attempt got no answer. You can try again.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The server is unreachable')).not.toBeOnTheScreen();
  });
});

describe('when a response arrives after the user has left its screen', () => {
  /** Presses Save and Back while the request is held. Resolves with the function that releases it. */
  async function saveAndLeave(app) {
    const releaseWrites = app.holdWrites();
    await press('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });
    await press('Back');
    return releaseWrites;
  }

  test('a refused edit does not replace the tabs', async () => {
    const app = await launchAs('ana.pop');
    await openReservation();
    server.addFault({ route: 'PUT /reservations/1', status: 409 });
    const releaseWrites = await saveAndLeave(app);

    await releaseWrites();

    expect(app.listRequests('PUT /reservations/1')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Reservations' })).toBeOnTheScreen();
  });

  test('a changed password does not close the next screen', async () => {
    const app = await launchAs('ana.pop');
    await openTab('Settings');
    await press('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', 'new password');
    const releaseWrites = await saveAndLeave(app);
    await press('Calendar subscription');

    await releaseWrites();

    await screen.findByText('Password changed');
    expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
  });
});
