import { screen } from '@testing-library/react-native';

import { openTab, press, setPickerValue } from './actions';

/** The Boardroom (maximum 120 minutes, plus `resourceValues`), its administrator and two members. */
export async function createBoardroom(server, resourceValues) {
  const mihai = await server.createAdministrator({ displayName: 'Mihai Ionescu' });
  const ana = await server.createUser({ displayName: 'Ana Pop' });
  const radu = await server.createUser({ displayName: 'Radu Stan' });
  const resource = await server.createResource({
    name: 'Boardroom',
    maxBookingMinutes: 120,
    administrators: [mihai],
    ...resourceValues,
  });

  /** Ana's reservation tomorrow from 10:00 to 11:00, unless `values` differ. */
  const reserve = (values) =>
    server.createReservation({
      user: ana,
      resource,
      start: '2027-01-12T10:00',
      end: '2027-01-12T11:00',
      ...values,
    });

  return { mihai, ana, radu, resource, reserve };
}

/** Opens the form from the Boardroom's detail screen. */
export async function openNewForm() {
  await press('Boardroom');
  await press('Reserve');
  await screen.findByRole('heading', { name: 'New reservation' });
}

/** Opens the only row of the Reservations tab, or the one whose name matches `name`. */
export async function openReservation(name = /^Boardroom, /) {
  await openTab('Reservations');
  await press(name);
}

export async function setTimes(date, startTime, endTime) {
  await setPickerValue('Date', date);
  await setPickerValue('Start', startTime);
  await setPickerValue('End', endTime);
}

/** The reservations of `user` on the server, by start. */
export async function fetchOwnReservations(user) {
  return (await user.api.get('/reservations', { params: { mine: true } })).items;
}

/** The reservation requests that the app sent with this HTTP method. */
export function listWrites(app, method) {
  return app.requests.filter(
    (request) => request.method === method && request.url.includes('/reservations'),
  );
}
