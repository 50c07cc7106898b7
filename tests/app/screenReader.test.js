import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { launchApp, openTab, press, setUpStubServer } from '../support';

const server = setUpStubServer();

const announce = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
});
const listAnnouncements = () => announce.mock.calls.map(([message]) => message);

async function launchOnReservations() {
  const app = await launchApp({ server, user: server.getUser('ana.pop') });
  await screen.findByText('Boardroom');
  await openTab('Reservations');
  await app.waitForRequests();
  return app;
}

/** VoiceOver reads an accessible view as one element, and cannot reach the views inside it. */
function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

beforeEach(() => announce.mockClear());

test('a lost connection is announced once, although two tabs show the banner', async () => {
  const app = await launchOnReservations();

  await app.setConnected(false);
  await screen.findByText('Offline — showing saved data');

  expect(listAnnouncements()).toEqual(['Offline — showing saved data']);
});

test('a failed first load is announced with its cause', async () => {
  server.addFault({ route: 'GET /notifications', status: 403 });
  await launchOnReservations();

  await openTab('Inbox');
  await screen.findByRole('button', { name: 'Retry' });

  expect(listAnnouncements()).toEqual([expect.stringContaining('You don’t have permission')]);
});

if (Platform.OS === 'ios') {
  test('VoiceOver can reach the options of the resource picker', async () => {
    await launchOnReservations();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    await press('Resource');

    const option = await screen.findByRole('radio', { name: 'Boardroom' });
    expect(hasAccessibleAncestor(option)).toBe(false);
  });
}

test('a resource chosen with a screen reader becomes the value of the picker', async () => {
  await launchOnReservations();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  await press('Resource');
  await press('Boardroom', 'radio');

  expect(await screen.findByRole('button', { name: 'Resource' })).toHaveAccessibilityValue({
    text: 'Boardroom',
  });
});
