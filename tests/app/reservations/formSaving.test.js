import { screen, waitFor } from '@testing-library/react-native';

import { fetchOwnReservations, fillField, press, setPickerValue, setUpServer } from '../../support';
import { launchNewForm, saveForm } from './newForm';

const server = setUpServer();

test('a double tap on Save sends one request', async () => {
  const { app } = await launchNewForm(server);

  await Promise.all([press('Save'), press('Save')]);
  await screen.findByText('Request sent');

  expect(app.listRequests('POST /reservations')).toHaveLength(1);
});

test('saving again after a lost response creates one reservation', async () => {
  const { app, ana } = await launchNewForm(server);
  app.loseNextResponse('POST');
  await press('Save');
  await screen.findByText('Saving again will not create a duplicate.');
  await app.advanceTime(2000);

  await saveForm();

  expect(await fetchOwnReservations(ana)).toHaveLength(1);
});

test('saving again says that the first request has since been rejected', async () => {
  const { app, ana, resource } = await launchNewForm(server);
  app.loseNextResponse('POST');
  await press('Save');
  await screen.findByText('Saving again will not create a duplicate.');
  const [request] = await fetchOwnReservations(ana);
  await server.changeStatus(request, { resource, status: 'rejected' });
  await app.advanceTime(2000);
  await app.waitForRequests();

  await press('Save');

  expect(
    await screen.findByText('Your earlier attempt was saved, but has since been rejected'),
  ).toBeOnTheScreen();
});

describe('a form that is changed after a lost response', () => {
  async function saveChangedForm() {
    const { app, ana } = await launchNewForm(server);
    app.loseNextResponse('POST');
    await press('Save');
    await screen.findByText('Saving again will not create a duplicate.');
    await app.advanceTime(2000);
    await setPickerValue('Start', '14:00');
    await press('Save');
    await screen.findByText('Your earlier attempt was saved');
    return ana;
  }

  test('creates no second request', async () => {
    const ana = await saveChangedForm();

    expect(await fetchOwnReservations(ana)).toMatchObject([{ start: '2027-01-11T07:45:00Z' }]);
  });

  test('can apply its changes to the first request', async () => {
    const ana = await saveChangedForm();

    await press('Apply my changes to it');
    await screen.findByText('Changes saved');

    expect(await fetchOwnReservations(ana)).toMatchObject([{ start: '2027-01-11T12:00:00Z' }]);
  });
});

test('Save is disabled offline, with the reason', async () => {
  const { app } = await launchNewForm(server);

  await app.setConnected(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('the first save asks for the notification permission', async () => {
  const { app } = await launchNewForm(server, { permission: 'undetermined' });

  await saveForm();

  await waitFor(async () => expect(await app.notifications.getPermission()).toBe('granted'));
});

describe('going back', () => {
  test('leaves an untouched form at once', async () => {
    await launchNewForm(server);

    await press('Back');

    await waitFor(() => expect(screen.queryByText('New reservation')).not.toBeOnTheScreen());
  });

  test('after a lost response, does not claim that nothing was saved', async () => {
    const { app } = await launchNewForm(server);
    await fillField('Description (optional)', 'Quarter review');
    app.loseNextResponse('POST');
    await press('Save');
    await screen.findByText('Saving again will not create a duplicate.');

    await press('Back');

    expect(await screen.findByText(/^An earlier attempt got no answer/)).toBeOnTheScreen();
  });

  test('asks before discarding a description', async () => {
    await launchNewForm(server);
    await fillField('Description (optional)', 'Quarter review');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
