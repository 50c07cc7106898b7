// storage-1.0.0.json is what release 1.0.0 stored for an administrator who had opened every list.
// Its server cannot be reached, so all that appears comes from that storage.
import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openBlackouts,
  openTab,
  openThread,
  press,
  setUpStubServer,
} from '../../support';
import storedItems from './storage-1.0.0.json';

const server = setUpStubServer();

beforeEach(async () => {
  const app = await launchApp({ server });
  app.quit();
  for (const [serviceName, items] of Object.entries(storedItems)) {
    for (const [key, value] of Object.entries(items)) {
      await app.services[serviceName].setItem(key, JSON.stringify(value));
    }
  }
  await app.relaunch();
});

test.each([
  ['Up next', [], /^Today/i],
  ['the day bars', [], 'Free until 09:50'],
  ['Schedule', [() => press('Schedule', 'radio')], 'Boardroom'],
  ['a resource', [() => press('Boardroom')], 'Ana Pop'],
  ['its blackouts', [openBlackouts], 'New carpet'],
  ['its thread', [openThread], 'Key is at reception'],
  ['Reservations', [() => openTab('Reservations')], 'Ana Pop'],
  ['a reservation', [() => openTab('Reservations'), () => press(/Approved$/)], 'Request approved'],
  ['Approvals', [() => openTab('Approvals')], 'Supplier interview'],
  ['a series', [() => openTab('Approvals'), () => press('Review dates one by one')], /^Every week/],
  ['Inbox', [() => openTab('Inbox')], 'Boardroom: new message'],
  ['the preferences', [() => openTab('Settings')], '1 h before'],
])('the storage of release 1.0.0 shows %s', async (_, actions, expectedText) => {
  for (const action of actions) await action();

  expect(await screen.findAllByText(expectedText)).not.toEqual([]);
});

test('the storage of release 1.0.0 keeps its draft', async () => {
  await openThread();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Unsent reply');
});
