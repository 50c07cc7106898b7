import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createTeam, fillField, openThread, press, setUpServer } from '../../support';
import { listRoutesDuring } from '../sync/listRoutesDuring';
import {
  getMessageList,
  insertMessages,
  launchThread,
  listBodies,
  sendMessage,
} from './launchThread';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

test('an empty thread says who can read it', async () => {
  await launchThread(server, team);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  expect(screen.getByText('Visible to your whole organisation')).toBeOnTheScreen();
});

test('a message from someone else appears without a refresh', async () => {
  await launchThread(server, team);

  await server.createMessage({ user: team.mihai, resource: team.resource, body: 'New lamp' });

  expect(await screen.findByText('New lamp')).toBeOnTheScreen();
});

test("an administrator's message names the role", async () => {
  await server.createMessage({ user: team.mihai, resource: team.resource, body: 'New lamp' });

  await launchThread(server, team);

  expect(await screen.findByText('Mihai Ionescu · Administrator')).toBeOnTheScreen();
});

test('a message posted while the socket was down appears when it reconnects', async () => {
  const app = await launchThread(server, team);

  app.dropSockets();
  await team.postMessage('Missed');

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('a message whose event was lost appears on resync', async () => {
  await launchThread(server, team);
  await insertMessages(server, team, 1);

  await server.query(`NOTIFY slotline_events, '{"type": "resync"}'`);

  expect(await screen.findByText('Note 1')).toBeOnTheScreen();
});

test('each day has a separator', async () => {
  await server.setTime('2027-01-10T17:00');
  await team.postMessage('First');
  await server.setTime('2027-01-11T09:30');
  await team.postMessage('Second');

  await launchThread(server, team);

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('scrolling to the top loads older messages', async () => {
  await insertMessages(server, team, 60);
  await launchThread(server, team);
  await screen.findByText('Note 60');

  fireEvent(getMessageList(), 'endReached');

  await waitFor(() => expect(listBodies().at(-1)).toBe('Note 1'));
});

test('the messages that came before a reply are loaded with it', async () => {
  await team.postMessage('First');
  const app = await launchThread(server, team);
  await app.blockSocket();
  await insertMessages(server, team, 2);

  await sendMessage('My reply');

  await waitFor(() => expect(listBodies()).toEqual(['My reply', 'Note 2', 'Note 1', 'First']));
});

test('a thread that missed more than a page restarts from its newest messages', async () => {
  await team.postMessage('Long ago');
  const app = await launchThread(server, team);
  await insertMessages(server, team, 201);

  await app.resume();

  await screen.findByText('Note 201');
  expect(listBodies()).not.toContain('Long ago');
});

test('a sent message leaves the composer empty', async () => {
  await launchThread(server, team);

  await sendMessage('  Hello  ');

  await screen.findByText('Sent');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test("the user's own message costs two requests", async () => {
  await team.createReservation();
  const app = await launchThread(server, team);

  const routes = await listRoutesDuring(app, async () => {
    await sendMessage('Hello');
    await screen.findByText('Sent');
  });

  expect(routes).toEqual(['GET /messages', 'POST /messages']);
});

test('the first sent message asks for the notification permission', async () => {
  const app = await launchThread(server, team, { permission: 'undetermined' });

  await sendMessage('Hello');

  await waitFor(() => expect(app.notifications.permission).toBe('granted'));
});

test('a message over 2000 characters states the limit and cannot be sent', async () => {
  await launchThread(server, team);

  await fillField('Message', 'ș'.repeat(2001));

  expect(await screen.findByRole('alert', { name: /2000 characters/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typing does not render the list again', async () => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await launchThread(server, team);
  expect(renderList).toHaveBeenCalled();
  renderList.mockClear();

  for (const text of ['N', 'No', 'Not']) await fillField('Message', text);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Not');
  expect(renderList).not.toHaveBeenCalled();
});

test('a draft survives leaving the screen', async () => {
  await launchThread(server, team);
  await fillField('Message', 'Half a thought');

  await press('Back');
  await press('Messages');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    await team.postMessage('Saved');
    const app = await launchThread(server, team);
    await screen.findByText('Saved');
    await app.setConnected(false);
    await app.relaunch();
    await openThread();
  });

  test('the saved messages show under the banner', async () => {
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  });

  test('sending is disabled', async () => {
    await fillField('Message', 'Later');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('the thread of a deactivated resource says that it is gone', async () => {
  await launchThread(server, team);
  await server.query('UPDATE resources SET active = false');

  await sendMessage('Hello');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
