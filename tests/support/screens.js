// Steps and queries for particular screens. The resource is the Boardroom of the team or the stub.
import { screen } from '@testing-library/react-native';

import { fillField, openTab, press, setPickerValue } from './actions';

const ROW_NAME_PATTERN = /, (Pending|Approved|Rejected|Cancelled)$/;

export async function testConnection(address) {
  await fillField('Server address', address);
  await press('Test connection');
}

export async function submitSignIn(address, { username, password }) {
  await fillField('Server address', address);
  await fillField('Username', username);
  await fillField('Password', password);
  await press('Sign in');
}

/** Signs in and waits for the Resources tab. */
export async function signIn(server, user) {
  await submitSignIn(server.url, user);
  await screen.findByRole('heading', { name: 'Resources' });
}

/** Starts on the Resources tab. */
export async function openThread() {
  await press('Boardroom');
  await press('Messages');
}

/** Starts on the Resources tab. */
export async function openBlackouts() {
  await press('Boardroom');
  await press('Blackouts');
}

/** Starts on the Resources tab. */
export async function openNewForm() {
  await press('Boardroom');
  await press('Reserve');
  await screen.findByRole('heading', { name: 'New reservation' });
}

/** Opens the only row of the Reservations tab, or the one whose name matches `name`. */
export async function openReservation(name = /^Boardroom, /) {
  await openTab('Reservations');
  await press(name);
}

export async function setTimes(date, startTime, endTime) {
  await setPickerValue('Date', date);
  await setPickerValue('Start', startTime);
  await setPickerValue('End', endTime);
}

/** Queries by label: a query by role also matches the tab's visible text, whatever the count. */
export function findInboxTab(unreadCount) {
  return screen.findByLabelText(unreadCount ? `Inbox, ${unreadCount} unread` : 'Inbox');
}

/** The accessible names of the mounted reservation rows, with ordinary spaces. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .map(({ props }) => props.accessibilityLabel.replaceAll('\u00a0', ' '));
}
