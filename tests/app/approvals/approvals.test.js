import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { TAB_ROLE } from '../../../src/navigation/TabBar';
import { createTeam, fillField, launchApp, launchOnTab, press, setUpServer } from '../../support';

const server = setUpServer();

/** Opens Mihai's queue with Ana's request for 12 January, 10:00 to 11:00. */
async function launchWithRequest() {
  const team = await createTeam(server);
  const request = await team.createReservation();
  const app = await launchOnTab('Approvals', { server, user: team.mihai });
  await screen.findByText('Boardroom · 10:00 – 11:00');

  const path = `/reservations/${request.id}`;
  return {
    ...team,
    app,
    path,
    fetchRequest: () => team.ana.api.get(path),
    cancelRequest: () => team.ana.api.post(`${path}/cancel`, {}),
    extendRequest: () =>
      team.ana.api.put(path, { start: request.start, end: '2027-01-12T12:00:00+02:00' }),
  };
}

test('a member has no Approvals tab', async () => {
  await launchApp({ server, user: await server.createUser() });

  await screen.findByRole(TAB_ROLE, { name: 'Reservations' });
  expect(screen.queryByRole(TAB_ROLE, { name: 'Approvals' })).not.toBeOnTheScreen();
});

test('an administrator without resources sees "No resources assigned"', async () => {
  await launchOnTab('Approvals', { server, user: await server.createAdministrator() });

  expect(await screen.findByText('No resources assigned')).toBeOnTheScreen();
});

test('Approve and Reject are disabled offline', async () => {
  const { app } = await launchWithRequest();

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

describe('flags', () => {
  test('a blackout is named with its reason', async () => {
    const { mihai, resource, createReservation } = await createTeam(server);
    const { start, end } = await createReservation();
    await server.createBlackout({ resource, start, end, reason: 'Painting' });

    await launchOnTab('Approvals', { server, user: mihai });

    expect(await screen.findByText(/^Closed .*: Painting$/)).toBeOnTheScreen();
  });

  test('a request inside the buffer of an approved reservation is too close', async () => {
    const { mihai, createReservation } = await createTeam(server);
    const resource = await server.createResource({ bufferMinutes: 15, administrators: [mihai] });
    await createReservation({ resource, start: '2027-01-12T11:05', end: '2027-01-12T12:00' });
    await createReservation({ resource, status: 'approved' });

    await launchOnTab('Approvals', { server, user: mihai });

    expect(await screen.findByText('Too close to an approved reservation')).toBeOnTheScreen();
  });
});

describe('approving', () => {
  test('the request leaves the queue once the server confirms', async () => {
    const { fetchRequest } = await launchWithRequest();

    await press('Approve');

    expect(screen.getByRole('button', { name: 'Approve' })).toBeBusy();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(await fetchRequest()).toMatchObject({ status: 'approved' });
  });

  test('a double tap does not approve the next request', async () => {
    const { mihai, createReservation } = await createTeam(server);
    await createReservation();
    await createReservation({ date: '2027-01-13' });
    const app = await launchOnTab('Approvals', { server, user: mihai });

    for (const button of await screen.findAllByRole('button', { name: 'Approve' })) {
      fireEvent.press(button);
    }
    await app.waitForRequests();

    expect(app.requests.filter(({ url }) => url.endsWith('/approve'))).toHaveLength(1);
  });

  test('the other of two overlapping requests is then flagged as a conflict', async () => {
    const { mihai, radu, createReservation } = await createTeam(server);
    await createReservation();
    await createReservation({ user: radu });
    await launchOnTab('Approvals', { server, user: mihai });
    expect(await screen.findAllByText('Overlaps 1 other request')).toHaveLength(2);

    fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);

    expect(await screen.findByText('Conflicts with an approved reservation')).toBeOnTheScreen();
  });

  test('times that were never seen are refused, and the card shows them', async () => {
    const { extendRequest, fetchRequest } = await launchWithRequest();
    await extendRequest();

    await press('Approve');

    expect(await screen.findByRole('alert', { name: /has changed/ })).toBeOnTheScreen();
    expect(await screen.findByText('Boardroom · 10:00 – 12:00')).toBeOnTheScreen();
    expect(await fetchRequest()).toMatchObject({ status: 'pending' });
  });

  test('a request that was cancelled meanwhile says so and leaves', async () => {
    const { cancelRequest } = await launchWithRequest();
    await cancelRequest();

    await press('Approve');

    expect(await screen.findByText('This reservation was already cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('a 403 reloads the assignments', async () => {
    await launchWithRequest();
    await server.query('DELETE FROM resource_admins');

    await press('Approve');

    expect(await screen.findByText('You don’t have permission to do this')).toBeOnTheScreen();
    expect(await screen.findByText('No resources assigned')).toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  async function enterReason(reason) {
    await press('Reject');
    await fillField('Reason (optional)', reason);
  }

  test('the reason is stored and the request leaves the queue', async () => {
    const { fetchRequest } = await launchWithRequest();
    await enterReason('Booked for an audit');

    await press('Reject request');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(await fetchRequest()).toMatchObject({ rejectReason: 'Booked for an audit' });
  });

  test('a reason of 201 characters is not sent', async () => {
    const { app, path } = await launchWithRequest();
    await enterReason('ș'.repeat(201));

    await press('Reject request');

    expect(await screen.findByText('Use at most 200 characters')).toBeOnTheScreen();
    expect(screen.getByText('201 / 200')).toBeOnTheScreen();
    expect(app.listRequests(`POST ${path}/reject`)).toEqual([]);
  });

  test('typing the reason does not render the queue again', async () => {
    const renderList = jest.spyOn(FlatList.prototype, 'render');
    await launchWithRequest();
    await press('Reject');
    await screen.findByLabelText('Reason (optional)');
    expect(renderList).toHaveBeenCalled();
    renderList.mockClear();

    for (const text of ['N', 'No', 'Not']) await fillField('Reason (optional)', text);

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Not');
    expect(renderList).not.toHaveBeenCalled();
  });

  test('the reason survives closing the sheet', async () => {
    await launchWithRequest();
    await enterReason('Booked for an audit');

    await press('Close');
    await press('Reject');

    expect(await screen.findByDisplayValue('Booked for an audit')).toBeOnTheScreen();
  });

  test('after an edit by the owner, the sheet shows the new times and sends again', async () => {
    const { extendRequest, fetchRequest } = await launchWithRequest();
    await enterReason('Too long');
    await extendRequest();
    await press('Reject request');
    await screen.findByText('Tue 12 Jan, 10:00 – 12:00');

    await press('Reject request');

    await screen.findByText('Reservation rejected');
    expect(await fetchRequest()).toMatchObject({ rejectReason: 'Too long' });
  });
});
