import { screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  createTeam,
  fillField,
  openThread,
  press,
  setUpServer,
} from '../../support';
import { launchThread, sendMessage } from './launchThread';

const server = setUpServer();
let app;

const fetchBodies = async () =>
  (await server.query('SELECT body FROM messages ORDER BY id')).map(({ body }) => body);
const waitForComposerText = (text) =>
  waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(text));

/** Drops every response to a request with one of `methods`, after the server has handled it. */
function dropResponses(...methods) {
  app.interceptResponses(async ({ method, url }, response) => {
    if (methods.includes(method) && url.includes('/messages')) throw new Error('Connection reset');
    return response;
  });
}

async function reconnect() {
  dropResponses();
  await app.resume();
  await app.waitForRequests();
}

// "OK" reaches the server, and the app learns nothing of it.
beforeEach(async () => {
  app = await launchThread(server, await createTeam(server));
  dropResponses('POST', 'GET');
  await sendMessage('OK');
  await screen.findByText('Your message may not have been sent');
  await app.waitForRequests();
});

test('once the thread shows the message, the error and the text go', async () => {
  await reconnect();

  await waitForComposerText('');
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Your message may not have been sent')).not.toBeOnTheScreen();
});

test('after a restart, the delivered message is no longer a draft', async () => {
  dropResponses();

  await app.relaunch();
  await openThread();

  await screen.findByText('Sent');
  await waitForComposerText('');
});

test('the same words after clearing the composer are a new message', async () => {
  await fillField('Message', '');
  await reconnect();

  await sendMessage('OK');

  await waitForComposerText('');
  expect(await fetchBodies()).toEqual(['OK', 'OK']);
});

test('a corrected text is kept, and the delivery of the first is reported', async () => {
  await fillField('Message', 'OK, at ten');

  await reconnect();

  expect(await screen.findByText(/^Your message was delivered as you first/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('OK, at ten');
});

describe('while the thread cannot load', () => {
  beforeEach(async () => {
    app.interceptResponses(async ({ method, url }, response) =>
      method === 'GET' && url.includes('/messages')
        ? createErrorResponse({ status: 500, code: 'internal_error' })
        : response,
    );
    await app.resume();
    await app.waitForRequests();
  });

  test('sending again stores one message', async () => {
    await press('Send');

    await waitForComposerText('');
    expect(await fetchBodies()).toEqual(['OK']);
  });

  test('sending a corrected text does not post a second message', async () => {
    await sendMessage('OK, at ten');

    await screen.findByText('The text below has not been sent.');
    expect(await fetchBodies()).toEqual(['OK']);
  });
});
