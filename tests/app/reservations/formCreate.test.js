import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  createTeam,
  fetchOwnReservations,
  fillField,
  launchApp,
  openTab,
  press,
  setPickerValue,
  setTimes,
  setUpServer,
} from '../../support';
import { launchNewForm, saveForm } from './newForm';

const server = setUpServer();

describe('with the resource picker', () => {
  async function launchPickerForm(resourceValues) {
    const { ana } = await createTeam(server, resourceValues);
    const app = await launchApp({ server, user: ana });
    await openTab('Reservations');
    await press('Reserve');
    await screen.findByRole('heading', { name: 'New reservation' });
    return { app, ana };
  }

  test('Save asks for a resource when none is chosen', async () => {
    await launchPickerForm();

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a resource');
  });

  test('the default times fit the maximum and opening hours of the chosen resource', async () => {
    const openingHours = [{ opensAt: '14:00', closesAt: '18:00' }];
    await server.setSetting('time_zone', 'Europe/Bucharest');
    const { app, ana } = await launchPickerForm({ maxBookingMinutes: 30, openingHours });

    await press('Resource');
    await press('Boardroom', 'radio');
    await app.waitForRequests();
    await saveForm();

    expect(await fetchOwnReservations(ana)).toMatchObject([
      { start: '2027-01-11T12:00:00Z', end: '2027-01-11T12:30:00Z' },
    ]);
  });
});

test('an end before the start offers the next day', async () => {
  const { ana } = await launchNewForm(server);
  await setTimes('2027-01-12', '23:30', '00:30');
  await setPickerValue('End date', '2027-01-12');

  await press('End the next day');
  await saveForm();

  expect(await fetchOwnReservations(ana)).toMatchObject([{ end: '2027-01-12T22:30:00Z' }]);
});

test('a duration below the configured minimum states that minimum', async () => {
  await launchNewForm(server, { createData: () => server.setSetting('min_minutes', 30) });

  await setTimes('2027-01-12', '10:00', '10:20');

  expect(await screen.findByText('Too short: the minimum is 30 minutes')).toBeOnTheScreen();
});

test('a duration chip sets the end', async () => {
  await launchNewForm(server);
  await setPickerValue('Start', '10:00');

  await press(/^1\sh 30\smin$/, 'radio');

  expect(
    await screen.findByRole('button', { name: 'End', value: { text: '11:30' } }),
  ).toBeOnTheScreen();
});

test('a description over 500 characters blocks Save', async () => {
  const { app } = await launchNewForm(server);

  await fillField('Description (optional)', 'ș'.repeat(501));
  await press('Save');

  expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
  expect(app.listRequests('POST /reservations')).toEqual([]);
});

test('an overlap with a pending request is noted before saving', async () => {
  await launchNewForm(server, {
    createData: ({ createReservation, radu }) => createReservation({ user: radu }),
  });

  await setTimes('2027-01-12', '10:30', '11:30');

  expect(await screen.findByText('Overlaps a pending request')).toBeOnTheScreen();
});

test("an overlap with the member's own request says that it is theirs", async () => {
  await launchNewForm(server, { createData: ({ createReservation }) => createReservation() });

  await setTimes('2027-01-12', '10:30', '11:30');

  expect(await screen.findByText('Overlaps your own pending request')).toBeOnTheScreen();
});

describe('the description', () => {
  async function fetchDescriptionAs(user) {
    return (await user.api.get('/reservations')).items[0].description;
  }

  test('is hidden from other members', async () => {
    const { radu } = await launchNewForm(server);
    await fillField('Description (optional)', 'Interview');

    await saveForm();

    expect(await fetchDescriptionAs(radu)).toBeNull();
  });

  test('is shown to them with "Show to everyone"', async () => {
    const { radu } = await launchNewForm(server);
    await fillField('Description (optional)', 'Team lunch');

    fireEvent(screen.getByLabelText('Show to everyone'), 'valueChange', true);
    await saveForm();

    expect(await fetchDescriptionAs(radu)).toBe('Team lunch');
  });
});

describe('after the server refuses an overlap', () => {
  const CARD_OFFSET = 140;

  async function launchRefusedForm() {
    const context = await launchNewForm(server, {
      createData: ({ createReservation, radu }) =>
        createReservation({ user: radu, status: 'approved' }),
    });
    await setTimes('2027-01-12', '10:30', '11:30');
    fireEvent(screen.getByTestId('interval-card'), 'layout', {
      nativeEvent: { layout: { y: CARD_OFFSET } },
    });
    ScrollView.prototype.scrollTo.mockClear();
    await press('Save');
    await screen.findByText('Overlaps an approved reservation');
    return context;
  }

  test('the form scrolls to the error', async () => {
    await launchRefusedForm();

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: CARD_OFFSET }),
    );
  });

  test('a suggested slot can be saved', async () => {
    const { ana } = await launchRefusedForm();

    await press(/^11:00\s–\s12:00$/);
    await saveForm();

    expect(await fetchOwnReservations(ana)).toMatchObject([{ start: '2027-01-12T09:00:00Z' }]);
  });
});

describe('around a DST change', () => {
  beforeEach(() => server.setTime('2027-03-22T09:00'));

  test('02:30–04:30 on the night that the clocks go forward is saved as 60 minutes', async () => {
    const { ana } = await launchNewForm(server);

    await setTimes('2027-03-28', '02:30', '04:30');
    await saveForm();

    expect(await fetchOwnReservations(ana)).toMatchObject([
      { start: '2027-03-28T00:30:00Z', end: '2027-03-28T01:30:00Z' },
    ]);
  });

  test('02:30–04:30 on the night that the clocks go back is refused as too long', async () => {
    await launchNewForm(server);

    await setTimes('2027-10-31', '02:30', '04:30');

    expect(await screen.findByText('Too long: the limit is 120 minutes')).toBeOnTheScreen();
  });

  test('a local time that does not exist is reported and not saved', async () => {
    const { app } = await launchNewForm(server);

    await setTimes('2027-03-28', '03:30', '05:00');
    await press('Save');
    await app.waitForRequests();

    expect(screen.getByText(/^This time does not exist/)).toBeOnTheScreen();
    expect(app.listRequests('POST /reservations')).toEqual([]);
  });

  test('a later date is saved with its own UTC offset', async () => {
    const { ana } = await launchNewForm(server);

    await setTimes('2027-03-29', '09:00', '10:00');
    await saveForm();

    expect(await fetchOwnReservations(ana)).toMatchObject([{ start: '2027-03-29T06:00:00Z' }]);
  });
});
