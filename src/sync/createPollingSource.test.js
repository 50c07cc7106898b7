import { createPollingSource, POLL_INTERVAL_MS } from './createPollingSource';

const PAGE_SIZE = 2;
const RESPONSE_DELAY_MS = 100;

/** Starts a source on a server that holds the notification ids `serverIds`. */
function startSource({ lastId, serverIds }) {
  async function getPage(_path, { params: { afterId } }) {
    const ids =
      afterId === undefined ? serverIds.slice(-1) : serverIds.filter((id) => id > afterId);
    const page = {
      items: ids.slice(0, PAGE_SIZE).map((id) => ({ id })),
      nextCursor: ids.length > PAGE_SIZE ? 'next' : null,
      unreadCount: serverIds.length,
    };
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return page;
  }

  const http = { get: jest.fn(getPage) };
  const onItems = jest.fn();
  const onUnreadCount = jest.fn();
  let requestPoll;
  function subscribeToPollRequests(listener) {
    requestPoll = listener;
    return () => {};
  }
  const source = createPollingSource({ http, subscribeToPollRequests, onUnreadCount });
  source.start(lastId, onItems);

  const listBatches = () => onItems.mock.calls.map(([items]) => items.map(({ id }) => id));
  return { source, http, onItems, onUnreadCount, requestPoll, listBatches };
}

const finishRequests = () => jest.advanceTimersByTimeAsync(10 * RESPONSE_DELAY_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('start delivers every page above lastId as one batch', async () => {
  const { listBatches } = startSource({ lastId: 40, serverIds: [40, 41, 42, 43, 44, 45] });
  await finishRequests();
  expect(listBatches()).toEqual([[41, 42, 43, 44, 45]]);
});

test('a later item is delivered by the poll after 60 seconds', async () => {
  const serverIds = [];
  const { listBatches } = startSource({ lastId: 40, serverIds });
  serverIds.push(41);
  await jest.advanceTimersByTimeAsync(60_000 + RESPONSE_DELAY_MS);
  expect(listBatches()).toEqual([[41]]);
});

test('poll requests during a poll deliver each item once', async () => {
  const serverIds = [41];
  const { requestPoll, listBatches } = startSource({ lastId: 40, serverIds });
  serverIds.push(42);
  requestPoll();
  requestPoll();
  await finishRequests();
  expect(listBatches()).toEqual([[41], [42]]);
});

test('a failed page is repeated by the next poll without loss', async () => {
  const { http, listBatches } = startSource({ lastId: 40, serverIds: [41, 42, 43] });
  http.get.mockRejectedValueOnce(new Error('Connection dropped'));
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  await finishRequests();
  expect(listBatches()).toEqual([[41, 42, 43]]);
});

test('without lastId the newest item is reported as the first sync', async () => {
  const { onItems } = startSource({ lastId: null, serverIds: [11, 12] });
  await finishRequests();
  expect(onItems.mock.calls).toEqual([[[{ id: 12 }], { isFirstSync: true, unreadCount: 2 }]]);
});

test('the item after an empty first sync is new', async () => {
  const serverIds = [];
  const { onItems, requestPoll } = startSource({ lastId: null, serverIds });
  serverIds.push(1);
  requestPoll();
  await finishRequests();
  expect(onItems).toHaveBeenLastCalledWith([{ id: 1 }], { isFirstSync: false, unreadCount: 1 });
});

test('a poll without new items reports the unread count', async () => {
  const { onUnreadCount } = startSource({ lastId: 40, serverIds: [39, 40] });
  await finishRequests();
  expect(onUnreadCount).toHaveBeenCalledWith(2);
});

test('nothing is delivered after stop', async () => {
  const { source, listBatches } = startSource({ lastId: 40, serverIds: [41] });
  source.stop();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(listBatches()).toEqual([]);
});
