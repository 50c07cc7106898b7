import { screen } from '@testing-library/react-native';

import {
  createJsonResponse,
  createTeam,
  dropResponsesDuring,
  fillField,
  launchApp,
  openBlackouts,
  press,
  setPickerValue,
  setUpServer,
} from '../../support';

const server = setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

async function launchBlackouts() {
  const app = await launchApp({ server, user: team.mihai });
  await openBlackouts();
  return app;
}

/** The form opens on today, 09:45 to 10:45. */
async function addBlackout(reason) {
  await press('Add blackout');
  await fillField('Reason', reason);
  await press('Save');
}

test('an administrator of another resource has no blackout or photo controls', async () => {
  await launchApp({ server, user: await server.createAdministrator() });
  await press('Boardroom');
  await screen.findByRole('heading', { name: 'Tomorrow' });

  expect(screen.queryByRole('button', { name: /^(Blackouts|Photo)$/ })).not.toBeOnTheScreen();
});

test('an added blackout is in the list', async () => {
  await launchBlackouts();
  await screen.findByText('No blackouts planned');

  await addBlackout('Repainting');

  expect(await screen.findByRole('button', { name: 'Remove Repainting' })).toBeOnTheScreen();
  expect(screen.getByText('Mon 11 Jan, 09:45 – 10:45')).toBeOnTheScreen();
});

test('Whole day covers the date from midnight to midnight', async () => {
  await launchBlackouts();
  await press('Add blackout');
  await fillField('Reason', 'Holiday');

  await press('Whole day');
  await press('Save');

  await screen.findByRole('button', { name: 'Remove Holiday' });
  expect(screen.getByText('Mon 11 Jan, all day')).toBeOnTheScreen();
});

test('Whole day keeps every day of a longer blackout, as the summary says before Save', async () => {
  await launchBlackouts();
  await press('Add blackout');
  await setPickerValue('Date', '2027-01-12');
  await setPickerValue('End date', '2027-01-14');

  await press('Whole day');

  expect(await screen.findByText('Tue 12 Jan – Thu 14 Jan, all day')).toBeOnTheScreen();
  expect(screen.getByText('Closed for 3 days')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  const listReasons = async () =>
    (await server.query('SELECT reason FROM blackouts')).map(({ reason }) => reason);

  beforeEach(async () => {
    const app = await launchBlackouts();
    await press('Add blackout');
    await fillField('Reason', 'Repainting');
    await dropResponsesDuring(app, () => press('Save'));
  });

  test('saving again adds one blackout', async () => {
    await press('Save');

    await screen.findByText('Blackout added');
    expect(await listReasons()).toEqual(['Repainting']);
  });

  test('saving a changed form says that the first attempt was stored', async () => {
    await fillField('Reason', 'New carpet');

    await press('Save');

    await screen.findByText('Your first attempt was saved, without your later changes');
    expect(await listReasons()).toEqual(['Repainting']);
  });
});

test('the affected reservations of an earlier blackout can be reopened', async () => {
  const { start, end } = await team.createReservation({ status: 'approved' });
  await server.createBlackout({ resource: team.resource, start, end });
  await launchBlackouts();

  await press('Affected reservations');

  expect(await screen.findByRole('button', { name: /^Ana Pop, .*Approved$/ })).toBeOnTheScreen();
});

test('the count includes the reservations that the server leaves out of its list', async () => {
  const { start, end } = await team.createReservation({ status: 'approved' });
  await server.createBlackout({ resource: team.resource, start, end });
  const app = await launchBlackouts();
  app.interceptResponses(({ url }, response) => {
    if (!/\/blackouts\/\d+$/.test(url)) return response;
    const blackout = JSON.parse(Buffer.from(response.body).toString());
    return createJsonResponse(200, { ...blackout, affectedCount: 3 });
  });

  await press('Affected reservations');

  expect(await screen.findByText('3 reservations overlap this blackout')).toBeOnTheScreen();
  expect(screen.getByText('2 later ones are not listed.')).toBeOnTheScreen();
});

test('a blackout needs a reason', async () => {
  await launchBlackouts();
  await addBlackout('   ');
  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('an affected request leaves the list once it is rejected', async () => {
  await team.createReservation({ date: '2027-01-11' });
  await launchBlackouts();
  await addBlackout('Repainting');

  await press(/, Pending$/);
  await screen.findByText('History');
  await press('Reject');
  await press('Reject request');
  await screen.findByText('Reservation rejected');
  await press('Back');

  expect(await screen.findByText('No reservations are affected')).toBeOnTheScreen();
});

test('adding a blackout lists the reservations that it affects', async () => {
  await team.createReservation({ date: '2027-01-11', status: 'approved' });
  await launchBlackouts();

  await addBlackout('Repainting');

  expect(await screen.findByText('1 reservation overlaps this blackout')).toBeOnTheScreen();
});

describe('removing a blackout', () => {
  async function openConfirmation() {
    await server.createBlackout({
      resource: team.resource,
      start: '2027-01-12T08:00',
      end: '2027-01-12T12:00',
      reason: 'Repainting',
    });
    const app = await launchBlackouts();
    await press('Remove Repainting');
    return app;
  }

  test('it is removed after a confirmation', async () => {
    await openConfirmation();

    await press('Remove blackout');

    expect(await screen.findByText('No blackouts planned')).toBeOnTheScreen();
    expect((await team.mihai.api.get(`/resources/${team.resource.id}/blackouts`)).items).toEqual(
      [],
    );
  });

  test('Keep is disabled once the removal is sent', async () => {
    const app = await openConfirmation();
    app.holdWrites();

    await press('Remove blackout');

    expect(screen.getByRole('button', { name: /^Keep/ })).toBeDisabled();
  });
});

test('a refused save shows the cause and keeps the reason', async () => {
  await launchBlackouts();
  await server.query('DELETE FROM resource_admins');

  await addBlackout('Repainting');

  expect(await screen.findByText('You don’t have permission to do this')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Repainting');
});

test("a blackout that is already over shows the server's error beside the times", async () => {
  await launchBlackouts();
  await press('Add blackout');
  await fillField('Reason', 'Repainting');
  await setPickerValue('Start', '06:00');

  await press('Save');

  expect(await screen.findByText('The end is in the past')).toBeOnTheScreen();
});

test('offline, a blackout cannot be added', async () => {
  const app = await launchBlackouts();
  await screen.findByText('No blackouts planned');
  await app.setConnected(false);
  expect(screen.getByRole('button', { name: 'Add blackout' })).toBeDisabled();
});
