import { screen } from '@testing-library/react-native';

import { launchApp, press, setPickerValue, setUpServer } from '../support';
import {
  createBoardroom,
  listWrites,
  openNewForm,
  openReservation,
  setTimes,
} from '../support/reservationForm';

const server = setUpServer();

test('check 3: Maximum length', async () => {
  const { ana } = await createBoardroom(server);
  const app = await launchApp({ server, user: ana });
  await openNewForm();

  await setTimes('2027-01-12', '10:00', '12:01');
  await press('Save');
  await app.waitForRequests();

  expect(screen.getByText('Too long: the limit is 120 minutes')).toBeOnTheScreen();
  expect(listWrites(app, 'POST')).toEqual([]);

  await setPickerValue('End', '12:00');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /10:00\s–\s12:00, Pending$/ }),
  ).toBeOnTheScreen();
});

test('check 4: Approved overlap', async () => {
  const { ana, radu, reserve } = await createBoardroom(server);
  await reserve({ user: radu, status: 'approved' });
  await launchApp({ server, user: ana });
  await openNewForm();

  await setTimes('2027-01-12', '10:30', '11:30');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Overlaps an approved reservation');
});

test('check 5: Edit while pending', async () => {
  const { ana, reserve } = await createBoardroom(server);
  await reserve();
  await launchApp({ server, user: ana });
  await openReservation();

  await setPickerValue('End', '11:45');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /10:00\s–\s11:45, Pending$/ }),
  ).toBeOnTheScreen();
});

test('check 6: No edit after review', async () => {
  const { ana, reserve } = await createBoardroom(server);
  await reserve({ status: 'approved' });
  await launchApp({ server, user: ana });

  await openReservation();

  expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Save|Start|End|Edit|Cancel)/ })).toBeNull();
});
