import { screen } from '@testing-library/react-native';

import { createTeam, launchApp, openNewForm, press } from '../../support';

export async function launchNewForm(server, { resourceValues, createData, ...options } = {}) {
  const team = await createTeam(server, resourceValues);
  await createData?.(team);
  const app = await launchApp({ server, user: team.ana, ...options });
  await openNewForm();
  await app.waitForRequests();
  return { app, ...team };
}

export async function saveForm() {
  await press('Save');
  await screen.findByText('Request sent');
}
