import { screen } from '@testing-library/react-native';

import {
  createValidationError,
  DROPPED_CONNECTION,
  FORBIDDEN,
  launchApp,
  openBlackouts,
  openReservation,
  openTab,
  openThread,
  press,
  setUpStubServer,
  TIMEOUT,
} from '../../support';

const server = setUpStubServer();

const launchAsAdministrator = () => launchApp({ server, user: server.getUser('mihai.ionescu') });

/** `open` starts on the Resources tab, `route` is the screen's request and `content` its result. */
const SCREENS = [
  { name: 'Resources', route: 'GET /resources', open: () => {}, content: 'Boardroom' },
  {
    name: 'Resource detail',
    route: 'GET /availability',
    open: () => press('Boardroom'),
    content: 'Free for the rest of the day',
  },
  {
    name: 'Find a resource',
    route: 'GET /resources',
    open: () => press('Find a free resource'),
    content: '1 resource available',
  },
  {
    name: 'Blackouts',
    route: 'GET /resources/1/blackouts',
    open: openBlackouts,
    content: 'No blackouts planned',
  },
  { name: 'Thread', route: 'GET /messages', open: openThread, content: 'Key is at reception' },
  {
    name: 'Reservations',
    route: 'GET /reservations',
    open: () => openTab('Reservations'),
    content: 'Ana Pop',
  },
  {
    name: 'My reservations',
    route: 'GET /reservations',
    prepare() {
      server.getData().reservations[0].userId = server.getUser('mihai.ionescu').id;
    },
    async open() {
      await openTab('Reservations');
      await press('My past and later reservations');
    },
    content: 'Supplier interview',
  },
  {
    name: 'Reservation detail',
    route: 'GET /reservations/1',
    open: () => openReservation(),
    content: 'Supplier interview',
  },
  {
    name: 'Series',
    route: 'GET /reservations/series/1',
    async open() {
      server.getData().reservations[0].seriesId = 1;
      await openReservation();
      await press('Recurring reservation');
    },
    content: /^Every week/,
  },
  {
    name: 'Approvals',
    route: 'GET /approvals',
    open: () => openTab('Approvals'),
    content: 'Supplier interview',
  },
  {
    name: 'Inbox',
    route: 'GET /notifications',
    open: () => openTab('Inbox'),
    content: 'Boardroom: new request',
  },
];

describe.each(SCREENS)('$name', ({ route, prepare, open, content }) => {
  async function reloadWithFault(fault) {
    prepare?.();
    const app = await launchAsAdministrator();
    await open();
    await screen.findByText(content);
    await app.waitForRequests();
    server.addFault({ route, ...fault });
    await app.resume();
    return app;
  }

  test.each([createValidationError('from'), DROPPED_CONNECTION])(
    'names $name and keeps its content',
    async ({ fault, message }) => {
      await reloadWithFault(fault);

      expect(await screen.findAllByText(message)).not.toEqual([]);
      expect(screen.getByText(content)).toBeOnTheScreen();
    },
  );

  test('names a timeout and keeps its content', async () => {
    const app = await reloadWithFault(TIMEOUT.fault);

    await app.timeOutRequest(route);

    expect(await screen.findAllByText(TIMEOUT.message)).not.toEqual([]);
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test('names a 403 and removes its content', async () => {
    await reloadWithFault(FORBIDDEN.fault);

    expect(await screen.findByText(FORBIDDEN.message)).toBeOnTheScreen();
    expect(screen.queryByText(content)).not.toBeOnTheScreen();
  });

  test('returns to sign-in after a 401', async () => {
    await reloadWithFault({ status: 401 });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
