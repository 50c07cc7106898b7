import { screen } from '@testing-library/react-native';

import { openTab, press } from './actions';
import { createTeam } from './team';

const goBack = () => press('Back');

/** An administrator with a request to review, a series, a blackout, a message and notifications. */
export async function createScreenData(server) {
  const { mihai, resource, createReservation, createSeries, postMessage } =
    await createTeam(server);
  const getInterval = (hour) => ({ start: `2027-01-12T${hour}:00`, end: `2027-01-12T${hour}:45` });
  await createReservation({ ...getInterval(10), status: 'approved' });
  await createReservation({ ...getInterval(12), user: mihai });
  await createSeries({ frequency: 'weekly', occurrenceCount: 2 }, getInterval(14));
  await server.createBlackout({ ...getInterval(18), resource, reason: 'Painting' });
  await postMessage('Key is at reception');
  return mihai;
}

// A step has a screen's name, the actions that open it from the previous step's screen, and a text
// of its loaded content.
const LIST_STEPS = [
  ['Resource detail', [() => press('Boardroom')], 'Free for the rest of the day'],
  ['Blackouts', [() => press('Blackouts')], 'Painting'],
  ['Thread', [goBack, () => press('Messages')], 'Key is at reception'],
  ['Reservations', [goBack, goBack, () => openTab('Reservations')], 'Approved'],
  ['Reservation detail', [() => press(/Approved$/)], 'Request approved'],
  ['My reservations', [goBack, () => press('My past and later reservations')], 'Pending'],
  ['Approvals', [goBack, () => openTab('Approvals')], 'Approve all'],
  ['Series', [() => press('Review dates one by one')], /^Every week/],
  ['Inbox', [goBack, () => openTab('Inbox')], 'Boardroom: new message'],
];

const FORM_STEPS = [
  ['Settings', [() => openTab('Settings')], 'Sign out'],
  ['Calendar subscription', [() => press('Calendar subscription')], 'Create link'],
  ['Change password', [goBack, () => press('Change password')], 'New password'],
  [
    'Edit reservation',
    [goBack, () => openTab('Reservations'), () => press(/\(you\)/)],
    'Cancel reservation',
  ],
  [
    'Find a resource',
    [goBack, () => openTab('Resources'), () => press('Find a free resource')],
    '1 resource available',
  ],
  ['New reservation', [() => press(/^Reserve Boardroom/)], 'New reservation'],
  [
    'New blackout',
    [
      goBack,
      goBack,
      () => press('Boardroom'),
      () => press('Blackouts'),
      () => press('Add blackout'),
    ],
    'Reason',
  ],
];

/** Starts on Resources. `onScreen(name, requests)` receives the requests that opened each screen. */
async function visitSteps(app, steps, onScreen = () => {}) {
  await screen.findByText('Boardroom');
  await app.waitForRequests();
  onScreen('Resources', []);

  for (const [name, actions, expectedText] of steps) {
    let firstRequestIndex;
    for (const action of actions) {
      firstRequestIndex = app.requests.length;
      await action();
      await app.waitForRequests();
    }
    await screen.findAllByText(expectedText);
    onScreen(name, app.requests.slice(firstRequestIndex));
  }
}

export function visitEveryList(app, onScreen) {
  return visitSteps(app, LIST_STEPS, onScreen);
}

export function visitEveryScreen(app, onScreen) {
  return visitSteps(app, [...LIST_STEPS, ...FORM_STEPS], onScreen);
}
