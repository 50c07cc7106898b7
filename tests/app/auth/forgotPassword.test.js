import { screen } from '@testing-library/react-native';

import { createJsonResponse, fillField, launchApp, press, setUpServer } from '../../support';

const server = setUpServer();

async function openPasswordHelp(app) {
  await fillField('Server address', server.url);
  await fillField('Username', 'ana@example.org');
  await press('Forgot password?');
  await app.waitForRequests();
}

test('without mail, the sheet says whom to ask', async () => {
  await server.setSetting('help_contact', 'Irina at the front desk');
  const app = await launchApp({ server });

  await openPasswordHelp(app);

  expect(screen.getByText('Ask Irina at the front desk')).toBeOnTheScreen();
});

test('with mail, the sheet asks for a link for the typed username', async () => {
  const app = await launchApp({ server });
  const options = createJsonResponse(200, { passwordResetEnabled: true });
  app.interceptResponses(({ url }) => (url.endsWith('/sign-in-options') ? options : undefined));
  await openPasswordHelp(app);

  await press('Email me a link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  const [{ body }] = app.listRequests('POST /password-reset');
  expect(JSON.parse(body)).toEqual({ username: 'ana@example.org' });
});

test('offline, the sheet loads on Retry', async () => {
  const app = await launchApp({ server });
  await app.setConnected(false);
  await openPasswordHelp(app);
  await app.setConnected(true);

  await press('Retry');

  expect(await screen.findByText('Ask your administrator')).toBeOnTheScreen();
});
