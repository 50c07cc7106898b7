import { screen } from '@testing-library/react-native';

import { createTeam, press, setUpServer } from '../../support';
import { launchThread, sendMessage } from './launchThread';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

/** Whether a message from Radu now notifies Ana. */
async function isAnaNotified() {
  await team.postMessage('An answer');
  const { items } = await team.ana.api.get('/notifications');
  return items.some(({ type }) => type === 'message_new');
}

test('a member without a booking follows the thread by posting, and is told so', async () => {
  await launchThread(server, team);

  await sendMessage('Is there a whiteboard?');

  await screen.findByText('You now follow this thread, so you’ll hear the answer');
  expect(await isAnaNotified()).toBe(true);
});

test('the bell follows a thread that does not notify the member', async () => {
  await launchThread(server, team);

  await press('Follow this thread');

  await screen.findByRole('button', { name: 'Mute this thread' });
  expect(await isAnaNotified()).toBe(true);
});

test('the bell mutes a thread that notifies the member', async () => {
  await team.createReservation();
  await launchThread(server, team);

  await press('Mute this thread');

  await screen.findByRole('button', { name: 'Follow this thread' });
  expect(await isAnaNotified()).toBe(false);
});

test('posting leaves a muted thread muted', async () => {
  await team.ana.api.put(`/resources/${team.resource.id}/subscription`, { state: 'muted' });
  const app = await launchThread(server, team);

  await sendMessage('Just a note');

  await screen.findByText('Sent');
  await app.waitForRequests();
  expect(await isAnaNotified()).toBe(false);
});
