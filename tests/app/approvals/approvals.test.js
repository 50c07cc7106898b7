import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../../src/navigation/TabBar';
import { createTeam, launchApp, launchOnTab, press, setUpServer } from '../../support';
import { launchWithRequest } from './launchWithRequest';

const server = setUpServer();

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
  const { app } = await launchWithRequest(server);

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

test("the card shows the requester's groups", async () => {
  const { ana, mihai, createReservation } = await createTeam(server);
  await server.createGroup({ name: 'Optics lab', members: [ana] });
  await createReservation();

  await launchOnTab('Approvals', { server, user: mihai });

  expect(await screen.findByLabelText('Groups: Optics lab')).toBeOnTheScreen();
});

describe('flags', () => {
  test('overlapping requests are counted on each card', async () => {
    const { mihai, radu, createReservation } = await createTeam(server);
    await createReservation();
    await createReservation({ user: radu });

    await launchOnTab('Approvals', { server, user: mihai });

    expect(await screen.findAllByText('Overlaps 1 other request')).toHaveLength(2);
  });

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
    const { fetchRequest } = await launchWithRequest(server);

    await press('Approve');

    expect(screen.getByRole('button', { name: 'Approve' })).toBeBusy();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(await fetchRequest()).toMatchObject({ status: 'approved' });
  });

  test('a tap on the card that has just moved up approves nothing', async () => {
    const { mihai, createReservation } = await createTeam(server);
    await createReservation();
    await createReservation({ date: '2027-01-13' });
    const app = await launchOnTab('Approvals', { server, user: mihai });
    const releaseWrites = app.holdWrites();
    fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);
    jest.advanceTimersByTime(380);
    releaseWrites();
    await screen.findByText('1 waiting');

    fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

    await app.waitForRequests();
    expect(app.requests.filter(({ url }) => url.endsWith('/approve'))).toHaveLength(1);
  });

  test('an approval whose response is lost is reported as a success', async () => {
    const { app } = await launchWithRequest(server);
    app.loseNextResponse('POST');

    await press('Approve');

    expect(await screen.findByText('Reservation approved')).toBeOnTheScreen();
  });

  test('an edited request says so on its card', async () => {
    const { extendRequest } = await launchWithRequest(server);

    await extendRequest();

    expect(await screen.findByText('Edited just now. Check the details.')).toBeOnTheScreen();
  });

  test('times that were never seen are refused, and the card shows them', async () => {
    const { app, extendRequest, fetchRequest } = await launchWithRequest(server);
    await app.blockSocket();
    await extendRequest();

    await press('Approve');

    expect(await screen.findByRole('alert', { name: /has changed/ })).toBeOnTheScreen();
    expect(await screen.findByText('Boardroom · 10:00 – 12:00')).toBeOnTheScreen();
    expect(await fetchRequest()).toMatchObject({ status: 'pending' });
  });

  test('a request that was cancelled meanwhile says so and leaves', async () => {
    const { app, cancelRequest } = await launchWithRequest(server);
    await app.blockSocket();
    await cancelRequest();

    await press('Approve');

    expect(await screen.findByText('This reservation was already cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  test('a 403 reloads the assignments', async () => {
    await launchWithRequest(server);
    await server.query('DELETE FROM resource_admins');

    await press('Approve');

    expect(await screen.findByText('You don’t have permission to do this')).toBeOnTheScreen();
    expect(await screen.findByText('No resources assigned')).toBeOnTheScreen();
  });
});

test("an administrator's own request opens with its review controls", async () => {
  const { mihai, createReservation } = await createTeam(server);
  await createReservation({ user: mihai });
  const app = await launchOnTab('Approvals', { server, user: mihai });

  await press(/Boardroom · 10:00/);

  await screen.findByText('History');
  await app.waitForRequests();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});
