import { screen } from '@testing-library/react-native';

import { fillField, launchApp, press, setUpStubServer } from '../support';
import { listWrites, openNewForm, openReservation } from '../support/reservationForm';

const server = setUpStubServer();

async function launchFilledForm() {
  const app = await launchApp({ server, user: server.getUser('ana.pop') });
  await openNewForm();
  await fillField('Description (optional)', 'Quarter review');
  await app.waitForRequests();
  return app;
}

test.each([
  ['a 403', { status: 403 }, 'You don’t have permission to do this'],
  ['a 409', { status: 409, code: 'resource_inactive' }, 'This resource can no longer be booked'],
  [
    'a 422 on the description',
    { status: 422, fieldErrors: { description: { code: 'invalid', params: {} } } },
    'This value is not valid',
  ],
  ['a dropped connection', { dropsConnection: true }, 'The server is unreachable'],
])('Save explains %s and keeps the input', async (_, fault, expectedMessage) => {
  await launchFilledForm();
  server.addFault({ route: 'POST /reservations', ...fault });

  await press('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Quarter review')).toBeOnTheScreen();
});

test('Save reports a timeout after 15 seconds', async () => {
  const app = await launchFilledForm();
  server.addFault({ route: 'POST /reservations', delayMs: 60_000 });

  await press('Save');
  await app.waitForRequest('POST /reservations');
  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByText('The server did not answer within 15 seconds')).toBeOnTheScreen();
});

test('a 401 on Save returns to sign-in', async () => {
  await launchFilledForm();
  server.addFault({ status: 401 });

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a double tap on Save sends one request', async () => {
  const app = await launchFilledForm();

  await Promise.all([press('Save'), press('Save')]);
  await screen.findByText('Request sent');

  expect(listWrites(app, 'POST')).toHaveLength(1);
});

test('a failed cancellation is explained in its sheet', async () => {
  await launchApp({ server, user: server.getUser('ana.pop') });
  await openReservation();
  await press('Cancel reservation');
  server.addFault({ route: 'POST /reservations/1/cancel', status: 500 });

  await press('Yes, cancel it');

  expect(await screen.findByText(/^The server ran into a problem/)).toBeOnTheScreen();
});
