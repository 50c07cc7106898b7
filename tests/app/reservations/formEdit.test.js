import { screen } from '@testing-library/react-native';

import {
  createTeam,
  fetchOwnReservations,
  fillField,
  launchApp,
  openReservation,
  press,
  setPickerValue,
  setUpServer,
} from '../../support';

const server = setUpServer();

const OTHER_TIMES = { start: '2027-01-12T12:00:00Z', end: '2027-01-12T13:00:00Z' };

async function launchEditForm() {
  const team = await createTeam(server);
  const reservation = await team.createReservation();
  const app = await launchApp({ server, user: team.ana });
  await openReservation();
  await screen.findByRole('heading', { name: 'Edit reservation' });
  await app.waitForRequests();

  return {
    app,
    ...team,
    approveReservation: () => team.mihai.api.post(`/reservations/${reservation.id}/approve`, {}),
    editElsewhere: () => team.ana.api.put(`/reservations/${reservation.id}`, OTHER_TIMES),
  };
}

describe('saving after a review', () => {
  async function saveReviewedReservation() {
    const { app, ana, approveReservation } = await launchEditForm();
    await app.blockSocket();
    await setPickerValue('End', '11:45');
    await approveReservation();
    await press('Save');
    await screen.findByText('Request approved');
    return ana;
  }

  test('says so on the reviewed reservation', async () => {
    await saveReviewedReservation();

    expect(screen.getByText('This reservation was already reviewed')).toBeOnTheScreen();
  });

  test('changes nothing', async () => {
    const ana = await saveReviewedReservation();

    expect(await fetchOwnReservations(ana)).toMatchObject([{ end: '2027-01-12T09:00:00Z' }]);
  });
});

test('an untouched form becomes the read-only view when its review arrives', async () => {
  const { app, approveReservation } = await launchEditForm();

  await approveReservation();
  await app.resume();
  await app.waitForRequests();

  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
});

test('a changed form reports no conflict with its own reservation once that is approved', async () => {
  const { app, approveReservation } = await launchEditForm();
  await setPickerValue('End', '11:45');

  await approveReservation();
  await screen.findByText('This reservation was already reviewed');
  await app.waitForRequests();

  expect(screen.queryByText('You already have a reservation at this time')).not.toBeOnTheScreen();
});

describe('after an edit on another device', () => {
  async function launchConflictingEdit() {
    const context = await launchEditForm();
    await setPickerValue('End', '11:45');
    await context.editElsewhere();
    await context.app.resume();
    await context.app.waitForRequests();
    await press('Save');
    await screen.findByText('This reservation has changed. Check the new details.');
    return context;
  }

  test('an untouched form shows the new times', async () => {
    const { app, editElsewhere } = await launchEditForm();

    await editElsewhere();
    await app.resume();
    await app.waitForRequests();

    expect(
      await screen.findByRole('button', { name: 'Start', value: { text: '14:00' } }),
    ).toBeOnTheScreen();
  });

  test('a changed form does not overwrite that edit, although it has reloaded it', async () => {
    const { ana } = await launchConflictingEdit();

    expect(await fetchOwnReservations(ana)).toMatchObject([OTHER_TIMES]);
  });

  test('a second Save overwrites that edit', async () => {
    const { ana } = await launchConflictingEdit();

    await press('Save');
    await screen.findByText('Changes saved');

    expect(await fetchOwnReservations(ana)).toMatchObject([{ end: '2027-01-12T09:45:00Z' }]);
  });
});

test('saving again after a lost response succeeds without a second edit', async () => {
  const { app, ana } = await launchEditForm();
  await setPickerValue('End', '11:45');
  app.loseNextResponse('PUT');
  await press('Save');
  await screen.findByRole('alert');
  await app.advanceTime(2000);

  await press('Save');
  await screen.findByText('Changes saved');

  expect(await fetchOwnReservations(ana)).toMatchObject([{ version: 2 }]);
});

test('a form that is changed after a lost response saves over its own earlier edit', async () => {
  const { app, ana } = await launchEditForm();
  await setPickerValue('End', '11:45');
  app.loseNextResponse('PUT');
  await press('Save');
  await screen.findByRole('alert');
  await app.advanceTime(2000);

  await setPickerValue('End', '11:30');
  await press('Save');
  await screen.findByText('Changes saved');

  expect(await fetchOwnReservations(ana)).toMatchObject([{ end: '2027-01-12T09:30:00Z' }]);
});

test('the description can be corrected after the maximum has dropped below the length', async () => {
  const { ana, createReservation } = await createTeam(server);
  await createReservation();
  await server.query('UPDATE resources SET max_booking_minutes = 30');
  await launchApp({ server, user: ana });
  await openReservation();

  await fillField('Description (optional)', 'Interview');
  await press('Save');
  await screen.findByText('Changes saved');

  expect(await fetchOwnReservations(ana)).toMatchObject([{ description: 'Interview' }]);
});

test('the reservation is not noted as overlapping itself', async () => {
  await launchEditForm();

  expect(screen.queryByText(/^Overlaps/)).not.toBeOnTheScreen();
});

test('a reservation can be extended when pending requests may not overlap', async () => {
  await server.setSetting('allow_overlap_pending', false);
  const { ana } = await launchEditForm();

  await setPickerValue('End', '11:45');
  await press('Save');
  await screen.findByText('Changes saved');

  expect(await fetchOwnReservations(ana)).toMatchObject([{ end: '2027-01-12T09:45:00Z' }]);
});

describe('Cancel reservation', () => {
  test('cancels after the confirmation and returns to the list', async () => {
    await launchEditForm();

    await press('Cancel reservation');
    await press('Yes, cancel it');

    expect(
      await screen.findByRole('button', { name: /^Boardroom, .*Cancelled$/ }),
    ).toBeOnTheScreen();
  });

  test('keeps the reservation when the confirmation is declined', async () => {
    const { app, ana } = await launchEditForm();

    await press('Cancel reservation');
    await press('Keep the reservation');
    await app.waitForRequests();

    expect(await fetchOwnReservations(ana)).toMatchObject([{ status: 'pending' }]);
  });

  test('shows the reviewed reservation when a review came first', async () => {
    const { app, approveReservation } = await launchEditForm();
    await app.blockSocket();
    await press('Cancel reservation');
    await approveReservation();

    await press('Yes, cancel it');

    expect(await screen.findByText('This reservation was already reviewed')).toBeOnTheScreen();
    expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { app } = await launchEditForm();

    await app.setConnected(false);

    expect(screen.getByRole('button', { name: 'Cancel reservation' })).toBeDisabled();
  });
});
