import { screen } from '@testing-library/react-native';

import { fillField, launchApp, openTab, press, setUpStubServer } from '../support';
import { findInboxTab, openThread } from '../support/messaging';

const server = setUpStubServer();

const launchAsMember = () => launchApp({ server, user: server.getUser('ana.pop') });

async function sendWithFault(fault) {
  const app = await launchAsMember();
  await openThread({ name: 'Boardroom' });
  await screen.findByText('Key is at reception');
  server.addFault({ route: 'POST /messages', ...fault });
  await fillField('Message', 'Thank you');
  await press('Send');
  return app;
}

test.each([
  ['a 403', { status: 403 }, 'You don’t have permission to do this'],
  [
    'a 422',
    { status: 422, fieldErrors: { body: { code: 'too_long', params: { maxLength: 5 } } } },
    '5 characters',
  ],
  ['a dropped connection', { dropsConnection: true }, 'The server is unreachable'],
])('%s on send is named and keeps the draft', async (_name, fault, cause) => {
  await sendWithFault(fault);

  expect(await screen.findByRole('alert', { name: new RegExp(cause) })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you');
});

test('a timeout on send is named and keeps the draft', async () => {
  const app = await sendWithFault({ delayMs: 60_000 });

  await app.waitForRequest('POST /messages');
  await app.advanceTime(15_000, { waitsForRequests: false });

  expect(await screen.findByRole('alert', { name: /within 15 seconds/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you');
});

test('a 401 on send returns to sign-in and removes the draft from the phone', async () => {
  const app = await sendWithFault({ status: 401 });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect([...app.services.storage.items.values()].join()).not.toContain('Thank you');
});

test('an Inbox that failed to load offers Retry', async () => {
  await launchAsMember();
  server.addFault({ route: 'GET /notifications', status: 500 });
  await openTab('Inbox');
  await screen.findByText('Couldn’t load this');

  server.clearFaults();
  await press('Retry');

  expect(await screen.findByText('Boardroom: new message')).toBeOnTheScreen();
});

test('a failed Mark all read is named and leaves the badge', async () => {
  await launchAsMember();
  server.addFault({ route: 'POST /notifications/read', status: 500 });
  await openTab('Inbox');

  await press('Mark all read');

  expect(await screen.findByRole('alert', { name: /ran into a problem/ })).toBeOnTheScreen();
  expect(await findInboxTab(1)).toBeOnTheScreen();
});

test('a route that keeps failing is retried with backoff while the others answer', async () => {
  const app = await launchAsMember();
  server.addFault({ route: 'GET /notifications', status: 503 });
  await openTab('Inbox');

  await app.advanceTime(10_000);

  expect(screen.getByText('The server is temporarily unavailable')).toBeOnTheScreen();
  expect(app.requests.filter(({ url }) => url.endsWith('/notifications')).length).toBeLessThan(8);
});
