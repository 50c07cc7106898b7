import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createTeam, fillField, launchApp, openThread, press, setUpServer } from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function launchThread(options) {
  const app = await launchApp({ server, user: team.ana, ...options });
  await openThread();
  await app.waitForRequests();
  return app;
}

async function sendMessage(text) {
  await fillField('Message', text);
  await press('Send');
}

/** Stores "Note 1" to "Note `count`" without a socket event. */
function insertMessages(count) {
  return server.query(
    `INSERT INTO messages (resource_id, sender_id, body, sent_at)
     SELECT $1, $2, 'Note ' || number, $3 FROM generate_series(1, $4) AS number`,
    [team.resource.id, team.radu.id, new Date().toISOString(), count],
  );
}

test('an empty thread says who can read it', async () => {
  await launchThread();

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(screen.getByText('Everyone in your organisation can read this')).toBeOnTheScreen();
});

test('a message from someone else appears without a refresh', async () => {
  await launchThread();

  await server.createMessage({ user: team.mihai, resource: team.resource, body: 'New lamp' });

  expect(await screen.findByText('New lamp')).toBeOnTheScreen();
  expect(screen.getByText('Mihai Ionescu · Administrator')).toBeOnTheScreen();
});

test('a message posted while the socket was down appears when it reconnects', async () => {
  const app = await launchThread();

  app.dropSockets();
  await team.postMessage('Missed');

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('a message whose event was lost appears on resync', async () => {
  await launchThread();
  await insertMessages(1);

  await server.query(`NOTIFY slotline_events, '{"type": "resync"}'`);

  expect(await screen.findByText('Note 1')).toBeOnTheScreen();
});

test('each day has a separator', async () => {
  await server.setTime('2027-01-10T17:00');
  await team.postMessage('First');
  await server.setTime('2027-01-11T09:30');
  await team.postMessage('Second');

  await launchThread();

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('scrolling to the top loads older messages', async () => {
  await insertMessages(60);
  await launchThread();
  await screen.findByText('Note 60');
  const getList = () => screen.UNSAFE_getAllByType(FlatList).find((list) => list.props.inverted);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data.at(-1).message.body).toBe('Note 1'));
});

test('a sent message leaves the composer empty', async () => {
  await launchThread();

  await sendMessage('  Hello  ');

  await screen.findByText('Sent');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test('the first sent message asks for the notification permission', async () => {
  const app = await launchThread({ permission: 'undetermined' });

  await sendMessage('Hello');

  await waitFor(() => expect(app.notifications.permission).toBe('granted'));
});

test('a message over 2000 characters states the limit and cannot be sent', async () => {
  await launchThread();

  await fillField('Message', 'ș'.repeat(2001));

  expect(await screen.findByRole('alert', { name: /2000 characters/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typing does not render the list again', async () => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await launchThread();
  expect(renderList).toHaveBeenCalled();
  renderList.mockClear();

  for (const text of ['N', 'No', 'Not']) await fillField('Message', text);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Not');
  expect(renderList).not.toHaveBeenCalled();
});

test('a draft survives leaving the screen', async () => {
  await launchThread();
  await fillField('Message', 'Half a thought');

  await press('Back');
  await press('Messages');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a 401 removes the draft from the phone', async () => {
  const app = await launchThread();
  const readStorage = () => [...app.services.storage.items.values()].join();
  await app.blockSocket();
  await fillField('Message', 'Half a thought');
  await waitFor(() => expect(readStorage()).toContain('Half a thought'));
  await team.ana.api.post('/logout');

  await press('Send');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(readStorage()).not.toContain('Half a thought');
});

test('sending again after a lost response and a restart stores one message', async () => {
  const app = await launchThread();
  app.loseNextResponse('POST');
  await sendMessage('Only once');
  await screen.findByText('Couldn’t send your message');

  await app.relaunch();
  await openThread();
  await press('Send');

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  expect(await server.query('SELECT body FROM messages')).toEqual([{ body: 'Only once' }]);
});

test('offline after a restart, saved messages show and sending is disabled', async () => {
  await team.postMessage('Saved');
  const app = await launchThread();
  await screen.findByText('Saved');

  await app.setConnected(false);
  await app.relaunch();
  await openThread();
  await fillField('Message', 'Later');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the thread of a deactivated resource says that it is gone', async () => {
  await launchThread();
  await server.query('UPDATE resources SET active = false');

  await sendMessage('Hello');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('a message in the thread on screen is marked read and raises nothing', async () => {
  await team.createReservation();
  const app = await launchThread();

  await team.postMessage('Seen at once');

  await waitFor(async () => {
    const { items } = await team.ana.api.get('/notifications');
    expect(items[0].readAt).not.toBeNull();
  });
  await app.waitForRequests();
  expect(app.notifications.presented).toEqual([]);
});
