import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { dropResponsesDuring, fillField, press, setUpServer } from '../../support';
import { launchWithRequest } from './launchWithRequest';

const server = setUpServer();

async function enterReason(reason) {
  await press('Reject');
  await fillField('Reason (optional)', reason);
}

test('the reason is stored and the request leaves the queue', async () => {
  const { fetchRequest } = await launchWithRequest(server);
  await enterReason('Booked for an audit');

  await press('Reject request');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(await fetchRequest()).toMatchObject({ rejectReason: 'Booked for an audit' });
});

test('a reason of 201 characters is not sent', async () => {
  const { app, path } = await launchWithRequest(server);
  await enterReason('ș'.repeat(201));

  await press('Reject request');

  expect(await screen.findByText('Use at most 200 characters')).toBeOnTheScreen();
  expect(screen.getByText('201 / 200')).toBeOnTheScreen();
  expect(app.listRequests(`POST ${path}/reject`)).toEqual([]);
});

test('typing the reason does not render the queue again', async () => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await launchWithRequest(server);
  await press('Reject');
  await screen.findByLabelText('Reason (optional)');
  expect(renderList).toHaveBeenCalled();
  renderList.mockClear();

  for (const text of ['N', 'No', 'Not']) await fillField('Reason (optional)', text);

  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Not');
  expect(renderList).not.toHaveBeenCalled();
});

test('the reason survives closing the sheet', async () => {
  await launchWithRequest(server);
  await enterReason('Booked for an audit');

  await press('Close');
  await press('Reject');

  expect(await screen.findByDisplayValue('Booked for an audit')).toBeOnTheScreen();
});

test('an edit that arrives under the open sheet is shown in place of its button', async () => {
  const { extendRequest } = await launchWithRequest(server);
  await enterReason('Too early');

  await extendRequest();

  expect(await screen.findByText('Tue 12 Jan, 10:00 – 12:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject request' })).not.toBeOnTheScreen();
});

test('after the reviewer accepts an edit, the new version is rejected', async () => {
  const { app, extendRequest, fetchRequest } = await launchWithRequest(server);
  await app.blockSocket();
  await enterReason('Too long');
  await extendRequest();
  await press('Reject request');

  await press('Continue with the new details');
  await press('Reject request');

  await screen.findByText('Reservation rejected');
  expect(await fetchRequest()).toMatchObject({ rejectReason: 'Too long' });
});

async function rejectWithLostResponse(reason) {
  const { app } = await launchWithRequest(server);
  await enterReason(reason);
  await dropResponsesDuring(app, () => press('Reject request'));
}

test('rejecting again after a lost response reports the success', async () => {
  await rejectWithLostResponse('Too long');

  await press('Reject request');

  expect(await screen.findByText('Reservation rejected')).toBeOnTheScreen();
});

test('a reason changed after a lost response is reported as not stored', async () => {
  await rejectWithLostResponse('Too long');
  await fillField('Reason (optional)', 'Too late');

  await press('Reject request');

  expect(await screen.findByText(/^Your first attempt went through/)).toBeOnTheScreen();
});

test("another administrator's rejection is not reported as the reviewer's own", async () => {
  const { resource, path } = await launchWithRequest(server);
  const elena = await server.createAdministrator();
  await server.assignAdministrator(resource, elena);
  await enterReason('Too long');
  await elena.api.post(`${path}/reject`, {});

  await press('Reject request');

  expect(await screen.findByText('This reservation was already reviewed')).toBeOnTheScreen();
});
