import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTeam, launchApp, openTab, openThread, press, setUpServer } from '../../support';
import { getMessageList, insertMessages, launchThread, listBodies } from './launchThread';

const server = setUpServer();
let team;

// Ana's reservation makes her a recipient of the thread.
beforeEach(async () => {
  team = await createTeam(server);
  await team.createReservation();
});

const fetchUnreadCount = async () =>
  (await team.ana.api.get('/notifications/unread-count')).unreadCount;
const waitForUnreadCount = (count) =>
  waitFor(async () => expect(await fetchUnreadCount()).toBe(count));

function scrollTo(offset) {
  getMessageList().props.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
}

/** Delays the thread's responses until the returned function is called. */
function holdThreadResponses(app) {
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  app.interceptResponses(async ({ url }, response) => {
    if (url.includes('/messages')) await release;
    return response;
  });
  return releaseResponses;
}

async function postWhileScrolledBack() {
  await team.postMessage('Earlier');
  const app = await launchThread(server, team);
  scrollTo(600);
  await screen.findByRole('button', { name: 'Latest messages' });
  await team.postMessage('Out of view');
  await screen.findByRole('button', { name: '1 new message' });
  await app.waitForRequests();
}

test('a message in view is marked read', async () => {
  await launchThread(server, team);

  await team.postMessage('Seen at once');

  await waitForUnreadCount(0);
});

test('a message that was seen raises no notification after the thread is left', async () => {
  const app = await launchThread(server, team);
  await team.postMessage('Seen at once');
  await waitForUnreadCount(0);

  await press('Back');

  await app.waitForRequests();
  expect(app.notifications.presented).toEqual([]);
});

test('a new message costs one read and one receipt, however many pages are loaded', async () => {
  await insertMessages(server, team, 120);
  const app = await launchThread(server, team);
  for (const count of [100, 120]) {
    fireEvent(getMessageList(), 'endReached');
    await waitFor(() => expect(listBodies()).toHaveLength(count));
  }
  await app.waitForRequests();
  const requestCount = app.requests.length;

  await team.postMessage('One more');
  await screen.findByText('One more');
  await app.waitForRequests();

  expect(app.requests.slice(requestCount).map(({ url }) => url)).toEqual([
    expect.stringMatching(/\/messages\?.*afterId=/),
    expect.stringMatching(/\/notifications\/read$/),
  ]);
});

test('a message that arrives while the user is scrolled back stays unread', async () => {
  await postWhileScrolledBack();

  expect(await fetchUnreadCount()).toBe(1);
});

test('returning to the newest message marks it read', async () => {
  await postWhileScrolledBack();

  scrollTo(0);

  await waitForUnreadCount(0);
});

test('a message that the thread fails to load stays unread', async () => {
  const app = await launchThread(server, team);
  app.interceptResponses(async ({ url }, response) => {
    if (url.includes('/messages')) throw new Error('Connection reset');
    return response;
  });

  await team.postMessage('Never shown');
  await app.advanceTime(2000);

  expect(await fetchUnreadCount()).toBe(1);
});

describe('a message that the open thread loads in the background', () => {
  let app;

  beforeEach(async () => {
    app = await launchThread(server, team);
    const releaseResponse = holdThreadResponses(app);
    const requestCount = app.listRequests('GET /messages').length;
    await team.postMessage('Phone in pocket');
    await waitFor(() => expect(app.listRequests('GET /messages')).toHaveLength(requestCount + 1));
    await app.setAppState('background');
    releaseResponse();
    await screen.findByText('Phone in pocket');
    await app.waitForRequests();
  });

  test('stays unread', async () => {
    expect(await fetchUnreadCount()).toBe(1);
  });

  test('is marked read when the app returns', async () => {
    await app.setAppState('active');

    await waitForUnreadCount(0);
  });
});

test('reading a thread clears all of its notifications, in the notification centre too', async () => {
  const app = await launchApp({ server, user: team.ana });
  await team.postMessage('First');
  await team.postMessage('Second');
  await waitFor(() => expect(app.notifications.presented).toHaveLength(2));

  await openThread();

  await waitFor(() => expect(app.notifications.presented).toEqual([]));
  expect(await fetchUnreadCount()).toBe(0);
});

test('the notification of an older message scrolls to it', async () => {
  await team.postMessage('Where is the key?');
  await insertMessages(server, team, 60);
  await launchApp({ server, user: team.ana });
  await openTab('Inbox');

  await press(/Where is the key/);
  await screen.findByText('Note 60');
  const scrollToIndex = jest.spyOn(getMessageList().instance, 'scrollToIndex');

  await waitFor(() =>
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 60 })),
  );
});
