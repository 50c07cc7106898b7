import { screen } from '@testing-library/react-native';

import {
  createConflict,
  createValidationError,
  DROPPED_CONNECTION,
  fillField,
  FORBIDDEN,
  launchApp,
  openBlackouts,
  openNewForm,
  openReservation,
  openTab,
  openThread,
  press,
  setUpStubServer,
  TIMEOUT,
} from '../../support';

const INPUT_TEXT = 'Quarter review';

const server = setUpStubServer();

const getInput = () => screen.getByDisplayValue(INPUT_TEXT);
const getText = (text) => () => screen.getByText(text);

/**
 * `prepare(app)` starts on the Resources tab and ends just before `button` sends `route`.
 * `getRetained` returns the element that a failure must leave on the screen, `field` receives the
 * 422, and `conflicts` holds the route's 409.
 */
const WRITES = [
  {
    name: 'saving a new reservation',
    route: 'POST /reservations',
    field: 'description',
    conflicts: [createConflict('resource_inactive', 'This resource can no longer be booked')],
    async prepare() {
      await openNewForm();
      await fillField('Description (optional)', INPUT_TEXT);
    },
  },
  {
    name: 'previewing a series',
    route: 'POST /reservations/series/preview',
    field: 'recurrence',
    button: 'Preview dates',
    async prepare() {
      await openNewForm();
      await fillField('Description (optional)', INPUT_TEXT);
      await press('Repeat');
      await press('Weekly', 'radio');
      await press('Done');
    },
  },
  {
    name: 'saving an edit',
    route: 'PUT /reservations/1',
    field: 'description',
    conflicts: [
      createConflict('version_mismatch', 'This reservation has changed. Check the new details.'),
    ],
    async prepare() {
      await openReservation();
      await fillField('Description (optional)', INPUT_TEXT);
    },
  },
  {
    name: 'cancelling',
    route: 'POST /reservations/1/cancel',
    conflicts: [
      createConflict('version_mismatch', 'This reservation has changed. Check the new details.'),
    ],
    button: 'Yes, cancel it',
    getRetained: getText('Keep the reservation'),
    async prepare() {
      await openReservation();
      await press('Cancel reservation');
    },
  },
  {
    name: 'approving',
    username: 'mihai.ionescu',
    route: 'POST /reservations/1/approve',
    conflicts: [createConflict('approved_conflict', 'Conflicts with an approved reservation')],
    button: 'Approve',
    getRetained: getText('Supplier interview'),
    prepare: () => openTab('Approvals'),
  },
  {
    name: 'rejecting',
    username: 'mihai.ionescu',
    route: 'POST /reservations/1/reject',
    field: 'reason',
    conflicts: [createConflict('already_reviewed', 'This reservation was already reviewed')],
    button: 'Reject request',
    async prepare() {
      await openTab('Approvals');
      await press('Reject');
      await fillField('Reason (optional)', INPUT_TEXT);
    },
  },
  {
    name: 'sending a message',
    route: 'POST /messages',
    field: 'body',
    button: 'Send',
    async prepare() {
      await openThread();
      await fillField('Message', INPUT_TEXT);
    },
  },
  {
    name: 'marking all read',
    route: 'POST /notifications/read',
    field: 'maxId',
    button: 'Mark all read',
    getRetained: () => screen.getByLabelText('Inbox, 1 unread'),
    prepare: () => openTab('Inbox'),
  },
  {
    name: 'adding a blackout',
    username: 'mihai.ionescu',
    route: 'POST /resources/1/blackouts',
    field: 'reason',
    async prepare() {
      await openBlackouts();
      await press('Add blackout');
      await fillField('Reason', INPUT_TEXT);
    },
  },
  {
    name: 'uploading a photo',
    username: 'mihai.ionescu',
    route: 'PUT /resources/1/photo',
    field: 'file',
    button: 'Choose a photo',
    getRetained: getText('Choose a photo'),
    async prepare(app) {
      app.services.photoPicker.pickPhoto.mockResolvedValue(new File(['bytes'], 'photo.jpg'));
      await press('Boardroom');
      await press('Photo');
    },
  },
  {
    name: 'changing the password',
    route: 'POST /me/password',
    field: 'newPassword',
    async prepare() {
      await openTab('Settings');
      await press('Change password');
      await fillField('Current password', 'slotline-demo');
      await fillField('New password', INPUT_TEXT);
    },
  },
  {
    name: 'creating a calendar link',
    route: 'POST /me/calendar-feed',
    firstRoute: 'GET /me',
    button: 'Create link',
    getRetained: getText('Create link'),
    async prepare() {
      await openTab('Settings');
      await press('Calendar subscription');
    },
  },
];

describe.each(WRITES)('$name', (write) => {
  const { username = 'ana.pop', route, field = 'version', conflicts = [] } = write;
  const { prepare, button = 'Save', getRetained = getInput } = write;

  async function submitWithFault(fault) {
    const app = await launchApp({ server, user: server.getUser(username) });
    await prepare(app);
    await app.waitForRequests();
    // A connection fault covers every route: one answered request would replace its message.
    server.addFault(fault.status ? { route, ...fault } : fault);
    await press(button);
    return app;
  }

  test.each([FORBIDDEN, ...conflicts, createValidationError(field), DROPPED_CONNECTION])(
    'names $name and loses nothing',
    async ({ fault, message }) => {
      await submitWithFault(fault);

      expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
      expect(getRetained()).toBeOnTheScreen();
    },
  );

  test('names a timeout and loses nothing', async () => {
    const app = await submitWithFault(TIMEOUT.fault);

    await app.timeOutRequest(write.firstRoute ?? route);

    expect(await screen.findByRole('alert', { name: TIMEOUT.message })).toBeOnTheScreen();
    expect(getRetained()).toBeOnTheScreen();
  });

  test('returns to sign-in after a 401', async () => {
    await submitWithFault({ status: 401 });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
