import { screen, within } from '@testing-library/react-native';

import { fillField, launchApp, openTab, press, setUpServer } from '../support';
import { blockSocket, createTeam, findInboxTab, openThread } from '../support/messaging';

const server = setUpServer();

test('check 8: Rejection notice', async () => {
  const { ana, resource, reserve } = await createTeam(server);
  const reservation = await reserve();
  const app = await launchApp({ server, user: ana });
  await openTab('Inbox');
  await screen.findByText('No notifications yet');
  await blockSocket(app);

  const reason = 'The lamp is being replaced';
  await server.changeStatus(reservation, { resource, status: 'rejected', reason });
  await app.advanceTime(60_000);

  const row = await screen.findByRole('button', { name: /Unread, Projector: request rejected/ });
  expect(within(row).getByText(`“${reason}”`)).toBeOnTheScreen();
  expect(await findInboxTab(1)).toBeOnTheScreen();
});

test('check 9: Message marking', async () => {
  const { ana, radu, resource, reserve } = await createTeam(server);
  await reserve({ user: ana });
  await reserve({ user: radu });

  await launchApp({ server, user: ana });
  await openThread(resource);
  await fillField('Message', 'Key is at reception');
  await press('Send');
  const ownMessage = await screen.findByRole('article', { name: /Key is at reception/ });
  expect(ownMessage).toHaveStyle({ justifyContent: 'flex-end' });
  expect(within(ownMessage).getByText('Sent')).toBeOnTheScreen();

  await launchApp({ server, user: radu });
  await openThread(resource);
  const receivedMessage = await screen.findByRole('article', { name: /Key is at reception/ });
  expect(receivedMessage).toHaveStyle({ justifyContent: 'flex-start' });
  expect(within(receivedMessage).getByText('Ana Pop')).toBeOnTheScreen();
  expect(within(receivedMessage).queryByText('Sent')).toBeNull();
});
