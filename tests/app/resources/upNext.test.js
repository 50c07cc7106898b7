import { screen } from '@testing-library/react-native';

import { createTeam, fetchOwnReservations, launchApp, press, setUpServer } from '../../support';

const server = setUpServer();
const UP_NEXT = { name: 'Up next: Boardroom' };

/** Ana has a reservation from 09:40, which she must check in to. */
async function launchBeforeCheckIn() {
  const team = await createTeam(server, { approval: 'automatic', checkInMinutes: 10 });
  await team.createReservation({ start: '2027-01-11T09:40', end: '2027-01-11T10:30' });
  return { app: await launchApp({ server, user: team.ana }), ana: team.ana };
}

test('Up next checks in', async () => {
  const { ana } = await launchBeforeCheckIn();

  await press('Check in');
  await screen.findByRole('button', { ...UP_NEXT, value: { text: /Checked in$/ } });

  expect(await fetchOwnReservations(ana)).toMatchObject([{ checkedInAt: expect.any(String) }]);
});

test("the resource's screen, which its label opens, offers Check in", async () => {
  await launchBeforeCheckIn();

  await press('Boardroom');

  expect(await screen.findByText('Your reservation, 09:40 – 10:30')).toBeOnTheScreen();
});

test('Up next shows offline after a restart', async () => {
  const { app } = await launchBeforeCheckIn();
  await app.setConnected(false);

  await app.relaunch();

  expect(await screen.findByRole('button', UP_NEXT)).toHaveAccessibilityValue({
    text: /^Today · 09:40\s– 10:30, Check in by 09:50$/,
  });
});
