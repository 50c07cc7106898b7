import { screen, waitFor } from '@testing-library/react-native';

import {
  createHtmlResponse,
  launchApp,
  press,
  setUpStubServer,
  truncateResponse,
} from '../../support';

const OFFLINE_BANNER = 'Offline — showing saved data';

const server = setUpStubServer();
let app;

beforeEach(async () => {
  app = await launchApp({ server, user: server.getUser('ana.pop') });
  await press('Boardroom');
  await app.waitForRequests();
});

async function resumeWithResponses(intercept) {
  app.interceptResponses(intercept);
  await app.resume();
  await app.waitForRequests();
}

test.each([200, 401, 403, 404])("a proxy's %i page is an outage", async (status) => {
  await resumeWithResponses(() => createHtmlResponse(status));

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
});

test("the app recovers by itself from a proxy's page", async () => {
  await resumeWithResponses(() => createHtmlResponse(403));

  app.interceptResponses(null);
  await app.advanceTime(2000);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});

test('a body that was cut off is named as a broken connection', async () => {
  await resumeWithResponses((_, response) => truncateResponse(response));

  expect(screen.getByText(/^The connection broke/)).toBeOnTheScreen();
});
