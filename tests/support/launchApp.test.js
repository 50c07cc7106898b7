import { launchApp, setUpServer } from '.';
import { START_TIME } from './clock';

const SESSION_DURATION_MS = 30 * 86_400_000;

const server = setUpServer();

test('advancing time moves the clock of the server too', async () => {
  const app = await launchApp({ server });

  await app.advanceTime(61_000);

  const { session } = await server.createUser();
  const elapsedMs = Date.parse(session.expiresAt) - SESSION_DURATION_MS - Date.parse(START_TIME);
  expect(Math.floor(elapsedMs / 60_000)).toBe(1);
});
