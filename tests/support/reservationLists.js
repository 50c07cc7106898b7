import { screen } from '@testing-library/react-native';

import { openTab } from './actions';
import { launchApp } from './launchApp';

const ROW_NAME = /, (Pending|Approved|Rejected|Cancelled)$/;

/** Two members, and two resources that `mihai` administers. */
export async function createTeam(server) {
  const mihai = await server.createAdministrator({ displayName: 'Mihai Ionescu' });
  const ana = await server.createUser({ displayName: 'Ana Pop' });
  const radu = await server.createUser({ displayName: 'Radu Stan' });
  const values = { maxBookingMinutes: 1440, administrators: [mihai] };
  const room = await server.createResource({ ...values, name: 'Boardroom' });
  const van = await server.createResource({ ...values, name: 'Mașina 1', type: 'Vehicle' });

  /** Ana's request for the room from 10:00 to 11:00 on `date`, as a factory's argument. */
  const describeRequest = (date, overrides) => ({
    user: ana,
    resource: room,
    start: `${date}T10:00`,
    end: `${date}T11:00`,
    ...overrides,
  });

  return {
    mihai,
    ana,
    radu,
    room,
    van,
    reserve: (date, overrides) => server.createReservation(describeRequest(date, overrides)),
    reserveWeekly: (date, occurrenceCount) =>
      server.createSeries(
        describeRequest(date, {
          recurrence: { frequency: 'weekly', occurrenceCount },
        }),
      ),
  };
}

/** Launches the app and waits for the requests of one tab. */
export async function launchOnTab(tabName, options) {
  const app = await launchApp(options);
  await openTab(tabName);
  await app.waitForRequests();
  return app;
}

/** The accessible names of the mounted reservation rows, with ordinary spaces. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(ROW_NAME)
    .map(({ props }) => props.accessibilityLabel.replaceAll('\u00a0', ' '));
}
