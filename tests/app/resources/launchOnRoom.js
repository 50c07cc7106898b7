import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../../support';

export async function launchWithRoomListed(server, user) {
  const app = await launchApp({ server, user });
  await screen.findByText('Boardroom');
  await app.waitForRequests();
  return app;
}

/** Launches the app as `user` and opens the detail screen of the team's resource. */
export async function launchOnRoom(server, user) {
  const app = await launchWithRoomListed(server, user);
  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });
  return app;
}
