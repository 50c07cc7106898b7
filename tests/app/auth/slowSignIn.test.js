import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  fillField,
  launchApp,
  press,
  setUpServer,
  submitSignIn,
} from '../../support';

const server = setUpServer();
let app;
let user;

beforeEach(async () => {
  user = await server.createUser();
  app = await launchApp({ server });
});

function refuseSignIns({ reason, retryAfterSeconds, refusalCount = Infinity }) {
  const headers = { 'retry-after': String(retryAfterSeconds) };
  const params = { reason, retryAfterSeconds };
  app.interceptResponses(({ url }) =>
    url.endsWith('/login') && app.listRequests('POST /login').length <= refusalCount
      ? createErrorResponse({ status: 429, code: 'rate_limited', params, headers })
      : undefined,
  );
}

describe('when the server is busy', () => {
  beforeEach(async () => {
    refuseSignIns({ reason: 'busy', retryAfterSeconds: 5, refusalCount: 2 });
    await submitSignIn(server.url, user);
    await screen.findByText('Many people are signing in');
  });

  test('nothing is sent before Retry-After', async () => {
    await app.advanceTime(3000);
    expect(app.listRequests('POST /login')).toHaveLength(1);
  });

  test('the user gets in without tapping again', async () => {
    await app.advanceTime(17_000);
    expect(screen.getByRole('heading', { name: 'Resources' })).toBeOnTheScreen();
  });

  test('Cancel ends the attempts', async () => {
    await press('Cancel');
    await app.advanceTime(9000);
    expect(app.listRequests('POST /login')).toHaveLength(1);
  });
});

test('too many attempts name the wait', async () => {
  refuseSignIns({ reason: 'too_many_attempts', retryAfterSeconds: 890 });

  await submitSignIn(server.url, user);

  expect(await screen.findByText('Too many attempts. Try again in 15 minutes.')).toBeOnTheScreen();
});

test('editing the address cancels a sign-in that is under way', async () => {
  const releaseWrites = app.holdWrites();
  await submitSignIn(server.url, user);
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await fillField('Server address', 'other.example.test');
  await releaseWrites();

  expect(screen.getByRole('button', { name: 'Sign in', busy: false })).toBeOnTheScreen();
  expect(app.services.secureStore.items.has('slotline.session')).toBe(false);
});
